import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import { PIXEL_RATIO, VIEWPORT } from './format';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'walkthroughs.ts',
  outputDir: '../../.cache/tutorials',
  timeout: 600_000,
  use: {
    ...baseConfig.use,
    viewport: VIEWPORT,
    deviceScaleFactor: PIXEL_RATIO,
  },
});
