import { defineConfig } from 'vitest/config';

const server = { include: ['server/tests/**/*.test.ts'], testTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'contract', include: ['contract/tests/*.test.ts'] } },
      { test: { ...server, name: 'sqlite', hookTimeout: 60_000 } },
      {
        test: {
          ...server,
          name: 'postgres',
          hookTimeout: 60_000,
          globalSetup: 'server/tests/support/postgresSetup.ts',
        },
      },
      {
        test: {
          name: 'browser',
          include: ['e2e/**/*.test.ts'],
          testTimeout: 180_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
    ],
  },
});
