const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./scripts/browser');

module.exports = defineConfig({
  testDir: 'test/browser',
  outputDir: '.cache/browser-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
});
