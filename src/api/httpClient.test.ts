import { startMemoryServer, type MemoryServer } from '../../test/memoryServer';
import { toApiError } from './errors';
import { createHttpClient } from './httpClient';

let server: MemoryServer;

function createClient(getToken: () => string | null = () => 'unknown-token') {
  const onUnauthorized = jest.fn();
  const client = createHttpClient({ serverUrl: server.url, getToken, onUnauthorized });
  return { client, onUnauthorized };
}

beforeEach(async () => {
  server = await startMemoryServer();
});

afterEach(() => server.stop());

it('gives each request 15 seconds', async () => {
  const response = await createClient().client.get('/auth/providers');

  expect(response.config.timeout).toBe(15_000);
});

it('reports a request without a response in time as "timeout"', async () => {
  server.pauseRequests('getAuthProviders');

  const request = createClient().client.get('/auth/providers', { timeout: 1 });

  expect(await request.catch(toApiError)).toEqual({ code: 'timeout' });
});

it('reports a closed connection as "network"', async () => {
  server.setReachable(false);

  expect(await createClient().client.get('/me').catch(toApiError)).toEqual({ code: 'network' });
});

it('reports an error page that is not from the API as "internal_error"', async () => {
  const request = createClient().client.get('/unknown-route');

  expect(await request.catch(toApiError)).toEqual({ code: 'internal_error' });
});

it('reports a 401 for the current token', async () => {
  const { client, onUnauthorized } = createClient();

  await client.get('/me').catch(toApiError);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it('ignores a 401 for a token that has been replaced', async () => {
  const getToken = jest.fn(() => 'new-token').mockReturnValueOnce('old-token');
  const { client, onUnauthorized } = createClient(getToken);

  await client.get('/me').catch(toApiError);

  expect(onUnauthorized).not.toHaveBeenCalled();
});
