import { defineConfig } from '@playwright/test';
import { findChromium } from '../scripts/find-tools.js';

export default defineConfig({
  testDir: '.',
  outputDir: '../test-results',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Far from the venue, so that a time shown in the phone's own zone fails a test.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        // Chromium's own test camera. A page is still refused it unless the test grants the permission.
        '--use-fake-device-for-media-stream',
      ],
    },
  },
});
