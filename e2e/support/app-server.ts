import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { createServer } from 'node:http';
import type { Socket } from 'node:net';

import { findFreePort } from '@/dev/backend/ports';
import { listen, type RunningServer } from '@/dev/listen';

import { EXPORT_DIRECTORY } from './export-app';

export type AppServer = RunningServer & {
  /** While false, open WebSockets are closed and new ones are refused. */
  setWebSocketsAllowed(isAllowed: boolean): void;
};

/** Serves the web export to one device, and proxies /api and /print. */
export async function startAppServer(apiUrl: string, printUrl: string): Promise<AppServer> {
  const webSockets = new Set<Socket>();
  let areWebSocketsAllowed = true;

  const apiProxy = createProxyMiddleware({
    target: apiUrl,
    pathFilter: '/api',
    pathRewrite: { '^/api': '' },
  });
  const server = createServer(
    express()
      .use(apiProxy)
      .use('/print', createProxyMiddleware({ target: printUrl }))
      .use(express.static(EXPORT_DIRECTORY)),
  );

  server.on('upgrade', (request, socket: Socket, head) => {
    if (!areWebSocketsAllowed) {
      socket.destroy();
      return;
    }
    webSockets.add(socket);
    apiProxy.upgrade(request, socket, head);
  });

  return {
    ...(await listen(server, await findFreePort())),
    setWebSocketsAllowed(isAllowed) {
      areWebSocketsAllowed = isAllowed;
      if (isAllowed) return;
      for (const socket of webSockets) socket.destroy();
      webSockets.clear();
    },
  };
}
