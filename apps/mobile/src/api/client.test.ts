import { apiMock, buildErrorResponse } from '@test/api-mock';

import { createApiClient } from './client';

const onSessionEnded = jest.fn(async () => {});
const { sendRequest } = createApiClient({
  baseUrl: 'https://api.example.com',
  getToken: () => 'token',
  onSessionEnded,
});

it('sends the session token as a bearer header', async () => {
  apiMock.onGet('/account').reply(200);

  await sendRequest('get', '/account');

  expect(apiMock.history.get[0]?.headers?.Authorization).toBe('Bearer token');
});

it('encodes path parameters', async () => {
  apiMock.onDelete().reply(204);

  await sendRequest('delete', '/tips/{id}', { path: { id: '../account' } });

  expect(apiMock.history.delete[0]?.url).toBe('/tips/..%2Faccount');
});

it('reports a network error as offline', async () => {
  apiMock.onGet().networkError();

  await expect(sendRequest('get', '/account')).rejects.toMatchObject({
    failure: { kind: 'offline' },
  });
});

it('reports a timeout after 15 seconds', async () => {
  jest.useFakeTimers();
  apiMock
    .onGet()
    .reply(
      ({ signal }) =>
        new Promise((_resolve, reject) => signal?.addEventListener?.('abort', reject)),
    );
  const resultPromise = sendRequest('get', '/account').catch((error: unknown) => error);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await resultPromise).toMatchObject({ failure: { kind: 'timeout' } });
});

it('ends the session when the server does not know its token', async () => {
  apiMock.onGet().reply(401, buildErrorResponse('unauthenticated'));

  await expect(sendRequest('get', '/account')).rejects.toThrow();

  expect(onSessionEnded).toHaveBeenCalledWith('token');
});

it.each([
  ['a wrong password', buildErrorResponse('invalid_credentials')],
  ['a proxy’s page', '<html>Sign in to this network</html>'],
])('keeps the session on the 401 of %s', async (_cause, body) => {
  apiMock.onGet().reply(401, body);

  await expect(sendRequest('get', '/account')).rejects.toThrow();

  expect(onSessionEnded).not.toHaveBeenCalled();
});
