import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';

const port = process.env.E2E_PORT ?? '4173';
/** Set E2E_BASE_URL to test a running `npm run dev` instead of the static build in dist/web. */
const externalBaseUrl = process.env.E2E_BASE_URL;
const baseURL = externalBaseUrl ?? `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Berlin',
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: externalBaseUrl
    ? undefined
    : { command: `npx sirv dist/web --host 127.0.0.1 --port ${port} --quiet`, url: baseURL },
});
