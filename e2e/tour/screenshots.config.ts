import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: 'screenshots.ts',
  globalSetup: '../support/globalSetup.ts',
  timeout: 600_000,
  use: { deviceScaleFactor: 2, reducedMotion: 'reduce' },
  projects: [
    { name: 'th', use: { locale: 'th-TH' } },
    { name: 'en', use: { locale: 'en-US' } },
  ],
});
