import { expect, type Page } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { tapButtons } from './buttons';
import { seedUniverse } from './seedUniverse';

export async function openEmptyBoardList(app: AppDriver) {
  await seedUniverse(app, 'Japan trip', 1);
  await tapButtons(app.page, 'Japan trip', /board/i);
}

function getVideo(page: Page) {
  return page.frameLocator('iframe').locator('video');
}

export async function expectPlayback(page: Page) {
  await expect
    .poll(() =>
      getVideo(page).evaluate((video: HTMLVideoElement) => video.currentTime),
    )
    .toBeGreaterThan(0);
}

/** A time past the end seeks to the end. */
export function seekVideo(page: Page, seconds: number) {
  return getVideo(page).evaluate((video: HTMLVideoElement, time) => {
    video.currentTime = time;
  }, seconds);
}
