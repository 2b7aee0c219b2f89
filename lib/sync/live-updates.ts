import type { TokenProvider } from '@/lib/api/client';
import type { ServerConnection } from '@/lib/services';
import { calculateBackoffMs } from '@/lib/sync/backoff';

// The server sends a message at least every 25 s. Android does not detect a dead socket by itself.
const HEARTBEAT_TIMEOUT_MS = 60_000;
const INVALID_TOKEN_CLOSE_CODE = 4401;

export type LiveUpdates = {
  /** Connects now, unless a socket is already open or connecting. */
  reconnect(): void;
  close(): void;
};

/** Calls `onChange` after each connection and whenever the server has something new. */
export function openLiveUpdates(
  server: Pick<ServerConnection, 'url' | 'openWebSocket'>,
  tokens: TokenProvider,
  onChange: () => void,
): LiveUpdates {
  let socket: WebSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function setTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function connect() {
    if (socket) return;
    try {
      const token = tokens.getAccessToken();
      socket = server.openWebSocket(`${server.url.replace(/^http/, 'ws')}/sync/live`);
      socket.onopen = () => socket?.send(JSON.stringify({ token }));
    } catch {
      // There is no token until the assessor signs in again, which the sync status reports.
      return retryLater();
    }
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    // A close event follows each error event.
    socket.onerror = () => undefined;
    setTimer(retryLater, HEARTBEAT_TIMEOUT_MS);
  }

  function handleMessage({ data }: { data: unknown }) {
    failureCount = 0;
    setTimer(retryLater, HEARTBEAT_TIMEOUT_MS);
    if (isPullMessage(data)) onChange();
  }

  function handleClose({ code }: { code?: number }) {
    // If the refresh fails, the next connection is refused too and repeats it.
    if (code === INVALID_TOKEN_CLOSE_CODE) tokens.refreshAccessToken().catch(() => undefined);
    retryLater();
  }

  function retryLater() {
    close();
    failureCount += 1;
    setTimer(connect, calculateBackoffMs(failureCount));
  }

  function close() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  connect();
  return { reconnect: connect, close };
}

function isPullMessage(data: unknown): boolean {
  try {
    return JSON.parse(String(data)).type === 'pull';
  } catch {
    // A message that is not the server's JSON announces nothing, and must not crash the app.
    return false;
  }
}
