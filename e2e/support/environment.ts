import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export const APP_PORT = Number(process.env.APP_PORT ?? 8090);
export const APP_URL = `http://localhost:${APP_PORT}`;
export const API_URL = 'http://localhost:3000';

export const CHROMIUM_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--use-fake-device-for-media-stream', '--disable-gpu', '--disable-quic'],
};

/** Returns a database of its own on the MySQL server of `DATABASE_URL`. */
export function getTestDatabaseUrl(): string {
  return new URL('/psolace_e2e', process.env.DATABASE_URL ?? 'mysql://root@127.0.0.1:3306').href;
}
