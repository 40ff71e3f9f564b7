import { defineConfig } from '@playwright/test';
import { chromiumPath } from './dev/chromium';

export default defineConfig({
  testDir: 'test/journeys',
  testMatch: '*.spec.ts',
  testIgnore: process.env.SCREENSHOTS ? [] : 'readmePictures.spec.ts',
  globalSetup: './test/support/browser/build.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: chromiumPath() },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
