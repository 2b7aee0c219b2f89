import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

// Below the ephemeral range, so that no outgoing connection takes the port of a stopped server.
const MIN_PORT = 20_000;
const MAX_PORT = 32_000;

export function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}

export async function findFreePort(): Promise<number> {
  const port = randomInt(MIN_PORT, MAX_PORT);
  return (await isPortFree(port)) ? port : findFreePort();
}
