import { expect, test } from './support/fixtures';
import { openQueryMode } from './support/runQuery';

test.beforeEach(({ app }) => app.loadSampleData());

test('typing continues after a suggestion in the middle of a query', async ({
  app,
  page,
}) => {
  await openQueryMode(app);
  const input = page.getByLabel('Query text');
  await input.pressSequentially('SELECT ta\nLIMIT 5');
  await input.press('ArrowUp');
  await input.press('End');

  await page.getByRole('button', { name: 'task', exact: true }).tap();
  await page.keyboard.type('ORDER BY due');

  await expect(input).toHaveValue('SELECT task ORDER BY due\nLIMIT 5');
});

test('search from Universe Home is focused and covers that universe only', async ({
  page,
}) => {
  await page.getByText('Studio', { exact: true }).tap();

  await page.getByRole('button', { name: /^Search/ }).tap();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('glaze');

  await expect(page.getByText('4 results in Studio')).toBeVisible();
});
