import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { systemBrowser } from './scripts/lib/browser.js';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // Tests spend much of their time waiting, so even two cores keep two of them going.
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    // If the machine has none, Playwright uses the Chromium that it installed itself.
    launchOptions: { executablePath: systemBrowser() },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
