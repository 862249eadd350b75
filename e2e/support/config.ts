import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { findChromium, PROJECT_DIRECTORY } from '../../dev/environment';

export const previewBundleProject = {
  name: 'preview bundle',
  testDir: __dirname,
  testMatch: 'previewBundle.setup.ts',
  timeout: 600_000,
};

export const baseConfig: PlaywrightTestConfig = {
  globalSetup: path.join(__dirname, 'globalSetup.ts'),
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results'),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
  },
};
