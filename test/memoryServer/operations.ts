import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { resolvePath } from '../../dev/paths';
import type { operations } from '../../src/api/schema.gen';
import type { State, User } from './state';

export type OperationId = Exclude<keyof operations, 'openLiveSocket'>;

type JsonContent<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : void;

type Responses<Id extends OperationId> = operations[Id]['responses'];

/** The JSON body of the success response, or the location of a redirect. */
type Result<Id extends OperationId> = 302 extends keyof Responses<Id>
  ? string
  : JsonContent<Responses<Id>[Exclude<keyof Responses<Id>, 'default'>]>;

interface HandlerRequest<Id extends OperationId> {
  state: State;
  /** Only operations that require a session may read `user` and `token`. */
  user: User;
  token: string;
  path: operations[Id]['parameters']['path'];
  query: operations[Id]['parameters']['query'];
  body: JsonContent<NonNullable<operations[Id]['requestBody']>>;
}

export type Handlers = { [Id in OperationId]: (request: HandlerRequest<Id>) => Result<Id> };

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

interface OperationObject {
  operationId?: keyof operations;
  security?: unknown[];
  responses: Record<string, unknown>;
}

/** Reads the HTTP routes from the OpenAPI file. */
export function readRoutes() {
  const contract: { paths: Record<string, Record<Method, OperationObject>> } = parse(
    readFileSync(resolvePath('server/api/openapi.yaml'), 'utf8'),
  );
  return Object.entries(contract.paths).flatMap(([pathTemplate, methods]) =>
    Object.entries(methods).flatMap(([method, { operationId, security, responses }]) =>
      operationId && operationId !== 'openLiveSocket'
        ? {
            operationId,
            method: method as Method,
            pathPattern: pathTemplate.replace(/\{(\w+)\}/g, ':$1'),
            isPublic: security?.length === 0,
            successStatus: Number(Object.keys(responses)[0]),
          }
        : [],
    ),
  );
}
