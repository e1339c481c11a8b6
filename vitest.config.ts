import { defaultExclude, defineConfig } from 'vitest/config';

const SERVER_TEST_TIMEOUT_MS = 60_000;
const SYSTEM_TEST_TIMEOUT_MS = 120_000;

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['packages/**/*.test.ts', 'dev/**/*.test.ts', 'test/backup/**/*.test.ts'],
          exclude: [...defaultExclude, 'dev/server/**'],
        },
      },
      {
        // These tests need a running PostgreSQL server.
        test: {
          name: 'server',
          include: ['{apps,dev}/server/**/*.test.ts', 'test/{teams,faults,releases}/**/*.test.ts'],
          testTimeout: SERVER_TEST_TIMEOUT_MS,
          hookTimeout: SERVER_TEST_TIMEOUT_MS,
        },
      },
      {
        // These tests need PostgreSQL, root, and programs that only .ci/run installs, such as LibreOffice and ffmpeg.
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
