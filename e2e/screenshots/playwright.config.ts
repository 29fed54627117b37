import { defineConfig } from '@playwright/test';
import tests from '../../playwright.config';

/** Redraws the pictures in docs/screenshots. From the root: `npx playwright test -c e2e/screenshots`. */
export default defineConfig(tests, {
  testDir: '.',
  testMatch: '*.shots.ts',
  outputDir: '../../test-results/screenshots',
});
