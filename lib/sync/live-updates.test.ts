import { openLiveUpdates } from '@/lib/sync/live-updates';

type FakeSocket = {
  url: string;
  send: jest.Mock;
  close: jest.Mock;
  onopen?(): void;
  onmessage?(event: { data: string }): void;
  onclose?(event: { code: number }): void;
};

const MAX_FIRST_BACKOFF_MS = 2000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function openWithFakes(getAccessToken = () => 'secret-token') {
  const sockets: FakeSocket[] = [];
  const tokens = { getAccessToken, refreshAccessToken: jest.fn(async () => {}) };
  const onChange = jest.fn();

  function openWebSocket(url: string) {
    sockets.push({ url, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1) as unknown as WebSocket;
  }

  const live = openLiveUpdates({ url: 'https://api.example.com', openWebSocket }, tokens, onChange);
  return { sockets, socket: sockets[0]!, tokens, onChange, live };
}

it('sends the token in the first message and not in the URL', () => {
  const { socket } = openWithFakes();

  socket.onopen?.();

  expect(socket.url).toBe('wss://api.example.com/sync/live');
  expect(socket.send).toHaveBeenCalledWith('{"token":"secret-token"}');
});

it.each([
  ['{"type":"pull"}', 1],
  ['{"type":"heartbeat"}', 0],
  ['<html>', 0],
])('reports the message %s as %i changes', (data, changeCount) => {
  const { socket, onChange } = openWithFakes();

  socket.onmessage?.({ data });

  expect(onChange).toHaveBeenCalledTimes(changeCount);
});

it('reconnects after the socket closes', () => {
  const { socket, sockets } = openWithFakes();

  socket.onclose?.({ code: 1006 });
  jest.advanceTimersByTime(MAX_FIRST_BACKOFF_MS);

  expect(sockets).toHaveLength(2);
});

it('replaces a socket that is silent for a minute', () => {
  const { socket, sockets } = openWithFakes();

  jest.advanceTimersByTime(60_000 + MAX_FIRST_BACKOFF_MS);

  expect(socket.close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('keeps a socket that receives heartbeats', () => {
  const { socket } = openWithFakes();

  jest.advanceTimersByTime(50_000);
  socket.onmessage?.({ data: '{"type":"heartbeat"}' });
  jest.advanceTimersByTime(50_000);

  expect(socket.close).not.toHaveBeenCalled();
});

it('refreshes a token that the server refuses', () => {
  const { socket, tokens } = openWithFakes();

  socket.onclose?.({ code: 4401 });

  expect(tokens.refreshAccessToken).toHaveBeenCalled();
});

it('opens no socket without a token', () => {
  const { sockets } = openWithFakes(() => {
    throw new Error('Signed out');
  });

  expect(sockets).toEqual([]);
});

it('does not reconnect after it is closed', () => {
  const { sockets, live } = openWithFakes();

  live.close();
  jest.advanceTimersByTime(600_000);

  expect(sockets).toHaveLength(1);
});
