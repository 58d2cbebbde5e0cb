import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { setupFiles: ['./vitest.setup.js'], isolate: false, testTimeout: 30_000 },
});
