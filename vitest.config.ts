import { defineConfig } from 'vitest/config';

const server = { include: ['apps/server/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['packages/**/*.test.ts'] } },
      { test: { ...server, name: 'sqlite' } },
      {
        test: {
          ...server,
          name: 'postgres',
          globalSetup: 'apps/server/src/testing/postgres-setup.ts',
        },
      },
    ],
  },
});
