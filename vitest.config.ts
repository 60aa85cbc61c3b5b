import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// Tests that render the app (app/**, and *.test.tsx under test/) run in Jest: see jest.config.js.
export default defineConfig({
  test: {
    // The default leaves one core idle. More than four would exhaust PostgreSQL's default connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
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
          globalSetup: 'test/support/vitest-global-setup.ts',
          isolate: false,
          testTimeout: 120_000,
          hookTimeout: 300_000,
        },
      },
    ],
  },
});
