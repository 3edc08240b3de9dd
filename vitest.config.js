import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server}/**/*.test.js'],
    setupFiles: ['server/testing/seed-properties.js'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Tests share no state but their modules, and loading those again for each file would double the run.
    isolate: false,
  },
});
