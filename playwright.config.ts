import { defineConfig } from '@playwright/test';

import {
  findChromium,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
  SERVER_URL,
} from './e2e/support/environment';
import type { PhoneOptions } from './e2e/support/fixtures';

const DROP_DATABASE_COMMAND = 'poetry -C server run python -m dev drop';
const NARROW_VIEWPORT = { width: 320, height: 640 };

export default defineConfig<PhoneOptions>({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: ['acceptance/*.spec.ts', 'scenarios/*.spec.ts'] },
    { name: 'benchmark', testDir: 'e2e/benchmarks', timeout: 600_000 },
    { name: 'light', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'dark',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2, colorScheme: 'dark' },
    },
    {
      name: 'narrow-de',
      testDir: 'e2e/screenshots',
      use: { viewport: NARROW_VIEWPORT, locale: 'de-DE', readLanguage: 'de' },
    },
    {
      name: 'narrow-uk',
      testDir: 'e2e/screenshots',
      use: { viewport: NARROW_VIEWPORT, locale: 'uk-UA', readLanguage: 'uk' },
    },
  ],
  webServer: {
    command: `trap '${DROP_DATABASE_COMMAND}; exit' INT; npm run dev:server -- --reset --no-seed`,
    env: SERVER_ENVIRONMENT,
    url: `${SERVER_URL}/health`,
    timeout: 180_000,
    stdout: process.env.E2E_SERVER_LOG ? 'pipe' : 'ignore',
    gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
  },
  globalSetup: './e2e/support/waitForStandIns.ts',
});
