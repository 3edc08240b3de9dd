import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['hermes/*.test.js'],
    globalSetup: 'server/testing/samples-folder.cjs',
    testTimeout: 600_000,
    hookTimeout: 120_000,
  },
});
