import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { setupFiles: ['test/setup.ts'], unstubEnvs: true, testTimeout: 60_000 },
});
