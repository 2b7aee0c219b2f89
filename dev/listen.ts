import { once } from 'node:events';
import type { Server } from 'node:http';
import type { Socket } from 'node:net';

import { LOOPBACK_HOST } from './backend/ports';

export type RunningServer = {
  url: string;
  stop(): Promise<void>;
};

/** Starts `server` on a loopback port. `stop` also closes upgraded connections. */
export async function listen(server: Server, port: number): Promise<RunningServer> {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    async stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
      await once(server, 'close');
    },
  };
}
