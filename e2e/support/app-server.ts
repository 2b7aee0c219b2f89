import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { createServer } from 'node:http';
import type { Socket } from 'node:net';

import { findFreePort } from '@/dev/backend/ports';
import { listen, type RunningServer } from '@/dev/listen';

import { EXPORT_DIRECTORY } from './export-app';

export type AppServer = RunningServer & {
  /** While offline, connections to the API fail. As on a phone, the bundle and printing remain. */
  setOffline(isOffline: boolean): void;
};

/** Serves the web export to one device, and proxies /api and /print. */
export async function startAppServer(apiUrl: string, printUrl: string): Promise<AppServer> {
  const webSockets = new Set<Socket>();
  let isOffline = false;

  const apiProxy = createProxyMiddleware({
    target: apiUrl,
    pathFilter: '/api',
    pathRewrite: { '^/api': '' },
    // A stopped API must appear as a failed connection, not as this proxy's 504.
    on: { error: (_error, request) => request.socket.destroy() },
  });

  const server = createServer(
    express()
      .use('/api', (request, _response, next) => (isOffline ? request.socket.destroy() : next()))
      .use(apiProxy)
      .use('/print', createProxyMiddleware({ target: printUrl }))
      .use(express.static(EXPORT_DIRECTORY)),
  );

  server.on('upgrade', (request, socket: Socket, head) => {
    if (isOffline) {
      socket.destroy();
      return;
    }
    webSockets.add(socket);
    apiProxy.upgrade(request, socket, head);
  });

  return {
    ...(await listen(server, await findFreePort())),
    setOffline(value) {
      isOffline = value;
      if (!isOffline) return;
      for (const socket of webSockets) socket.destroy();
      webSockets.clear();
    },
  };
}
