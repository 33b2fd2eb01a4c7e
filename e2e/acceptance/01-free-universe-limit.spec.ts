import { expect, test } from '../support/fixtures';

test('a fourth universe on the free plan opens Upgrade', async ({
  app: { page },
}) => {
  const createButton = page.getByRole('button', { name: 'Create universe' });
  for (const name of ['A', 'B', 'C']) {
    await createButton.tap();
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await page.getByRole('button', { name: 'Create', exact: true }).tap();
  }

  await createButton.tap();

  await expect(page.getByText('That would make 4 universes')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).tap();
  await expect(page.getByRole('button', { name: '0 objects' })).toHaveText([
    /^A/,
    /^B/,
    /^C/,
  ]);
});
