import { describe, expect, it } from 'vitest';

import { startHttpServer } from './http-server.js';

describe('startHttpServer', () => {
  it('answers a request in flight before close resolves', async () => {
    let closed: Promise<void> | undefined;
    const server = await startHttpServer(
      (_request, response) => {
        closed = server.close();
        setTimeout(() => response.end('finished'), 250);
      },
      { host: '127.0.0.1', port: 0 },
    );

    const response = await fetch(`http://127.0.0.1:${server.port}`);

    expect(await response.text()).toBe('finished');
    await expect(closed).resolves.toBeUndefined();
  });
});
