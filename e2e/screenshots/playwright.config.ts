import { defineConfig } from '@playwright/test';
import { z } from 'zod';
import baseConfig from '../../playwright.config';
import type { SceneOptions } from './defineScene';

const {
  SCREENSHOT_WIDTHS = '390',
  SCREENSHOT_SCHEMES = 'light,dark',
  SCREENSHOT_FONT_SCALES = '1',
} = process.env;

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
const fontScales = z
  .array(z.coerce.number().min(1))
  .parse(SCREENSHOT_FONT_SCALES.split(','));

function formatScaleSuffix(fontScale: number): string {
  return fontScale === 1 ? '' : `-text${Math.round(fontScale * 100)}`;
}

export default defineConfig<SceneOptions>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.ts',
  outputDir: '../../test-results',
  // The project's name is the suffix of each file that it writes.
  projects: widths.flatMap(width =>
    colorSchemes.flatMap(colorScheme =>
      fontScales.map(fontScale => ({
        name: `${width}-${colorScheme}${formatScaleSuffix(fontScale)}`,
        use: {
          viewport: VIEWPORTS[width],
          deviceScaleFactor: 2,
          colorScheme,
          fontScale,
        },
      })),
    ),
  ),
});
