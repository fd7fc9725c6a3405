import { connectLiveSocket } from './liveSocket';

interface FakeSocket {
  onopen?(): void;
  onclose?(): void;
  close: jest.Mock;
}

let sockets: FakeSocket[];

function connectSocket() {
  return connectLiveSocket({
    serverUrl: 'https://wishbow.example',
    token: 'session-token',
    onOpen() {},
    onEvent() {},
    onClose() {},
  });
}

/** Closes the newest socket and returns the delay until the next one opens. */
function measureReconnectDelayMs(): number {
  const closedAt = Date.now();
  sockets.at(-1)?.onclose?.();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  sockets = [];
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  jest.spyOn(globalThis, 'WebSocket').mockImplementation(() => {
    const socket = { close: jest.fn() };
    sockets.push(socket);
    return socket as unknown as WebSocket;
  });
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('sends the token as a subprotocol and not in the URL', () => {
  connectSocket();

  expect(WebSocket).toHaveBeenCalledWith('wss://wishbow.example/live', [
    'wishbow',
    'session-token',
  ]);
});

it('doubles the reconnect delay up to 30 seconds', () => {
  connectSocket();

  const delaysMs = Array.from({ length: 7 }, measureReconnectDelayMs);

  expect(delaysMs).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

it('returns to the shortest delay after a connection has opened', () => {
  connectSocket();
  measureReconnectDelayMs();

  sockets.at(-1)?.onopen?.();

  expect(measureReconnectDelayMs()).toBe(1_000);
});

it('cancels a pending reconnect on disconnecting', () => {
  const disconnectSocket = connectSocket();
  sockets[0]?.onclose?.();

  disconnectSocket();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
