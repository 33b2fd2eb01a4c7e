import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';

/** Taps Share in the open export sheet. */
export async function shareExport(page: Page) {
  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share', exact: true }).tap();
  const download = await pendingDownload;
  return {
    name: download.suggestedFilename(),
    buffer: readFileSync(await download.path()),
  };
}

export async function chooseBackup(page: Page, buffer: Buffer) {
  const pendingChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).tap();
  const chooser = await pendingChooser;
  await chooser.setFiles({
    name: 'Backup.zip',
    mimeType: 'application/zip',
    buffer,
  });
}
