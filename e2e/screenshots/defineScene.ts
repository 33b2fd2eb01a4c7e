import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { test } from '../support/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const FRAME_COMPARISON_INTERVAL_MS = 200;

interface CaptureOptions {
  /** Captures at once, for a screen that never stops changing. */
  isAnimated?: boolean;
}

export interface SceneOptions {
  fontScale: number;
}

interface SceneFixtures extends SceneOptions {
  /** Writes `screenshots/<area>/<name>-<project name>.png`. */
  captureScreen(name: string, options?: CaptureOptions): Promise<void>;
}

/** Declares a scene in `<area>.scenes.ts`. A scene has a test's fixtures and may capture several screens. */
export const defineScene = test.extend<SceneFixtures>({
  fontScale: [1, { option: true }],
  context: async ({ context, fontScale }, provideFixture) => {
    await context.addInitScript(value => {
      window.previewFontScale = value;
    }, fontScale);
    await provideFixture(context);
  },
  captureScreen: async (
    { app: { page } },
    provideFixture,
    { file, project },
  ) => {
    const area = path.basename(file, '.scenes.ts');
    await provideFixture(async (name, { isAnimated = false } = {}) => {
      if (!isAnimated) {
        await waitForStableFrame(page);
      }
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, area, `${name}-${project.name}.png`),
      });
    });
  },
});

/** Playwright cannot fast-forward animations that JavaScript drives, so this compares frames. */
async function waitForStableFrame(page: Page): Promise<void> {
  let previousFrame: Buffer | undefined;

  async function isFrameUnchanged(): Promise<boolean> {
    const frame = await page.screenshot({ scale: 'css' });
    const isUnchanged = previousFrame?.equals(frame) ?? false;
    previousFrame = frame;
    return isUnchanged;
  }

  await expect
    .poll(isFrameUnchanged, {
      message:
        'The screen keeps changing. If that is intended, pass isAnimated: true.',
      intervals: [FRAME_COMPARISON_INTERVAL_MS],
    })
    .toBe(true);
}
