import { expect, test } from '../support/fixtures';
import { seedUniverse } from '../support/seedUniverse';

test('a 51st object on the free plan opens Upgrade', async ({ app, page }) => {
  await seedUniverse(app, 'Studio', 50);
  await page.getByRole('button', { name: 'Studio' }).tap();

  await page.getByRole('button', { name: 'New object' }).tap();
  await page.getByRole('button', { name: 'Note', exact: true }).tap();

  await expect(
    page.getByText('That would make 51 objects in one universe'),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).tap();
  await expect(
    page.getByRole('button', { name: '50 notes', exact: true }),
  ).toBeVisible();
});
