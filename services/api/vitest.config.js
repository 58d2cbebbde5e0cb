import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: ['./testing/global-setup.js'],
    setupFiles: ['../../packages/shared/vitest.setup.js'],
    // Files in one worker share the loaded libraries; each still has its own server and database.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 40_000,
    hookTimeout: 90_000,
  },
});
