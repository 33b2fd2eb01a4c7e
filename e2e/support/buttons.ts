import type { Page } from '@playwright/test';

/** Taps the only button with exactly this name. */
export async function tapButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).tap();
}

/** For each name in turn, taps the first button whose name starts with it. */
export async function tapButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    const pattern = typeof name === 'string' ? new RegExp(`^${name}`) : name;
    await page.getByRole('button', { name: pattern }).first().tap();
  }
}
