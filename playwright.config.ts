import { defineConfig } from '@playwright/test';

import { loadEnvironmentFile } from './dev/runScript';
import { findChromium } from './dev/stack/chromium';

loadEnvironmentFile();

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 60_000,
    locale: 'en-US',
    colorScheme: 'light',
    // Not Thailand's zone, so a time that is formatted in the device's zone fails its test.
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Only loopback resolves, so no test can reach another host.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'],
    },
  },
});
