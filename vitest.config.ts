import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,server,tools}/**/*.test.ts', 'e2e/sync/**/*.test.ts'],
    setupFiles: ['tools/test/seed.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
