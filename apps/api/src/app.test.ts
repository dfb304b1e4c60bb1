import { describe, expect, onTestFinished, vi } from 'vitest';

import { expectError } from '../test/assertions.js';
import { createLoopbackMailer, it as baseIt } from '../test/fixtures.js';
import { PASSWORD } from '../test/members.js';
import { startDatabaseProxy, startTcpProxy, type TcpProxy } from '../test/tcp-proxy.js';
import type { TestApi } from '../test/test-api.js';
import { connectDatabase } from './db/connection.js';
import { createMysqlStorage } from './db/storage.js';
import type { Storage } from './dependencies.js';
import { createLogger } from './logger.js';

const EMAIL = 'sam@example.com';
const CREDENTIALS = { email: EMAIL, password: PASSWORD };

const it = baseIt.extend<{ logged: { api: TestApi; lines: string[] } }>({
  logged: async ({ startApi }, provide) => {
    const lines: string[] = [];
    const logger = createLogger('info', { write: (line) => lines.push(line) });
    await provide({ api: await startApi({ logger }), lines });
  },
});

async function connectThroughProxy(databaseUrl: string): Promise<[Storage, TcpProxy]> {
  const proxy = await startDatabaseProxy(databaseUrl);
  const connection = connectDatabase(proxy.url);
  onTestFinished(() => connection.pool.end());
  return [createMysqlStorage(connection), proxy];
}

describe('responses', () => {
  it('have security headers', async ({ api }) => {
    const { headers } = await api.client.get('/health');

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'x-content-type-options': 'nosniff',
    });
  });

  it('have the error shape for an unknown route', async ({ api }) => {
    expectError(await api.client.get('/dev/inbox'), 404, 'not_found');
  });
});

describe('log', () => {
  it('has the method, route and status of a request', async ({ logged: { api, lines } }) => {
    await api.client.delete('/tips/1');

    expect(lines.map((line): unknown => JSON.parse(line))).toMatchObject([
      { method: 'DELETE', route: '/tips/:id', status: 401 },
    ]);
  });

  it('has no token, code, password or address', async ({ logged: { api, lines } }) => {
    const { client, token } = await api.signUp(EMAIL);
    const code = await api.requestCode(EMAIL);

    await client.post('/auth/verify').send({ email: EMAIL, code });
    await client.get(`/${EMAIL}?token=${token}`);

    expect(lines).toHaveLength(4);
    expect(lines.join()).not.toMatch(
      new RegExp([token, `\\b${code}\\b`, PASSWORD, EMAIL, '127\\.0\\.0\\.1'].join('|')),
    );
  });

  it('has the stack but not the message of an error', async ({
    logged: { api, lines },
    storage,
  }) => {
    const error = new Error(`params: ${EMAIL}`, { cause: new Error(`Duplicate\n    at ${EMAIL}`) });
    vi.spyOn(storage.repositories.users, 'insert').mockRejectedValue(error);

    await api.client.post('/auth/signup').send(CREDENTIALS).expect(500);

    expect(lines.join()).toContain('app.test.ts');
    expect(lines.join()).not.toContain(EMAIL);
  });
});

describe('MySQL outage', () => {
  it.for([
    ['get', '/health'],
    ['get', '/tips'],
    ['post', '/auth/login'],
  ] as const)('%s %s answers 503', async ([method, path], { mysql, startApi }) => {
    const [storage, proxy] = await connectThroughProxy(mysql.url);
    const { client } = await (await startApi(storage)).signUp();

    proxy.stop();

    expectError(await client[method](path), 503, 'service_unavailable');
  });

  it('answers 503 to the requests in flight', async ({ mysql, startApi }) => {
    const [storage, proxy] = await connectThroughProxy(mysql.url);
    const { client } = await startApi(storage);
    const requests = Array.from({ length: 50 }, async () => client.post('/auth/login'));

    await Promise.race(requests);
    proxy.stop();

    const statuses = (await Promise.all(requests)).map(({ status }) => status);
    expect(new Set(statuses)).toEqual(new Set([400, 503]));
  });

  it('answers 503 when a query stalls for 12 s', async ({ api, storage }) => {
    const checkConnection = vi
      .spyOn(storage.repositories, 'checkConnection')
      .mockReturnValue(new Promise(() => {}));
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    onTestFinished(() => {
      vi.useRealTimers();
    });
    const responsePromise = Promise.resolve(api.client.get('/health'));
    await vi.waitUntil(() => checkConnection.mock.calls.length > 0, 10_000);

    vi.advanceTimersByTime(12_000);

    expectError(await responsePromise, 503, 'service_unavailable');
  });

  it('ends without a restart', async ({ mysql, startApi }) => {
    const [storage, proxy] = await connectThroughProxy(mysql.url);
    const { client } = await (await startApi(storage)).signUp(EMAIL);
    proxy.stop();
    await client.post('/auth/login').send(CREDENTIALS).expect(503);

    await proxy.restart();

    expect((await client.post('/auth/login').send(CREDENTIALS)).status).toBe(200);
  });
});

describe('SMTP outage', () => {
  it('POST /auth/code answers 503', async ({ inbox, startApi }) => {
    const proxy = await startTcpProxy({ host: '127.0.0.1', port: inbox.port });
    const { client } = await startApi({ mailer: createLoopbackMailer(proxy.port) });

    proxy.stop();

    expectError(await client.post('/auth/code').send({ email: EMAIL }), 503, 'service_unavailable');
  });

  it('ends without the failed attempts counting against the address', async ({
    inbox,
    startApi,
  }) => {
    const proxy = await startTcpProxy({ host: '127.0.0.1', port: inbox.port });
    const api = await startApi({ mailer: createLoopbackMailer(proxy.port) });
    proxy.stop();
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await api.client.post('/auth/code').send({ email: EMAIL }).expect(503);
    }

    await proxy.restart();

    expect((await api.signInWithCode(EMAIL)).user.email).toBe(EMAIL);
  });
});
