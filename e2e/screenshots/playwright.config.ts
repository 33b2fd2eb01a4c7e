import { defineConfig } from '@playwright/test';
import { z } from 'zod';
import baseConfig from '../../playwright.config';

const { SCREENSHOT_WIDTHS = '390', SCREENSHOT_SCHEMES = 'light,dark' } =
  process.env;

const VIEWPORTS = {
  320: { width: 320, height: 568 },
  390: { width: 390, height: 844 },
  834: { width: 834, height: 1194 },
};

const widths = z
  .array(z.enum(['320', '390', '834']))
  .parse(SCREENSHOT_WIDTHS.split(','));
const colorSchemes = z
  .array(z.enum(['light', 'dark']))
  .parse(SCREENSHOT_SCHEMES.split(','));

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.ts',
  outputDir: '../../test-results',
  // The project's name is the suffix of each file that it writes.
  projects: widths.flatMap(width =>
    colorSchemes.map(colorScheme => ({
      name: `${width}-${colorScheme}`,
      use: { viewport: VIEWPORTS[width], deviceScaleFactor: 2, colorScheme },
    })),
  ),
});
