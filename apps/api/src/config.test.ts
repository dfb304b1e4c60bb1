import { describe, expect, it } from 'vitest';

import { serverEnvironmentSchema } from './config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'mysql://psolace:secret@127.0.0.1:3306/psolace',
  SMTP_URL: 'smtps://psolace:secret@localhost',
  MAIL_FROM: 'Psolace <codes@example.com>',
};

describe('serverEnvironmentSchema', () => {
  it('defaults CONTACT_EMAIL to the address in MAIL_FROM', () => {
    expect(serverEnvironmentSchema.parse(REQUIRED_VARIABLES).CONTACT_EMAIL).toBe(
      'codes@example.com',
    );
  });

  it('trusts no proxy by default', () => {
    expect(serverEnvironmentSchema.parse(REQUIRED_VARIABLES).TRUSTED_PROXY_COUNT).toBe(0);
  });

  it.for([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'psolace'],
    ['DATABASE_URL', 'postgres://localhost/psolace'],
    ['DATABASE_URL', 'mysql://localhost'],
    ['SMTP_URL', 'localhost:25'],
    ['MAIL_FROM', 'Psolace'],
    ['PORT', '70000'],
    ['TRUSTED_PROXY_COUNT', 'true'],
  ] as const)('names %s when it is %s', ([name, value]) => {
    const { error } = serverEnvironmentSchema.safeParse({ ...REQUIRED_VARIABLES, [name]: value });

    expect(error?.issues).toMatchObject([{ path: [name] }]);
  });
});
