import { spawnSync } from 'node:child_process';
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Browser } from '@playwright/test';
import { test } from '../../e2e/support/fixtures';
import { encodeVideo } from './encodeVideo';
import { getTotalDuration } from './frames';
import { Recorder } from './Recorder';
import { createThumbnailSvg, THUMBNAIL_SIZE } from './thumbnails';

const CONTENT_DIRECTORY = path.join(__dirname, '../../content');

async function writeThumbnail(
  browser: Browser,
  tutorialId: string,
  outputPath: string,
): Promise<void> {
  const page = await browser.newPage({
    viewport: THUMBNAIL_SIZE,
    deviceScaleFactor: 2.5,
    isMobile: false,
  });
  await page.setContent(createThumbnailSvg(tutorialId));
  await page.screenshot({ path: outputPath, omitBackground: true });
  await page.close();
}

/** The title is the name of the tutorial's JSON file. A walkthrough that fails replaces no file. */
export const defineWalkthrough = test.extend<{ recorder: Recorder }>({
  recorder: async ({ app, browser }, provideFixture, testInfo) => {
    if (spawnSync('ffmpeg', ['-version']).error) {
      throw new Error(
        'ffmpeg is not on PATH. Install a build that has libx264 and libass.',
      );
    }
    const recorder = new Recorder(app.page);
    await provideFixture(recorder);
    if (testInfo.status !== 'passed') {
      return;
    }
    await app.page.close();

    const entryPath = path.join(
      CONTENT_DIRECTORY,
      `tutorials/${testInfo.title}.json`,
    );
    const json = await readFile(entryPath, 'utf8');
    const { id, thumbnailUrl, videoUrl } = JSON.parse(json);
    const seconds = Math.floor(getTotalDuration(recorder.frames) / 1000);
    const videoPath = await encodeVideo(recorder.frames, testInfo.outputDir);
    await copyFile(videoPath, path.join(CONTENT_DIRECTORY, videoUrl));
    // Replacing the text keeps the file's formatting.
    await writeFile(
      entryPath,
      json.replace(/"durationSeconds": \d+/, `"durationSeconds": ${seconds}`),
    );
    await writeThumbnail(
      browser,
      id,
      path.join(CONTENT_DIRECTORY, thumbnailUrl),
    );
  },
});
