import { create, isAxiosError, type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

interface HttpClientOptions {
  serverUrl: string;
  getToken(): string | null;
  onUnauthorized(): void;
}

export function createHttpClient(options: HttpClientOptions): AxiosInstance {
  const client = create({
    baseURL: options.serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  function getAuthorization() {
    const token = options.getToken();
    return token ? `Bearer ${token}` : null;
  }

  client.interceptors.request.use(request => {
    request.headers.setAuthorization(getAuthorization());
    return request;
  });

  client.interceptors.response.use(undefined, (error: unknown) => {
    // A late 401 for an earlier token must not end the current session.
    if (
      isAxiosError(error) &&
      error.response?.status === 401 &&
      error.config?.headers.Authorization === getAuthorization()
    ) {
      options.onUnauthorized();
    }
    throw error;
  });

  return client;
}
