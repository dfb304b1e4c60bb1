import { defineConfig } from 'vitest/config';

declare module 'vitest' {
  interface ProvidedContext {
    storageType: 'mysql' | 'in-memory';
  }
}

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'mysql', provide: { storageType: 'mysql' } } },
      {
        extends: true,
        test: {
          name: 'in-memory',
          include: ['src/routes/*.test.ts'],
          provide: { storageType: 'in-memory' },
        },
      },
    ],
  },
});
