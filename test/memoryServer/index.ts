import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { listenOnLoopback } from '../../dev/httpServer';
import type { Schemas } from '../../src/api/types';
import { HttpError } from './errors';
import { attachLiveSockets } from './live';
import type { OperationId } from './operations';
import { createRouter } from './router';
import { State } from './state';

/** Starts the API on a free loopback port, with empty state and controls for tests. */
export async function startMemoryServer() {
  const state = new State();
  const requests: { operationId: OperationId; body: unknown }[] = [];
  const interceptors = new Map<OperationId, () => Promise<unknown>>();

  const httpServer = createServer(
    createRouter(state, async (operationId, body) => {
      requests.push({ operationId, body });
      await interceptors.get(operationId)?.();
    }),
  );
  // The app runs in this process. After a render that blocks the event loop for longer than the
  // default timeout, the server would reset the idle connection that the next request is using.
  httpServer.keepAliveTimeout = 0;
  const { terminateSockets } = attachLiveSockets(httpServer, state);
  let isReachable = true;
  httpServer.on('connection', connection => isReachable || connection.destroy());
  const { url, stop } = await listenOnLoopback(httpServer, 0);
  state.url = url;

  return {
    url,
    state,

    getRequestBodies(operationId: OperationId): unknown[] {
      return requests.filter(row => row.operationId === operationId).map(row => row.body);
    },

    /** Fails the requests of an operation until the returned function is called. */
    failRequests(
      operationId: OperationId,
      status = 500,
      code: Schemas['ErrorCode'] = 'internal_error',
    ) {
      interceptors.set(operationId, () => Promise.reject(new HttpError(status, code)));
      return () => interceptors.delete(operationId);
    },

    /** Delays the requests of an operation until the returned function is called. */
    pauseRequests(operationId: OperationId) {
      const emitter = new EventEmitter();
      interceptors.set(operationId, () => once(emitter, 'resume'));
      return () => {
        interceptors.delete(operationId);
        emitter.emit('resume');
      };
    },

    /** While `false`, each connection is closed without a response. */
    setReachable(value: boolean) {
      isReachable = value;
      if (!isReachable) {
        terminateSockets();
        httpServer.closeAllConnections();
      }
    },

    stop() {
      terminateSockets();
      return stop();
    },
  };
}

export type MemoryServer = Awaited<ReturnType<typeof startMemoryServer>>;
