import { defineConfig } from 'vitest/config';

export default defineConfig({
  // With a cold cache, one export takes several minutes on two cores.
  test: { include: ['release/*.test.ts'], hookTimeout: 900_000, testTimeout: 60_000 },
});
