import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,api}/**/*.test.ts'],
    testTimeout: 30_000,
    hookTimeout: 30_000,
    // The default leaves a core idle, which on two cores doubles the time.
    maxWorkers: '100%',
  },
});
