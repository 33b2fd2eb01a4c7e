import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGUMENTS, findChromiumPath } from './e2e/support/chromium';

const { E2E_PORT = '4173', PREVIEW_URL, SKIP_BUILD } = process.env;

const serveCommand = `npx vite preview --port ${E2E_PORT}`;

const previewServer = {
  command: SKIP_BUILD ? serveCommand : `npx vite build && ${serveCommand}`,
  cwd: __dirname,
  url: `http://127.0.0.1:${E2E_PORT}`,
  timeout: 600_000,
};

// The timeouts allow for a loaded two-core machine.
export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  webServer: PREVIEW_URL ? [] : [previewServer],
  use: {
    baseURL: PREVIEW_URL ?? previewServer.url,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    navigationTimeout: 90_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: CHROMIUM_ARGUMENTS,
    },
  },
});
