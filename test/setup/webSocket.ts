import { WebSocket as NodeWebSocket } from 'ws';

// Node 20 has no global WebSocket.
class WebSocket extends NodeWebSocket {
  constructor(url: string, protocols?: string[]) {
    super(url, protocols);
    // Unlike a phone's WebSocket, ws throws when an `error` event has no listener.
    this.on('error', () => {});
  }
}

Object.assign(globalThis, { WebSocket });
