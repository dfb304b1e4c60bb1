import { apiMock } from '@test/api-mock';

import { createApiClient } from '@/api/client';

import { describeApiError } from './describe-api-error';

const { sendRequest } = createApiClient({
  baseUrl: 'https://api.example.com',
  getToken: () => null,
  onSessionEnded: async () => {},
});

function describeResponse(status: number, error: object, headers: Record<string, string> = {}) {
  apiMock.onPost().reply(status, { error }, headers);
  return sendRequest('post', '/auth/code').catch(describeApiError);
}

it.each([
  ['20', 'Too many attempts. Try again in a minute.'],
  ['3250', 'Too many attempts. Try again in 55 minutes.'],
])('rounds a Retry-After of %s seconds up to minutes', async (seconds, expected) => {
  const headers = { 'retry-after': seconds };

  expect(await describeResponse(429, { code: 'rate_limited' }, headers)).toBe(expected);
});

it('names the address when the mail server rejects it', async () => {
  const error = { code: 'invalid_request', field: 'email' };

  expect(await describeResponse(400, error)).toMatch(/^We cannot send e-mail to this address/);
});

it('has a general message for a code that the app does not know', async () => {
  expect(await describeResponse(400, { code: 'added_later' })).toMatch(/^Something went wrong/);
});
