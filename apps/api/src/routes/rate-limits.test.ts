import type { Response } from 'supertest';
import { describe, expect } from 'vitest';

import { expectError } from '../../test/assertions.js';
import { postTip } from '../../test/community.js';
import { advanceClock, it } from '../../test/fixtures.js';
import type { TestApi } from '../../test/test-api.js';
import { HOUR_MS } from '../durations.js';

const EMAIL = 'sam@example.com';

async function countLimitedRequests(
  requestCount: number,
  sendRequest: (index: number) => Promise<Response>,
): Promise<number> {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
  return responses.filter(({ status }) => status === 429).length;
}

function requestCode(api: TestApi): Promise<Response> {
  return api.client.post('/auth/code').send({ email: EMAIL });
}

function signInFromAddress(api: TestApi, index: number): Promise<Response> {
  return api.client.post('/auth/login').set('X-Forwarded-For', `192.0.2.${index}`);
}

describe('limit per e-mail address', () => {
  it('allows 10 password attempts', async ({ api }) => {
    const limitedCount = await countLimitedRequests(12, () =>
      api.client.post('/auth/login').send({ email: EMAIL, password: 'incorrect' }),
    );

    expect(limitedCount).toBe(2);
  });

  it('allows 5 codes', async ({ api }) => {
    expect(await countLimitedRequests(7, () => requestCode(api))).toBe(2);
  });

  it('is shared between instances', async ({ api, startApi }) => {
    await countLimitedRequests(5, () => requestCode(api));

    expectError(await requestCode(await startApi()), 429, 'rate_limited');
  });

  it('sets Retry-After to the rest of the window', async ({ api }) => {
    await countLimitedRequests(5, () => requestCode(api));

    const response = await requestCode(api);

    expect(Number(response.get('Retry-After'))).toBeCloseTo(3600, -2);
  });

  it('resets after the window', async ({ api }) => {
    await countLimitedRequests(6, () => requestCode(api));

    advanceClock(HOUR_MS);

    expect((await requestCode(api)).status).toBe(204);
  });
});

describe('limit per IP address', () => {
  it('allows 100 sign-in requests, whatever X-Forwarded-For says', async ({ api }) => {
    expect(await countLimitedRequests(101, (index) => signInFromAddress(api, index))).toBe(1);
  });

  it('uses X-Forwarded-For behind a trusted proxy', async ({ startApi }) => {
    const api = await startApi({ trustedProxyCount: 1 });

    expect(await countLimitedRequests(101, (index) => signInFromAddress(api, index))).toBe(0);
  });
});

describe('limit per user', () => {
  it('allows 60 writes', async ({ api }) => {
    const author = await api.createMember();

    await Promise.all(Array.from({ length: 60 }, () => postTip(author)));

    expectError(await author.client.post('/tips'), 429, 'rate_limited');
  });
});
