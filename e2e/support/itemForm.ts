import { expect, type Page } from '@playwright/test';

/** Picks `value` with the date or time button whose label starts with `buttonName`. */
export async function pickDate(
  page: Page,
  buttonName: string,
  mode: 'date' | 'time',
  value: string,
) {
  const input = page.getByLabel(`Picker ${mode}`);
  await page
    .getByRole('button', { name: new RegExp(`^${buttonName}\\b`) })
    .tap();
  await input.fill(value);
  await page.getByRole('button', { name: 'OK', exact: true }).tap();
  await expect(input).toBeHidden();
}

/** Taps a button of the open sheet and waits until the sheet has closed. */
export async function submitSheet(page: Page, buttonName = 'Save') {
  const button = page.getByRole('button', { name: buttonName, exact: true });
  await button.tap();
  await expect(button).toBeHidden();
}
