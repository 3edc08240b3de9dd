import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['hermes/*.test.js'], testTimeout: 600_000, hookTimeout: 120_000 },
});
