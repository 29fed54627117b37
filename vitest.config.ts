import { defineConfig } from 'vitest/config';
import { findPostgres } from './apps/server/src/test/postgres-cluster.ts';

const server = {
  include: ['apps/server/src/**/*.test.ts'],
  testTimeout: 60_000,
  hookTimeout: 60_000,
};

const onPostgres = {
  ...server,
  name: 'postgres',
  // These use no database, so once is enough.
  exclude: [
    '**/gateways/**',
    '**/menu-sheets/**',
    '**/sample-cafes/**',
    '**/cli/**',
    '**/platform/database/embedded*',
  ],
  globalSetup: 'apps/server/src/test/postgres-setup.ts',
};

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'rules', include: ['packages/*/src/**/*.test.ts'], testTimeout: 60_000 } },
      { test: { ...server, name: 'embedded', exclude: ['**/*.postgres.test.ts'] } },
      ...(findPostgres() ? [{ test: onPostgres }] : []),
    ],
  },
});
