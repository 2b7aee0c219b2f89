import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import pg from 'pg';

import { findFreePort, LOOPBACK_HOST } from '@/dev/backend/ports';
import { DATABASE_URL, removeDriverName } from '@/dev/backend/postgres';

export type PostgresProxy = {
  url: string;
  start(): Promise<void>;
  /** Drops every connection and refuses new ones, as a stopped PostgreSQL does. */
  stop(): Promise<void>;
};

/** A loopback TCP proxy, so that a test can simulate a PostgreSQL outage for its own server. */
export async function startPostgresProxy(): Promise<PostgresProxy> {
  const { host, port, user, password } = new pg.Client({
    connectionString: removeDriverName(DATABASE_URL),
  });
  const proxyPort = await findFreePort();
  const sockets = new Set<Socket>();

  function pipeSocket(source: Socket, destination: Socket) {
    sockets.add(source);
    source.pipe(destination);
    // A close event follows each error event.
    source.on('error', () => undefined);
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const server = createServer((client) => {
    const upstream = host.startsWith('/')
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect(port, host);
    pipeSocket(client, upstream);
    pipeSocket(upstream, client);
  });

  const credentials = [user, password].flatMap((part) => (part ? encodeURIComponent(part) : []));
  const proxy: PostgresProxy = {
    url: `postgresql+psycopg://${credentials.join(':')}@${LOOPBACK_HOST}:${proxyPort}/postgres`,
    async start() {
      await once(server.listen(proxyPort, LOOPBACK_HOST), 'listening');
    },
    async stop() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
      await once(server, 'close');
    },
  };
  await proxy.start();
  return proxy;
}
