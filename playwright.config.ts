import { defineConfig } from '@playwright/test';

import {
  API_URL,
  APP_PORT,
  APP_URL,
  CHROMIUM_OPTIONS,
  getTestDatabaseUrl,
} from './e2e/support/environment';
import type { DeviceOptions } from './e2e/support/test';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SCREEN_TESTS = 'e2e/screens';

export default defineConfig<DeviceOptions>({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: CHROMIUM_OPTIONS,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screens/**' },
    { name: 'screens-390', testDir: SCREEN_TESTS, use: { deviceScaleFactor: 2 } },
    { name: 'screens-320', testDir: SCREEN_TESTS, use: { viewport: { width: 320, height: 640 } } },
    { name: 'screens-large-text', testDir: SCREEN_TESTS, use: { textScale: 2 } },
    { name: 'bench', testDir: 'bench/screens', timeout: 1_800_000 },
  ],
  webServer: [
    {
      command: 'npm run dev --prefix apps/api',
      url: `${API_URL}/health`,
      env: { DATABASE_URL: getTestDatabaseUrl() },
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `npm run preview --workspace dev -- --port ${APP_PORT}`,
      url: APP_URL,
      env: { EXPO_OFFLINE: '1' },
      reuseExistingServer: !process.env.CI,
      timeout: 900_000,
    },
  ],
});
