// Faults between the server and the app: the server has handled the request in each of them.
import axios, { AxiosError, type AxiosResponse } from 'axios';

interface Interceptor {
  method: string;
  pathPattern: RegExp;
  onResponse(response: AxiosResponse): Promise<void>;
}

const sendRequest = axios.getAdapter('http');
let interceptors: Interceptor[] = [];

axios.defaults.adapter = async request => {
  const interceptor = interceptors.find(
    ({ method, pathPattern }) =>
      method === request.method?.toUpperCase() && pathPattern.test(request.url ?? ''),
  );
  interceptors = interceptors.filter(other => other !== interceptor);
  const response = await sendRequest(request);
  await interceptor?.onResponse(response);
  return response;
};

afterEach(() => {
  interceptors = [];
});

/** Makes the next matching request time out. */
export function loseNextResponse(method: string, pathPattern: RegExp) {
  interceptors.push({
    method,
    pathPattern,
    onResponse: ({ config }) =>
      Promise.reject(new AxiosError('The response was lost', AxiosError.ETIMEDOUT, config)),
  });
}

/** Holds the next matching response. Resolves, once it is held, to a function that delivers it. */
export function holdNextResponse(method: string, pathPattern: RegExp): Promise<() => void> {
  return new Promise(resolveHeld => {
    interceptors.push({ method, pathPattern, onResponse: () => new Promise(resolveHeld) });
  });
}
