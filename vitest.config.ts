import { defineConfig } from 'vitest/config';

const SYSTEM_TEST_TIMEOUT_MS = 120_000;

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'unit', include: ['packages/**/*.test.ts', 'dev/**/*.test.ts'] } },
      {
        // These tests start LibreOffice, which only .ci/run installs.
        test: {
          name: 'system',
          include: ['test/system/**/*.test.ts'],
          testTimeout: SYSTEM_TEST_TIMEOUT_MS,
          hookTimeout: SYSTEM_TEST_TIMEOUT_MS,
        },
      },
    ],
  },
});
