import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { API_URL } from './environment';
import { test as base } from './test';

interface InMemoryServer {
  url: string;
  setFault: (fault: '401' | '403' | 'timeout' | 'offline' | 'none') => Promise<unknown>;
}

async function readPort(output: Readable): Promise<string> {
  for await (const line of createInterface(output)) {
    const port = /listening on port (\d+)/.exec(line)?.[1];
    if (port) return port;
  }
  throw new Error('The in-memory server exited before it printed its port');
}

/** A `test` whose app talks to a freshly seeded in-memory server of its own. */
export const test = base.extend<{ server: InMemoryServer }>({
  server: [
    async ({ context }, runTest) => {
      const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/in-memory/index.ts'], {
        cwd: path.join(import.meta.dirname, '../../apps/api'),
        env: { ...process.env, HOST: '127.0.0.1', PORT: '0' },
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      const url = `http://127.0.0.1:${await readPort(serverProcess.stdout)}`;
      await context.route(`${API_URL}/**`, (route) =>
        route.continue({ url: route.request().url().replace(API_URL, url) }),
      );

      await runTest({
        url,
        setFault: (fault) => fetch(`${url}/dev/fault/${fault}`, { method: 'PUT' }),
      });

      serverProcess.kill();
    },
    { auto: true },
  ],
});
