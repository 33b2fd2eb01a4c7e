import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { chooseEditorAction } from './objectEditor';
import type { Point } from './TouchDriver';

export async function exportPng(app: AppDriver) {
  const download = app.page.waitForEvent('download');
  await chooseEditorAction(app, 'Export as PNG');
  return readFile(await (await download).path());
}

/** Returns the size of a PNG, and its colours at the pixels `points` as `#rrggbb`. */
export function decodePng(page: Page, png: Buffer, points: Point[]) {
  return page.evaluate(
    async input => {
      const image = new Image();
      image.src = `data:image/png;base64,${input.base64}`;
      await image.decode();
      const { width, height } = image;
      const context = new OffscreenCanvas(width, height).getContext('2d')!;
      context.drawImage(image, 0, 0);
      const colors = input.points.map(({ x, y }) => {
        const channels = [...context.getImageData(x, y, 1, 1).data.slice(0, 3)];
        return `#${channels
          .map(value => value.toString(16).padStart(2, '0'))
          .join('')}`;
      });
      return { width, height, colors };
    },
    { base64: png.toString('base64'), points },
  );
}
