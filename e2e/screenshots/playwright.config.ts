import { defineConfig } from '@playwright/test';
import tests from '../../playwright.config';

/** Redraws the pictures in docs/screenshots, for `npm run screenshots`. */
export default defineConfig(tests, {
  testDir: '.',
  testMatch: '*.shots.ts',
  outputDir: '../../test-results/screenshots',
  use: { contextOptions: { reducedMotion: 'reduce' } },
});
