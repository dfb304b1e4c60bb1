import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { expectError } from '../../test/assertions.js';
import { it } from '../../test/fixtures.js';
import { buildProfileInput, PASSWORD } from '../../test/members.js';
import { ROUTES } from './index.js';

const EMOJI = '🌿';
const EMAIL = 'sam@example.com';
const VALID_REQUESTS = {
  '/auth/signup': { method: 'post', body: { email: EMAIL, password: PASSWORD } },
  '/auth/verify': { method: 'post', body: { email: EMAIL, code: '123456' } },
  '/profile': { method: 'put', body: buildProfileInput() },
  '/tips': { method: 'post', body: { id: randomUUID(), text: 'Text' } },
} as const;

describe('invalid field', () => {
  it.for([
    ['/auth/signup', 'email', 'sam'],
    ['/auth/signup', 'email', 'a@example.com, b@example.com'],
    ['/auth/signup', 'email', 'a@example.com\r\nBcc: b@example.com'],
    ['/auth/signup', 'email', { email: 1 }],
    ['/auth/signup', 'password', '1234567'],
    ['/auth/signup', 'password', undefined],
    ['/auth/verify', 'code', '12345'],
    ['/auth/verify', 'code', 123456],
    ['/profile', 'displayName', ' A '],
    ['/profile', 'displayName', EMOJI],
    ['/profile', 'displayName', 'Two\nlines'],
    ['/profile', 'diagnosis', 'eczema'],
    ['/profile', 'email', 'sam@'],
    ['/profile', 'published', 'true'],
    ['/tips', 'id', '1'],
    ['/tips', 'text', ' \n '],
    ['/tips', 'text', '\ud83c'],
    ['/tips', 'text', null],
  ] as const)('%s names %s for %j', async ([path, field, value], { api }) => {
    const { method, body } = VALID_REQUESTS[path];
    const { client } = await api.createMember();

    const response = await client[method](path).send({ ...body, [field]: value });

    expectError(response, 400, 'invalid_request', field);
  });

  it.for([
    ['/tips?cursor=abc', 'cursor'],
    ['/tips?cursor=99999999999999999999999', 'cursor'],
    ['/tips?cursor=1&cursor=2', 'cursor'],
    ['/tips?limit=0', 'limit'],
    ['/tips?limit=101', 'limit'],
    ['/profiles?diagnosis=eczema', 'diagnosis'],
    ['/profiles/1', 'id'],
    ['/profiles/%E0%A4', 'path'],
  ] as const)('%s names %s', async ([url, field], { api }) => {
    const { client } = await api.createMember();

    expectError(await client.get(url), 400, 'invalid_request', field);
  });
});

describe.for([
  { path: '/profile', field: 'displayName', maxLength: 30 },
  { path: '/profile', field: 'bio', maxLength: 300 },
  { path: '/tips', field: 'text', maxLength: 1000 },
] as const)('length of $field', ({ path, field, maxLength }) => {
  const { method, body } = VALID_REQUESTS[path];

  it(`stores ${maxLength} emoji`, async ({ api }) => {
    const { client } = await api.createMember();
    const text = EMOJI.repeat(maxLength);

    const response = await client[method](path).send({ ...body, [field]: text });

    expect(response.body).toMatchObject({ [field]: text });
  });

  it(`rejects ${maxLength + 1} emoji`, async ({ api }) => {
    const { client } = await api.createMember();
    const text = EMOJI.repeat(maxLength + 1);

    const response = await client[method](path).send({ ...body, [field]: text });

    expectError(response, 400, 'invalid_request', field);
  });
});

describe('invalid body', () => {
  it.for(ROUTES.filter(({ body }) => body))(
    '$method $path rejects a missing body',
    async ({ method, path }, { api }) => {
      const { client } = await api.createMember();

      const response = await client[method](path.replace(':id', randomUUID()));

      expectError(response, 400, 'invalid_request', 'body');
    },
  );

  it.for(['{"email":', '[]', 'null'])('rejects %s', async (body, { api }) => {
    const response = await api.client.post('/auth/code').type('json').send(body);

    expectError(response, 400, 'invalid_request', 'body');
  });

  it.for([
    ['Content-Type', 'application/json; charset=latin1'],
    ['Content-Encoding', 'gzip'],
  ] as const)('rejects plain JSON sent as %s: %s', async ([header, value], { api }) => {
    const response = await api.client.post('/auth/code').type('json').set(header, value).send('{}');

    expectError(response, 400, 'invalid_request', 'body');
  });

  it('rejects a body above 16 kB', async ({ api }) => {
    const response = await api.client.post('/auth/code').send({ email: 'a'.repeat(17_000) });

    expectError(response, 413, 'payload_too_large', 'body');
  });
});
