import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { dir: 'scripts/release', testTimeout: 600_000, hookTimeout: 600_000 },
});
