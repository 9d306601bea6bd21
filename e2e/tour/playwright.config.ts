import { defineConfig } from '@playwright/test';
import quick from '../../playwright.config.ts';

export default defineConfig(quick, {
  testDir: '.',
  testIgnore: [],
  outputDir: '../../test-results/tour',
  timeout: 120_000,
  use: { locale: 'fr-FR', viewport: { width: 360, height: 740 } },
});
