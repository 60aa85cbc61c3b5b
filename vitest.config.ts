import { defaultExclude, defineConfig } from 'vitest/config';

// Tests that render the app (app/**, and *.test.tsx under test/) run in Jest: see jest.config.js.
export default defineConfig({
  test: {
    // Jest runs two workers at the same time. More would exhaust PostgreSQL's default connections.
    maxWorkers: 2,
    // Projects start in alphabetical order, so the slowest file, in `bundles`, starts first.
    projects: [
      {
        test: {
          name: 'bundles',
          include: ['test/phone/**/*.test.ts'],
          hookTimeout: 1_800_000,
        },
      },
      {
        test: {
          name: 'core',
          include: ['core/src/**/*.test.ts'],
          isolate: false,
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['{server/src,dev,test}/**/*.test.ts'],
          exclude: [...defaultExclude, 'test/phone/**'],
          globalSetup: 'test/support/vitest-global-setup.ts',
          isolate: false,
          testTimeout: 120_000,
          hookTimeout: 300_000,
        },
      },
    ],
  },
});
