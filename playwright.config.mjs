import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/stack/environment.mjs';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './scripts/buildServer.mjs',
  timeout: 180_000,
  expect: {timeout: 15_000},
  workers: 1,
  reporter: 'list',
  use: {
    launchOptions: {executablePath: findChromium()},
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
