import express, { type ErrorRequestHandler } from 'express';
import { HttpError, requireRow } from './errors';
import { handlers } from './handlers';
import { publishDueReminders } from './live';
import { readRoutes, type OperationId } from './operations';
import type { State } from './state';

const routes = readRoutes();

const sendHttpError: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof HttpError)) {
    return next(error);
  }
  response.status(error.status).json({ code: error.code, message: error.message });
};

/** `onRequest` runs before each handler. It can delay the request, or fail it with an `HttpError`. */
export function createRouter(
  state: State,
  onRequest: (operationId: OperationId, body: unknown) => Promise<void>,
) {
  const router = express().use(express.json());

  for (const { operationId, method, pathPattern, isPublic, successStatus } of routes) {
    router[method](pathPattern, async ({ headers, params, query, body = {} }, response) => {
      await onRequest(operationId, body);
      const session = state.sessions.find(row => `Bearer ${row.token}` === headers.authorization);
      if (!session && !isPublic) {
        throw new HttpError(401, 'unauthorized');
      }
      const user = state.users.find(({ id }) => id === session?.userId);
      // Requests are not validated, so each handler trusts its request type.
      const handleRequest = handlers[operationId] as (request: object) => unknown;
      const result = handleRequest({
        state,
        user,
        token: session?.token,
        path: params,
        query,
        body,
      });
      if (successStatus === 302) {
        response.redirect(String(result));
      } else {
        response.status(successStatus).json(result);
      }
    });
  }

  router.get('/dev/sign-in-code', ({ query }, response) => {
    const challenge = requireRow(state.challenges.findLast(({ email }) => email === query.email));
    response.json({ code: challenge.code });
  });
  router.put('/dev/clock', ({ body }, response) => {
    state.clockOffsetMs = body.offsetSeconds * 1000;
    publishDueReminders(state);
    response.sendStatus(204);
  });
  return router.use(sendHttpError);
}
