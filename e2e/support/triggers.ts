import type { Page } from '@playwright/test';

/** Starts in the Automation Editor. Each name is the start of an option in the next sheet. */
export async function chooseTrigger(page: Page, ...names: string[]) {
  await page.getByRole('button', { name: /^Trigger:/ }).tap();
  const sheet = page.locator('[aria-modal="true"]');
  for (const name of names) {
    const options = { name: new RegExp(`^${name}`) };
    await sheet
      .getByRole('radio', options)
      .or(sheet.getByRole('button', options))
      .tap();
  }
}
