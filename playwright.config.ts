import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './e2e/support/browser';

const PORT = 3100;

/** Set E2E_BASE_URL to http://localhost:8081 to test a running `npm run dev` instead of a fresh build. */
const externalUrl = process.env.E2E_BASE_URL;

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: externalUrl ?? `http://localhost:${PORT}`,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 30_000,
  },
  webServer: externalUrl
    ? undefined
    : {
        command: 'npm run build:web -w @lawn/mobile-dev && npm start',
        env: { PORT: String(PORT), WEB_DIRECTORY: 'apps/mobile/dev/dist', RATE_LIMIT_PER_MINUTE: '1000' },
        url: `http://localhost:${PORT}/health`,
        // The first start downloads the models.
        timeout: 30 * 60_000,
      },
});
