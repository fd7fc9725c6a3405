import type { Unsubscribe } from '../device/types';
import type { Schemas } from './types';

const SUBPROTOCOL = 'wishbow';
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface LiveSocketOptions {
  serverUrl: string;
  token: string;
  onOpen(): void;
  onEvent(event: Schemas['LiveEvent']): void;
  onClose(): void;
}

/** Keeps a WebSocket to `/live` open until the returned function is called. */
export function connectLiveSocket(options: LiveSocketOptions): Unsubscribe {
  const url = `${options.serverUrl.replace(/^http/, 'ws')}/live`;
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket() {
    socket = new WebSocket(url, [SUBPROTOCOL, options.token]);
    socket.onopen = () => {
      failureCount = 0;
      options.onOpen();
    };
    socket.onmessage = message => options.onEvent(JSON.parse(String(message.data)));
    socket.onclose = () => {
      const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
      failureCount += 1;
      // The jitter spreads the reconnects of many guests after a server restart.
      reconnectTimer = setTimeout(openSocket, delayMs * (0.5 + Math.random()));
      options.onClose();
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
