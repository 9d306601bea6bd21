import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/programs.ts';

export default defineConfig({
  testDir: 'e2e',
  // Too long for `npm test`: it has its own configuration.
  testIgnore: 'tour/**',
  fullyParallel: true,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
