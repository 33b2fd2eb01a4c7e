import { expect, test } from './support/fixtures';
import { seedUniverse } from './support/seedUniverse';

test('Undo restores a universe deleted from its own home', async ({
  app,
  page,
}) => {
  await seedUniverse(app, 'Studio', 2);
  await page.getByRole('button', { name: 'Studio' }).tap();
  await page.getByRole('button', { name: 'More actions' }).tap();
  await page.getByRole('button', { name: 'Delete' }).tap();
  await page.getByRole('textbox').fill('Studio');
  await page.getByRole('button', { name: 'Delete' }).tap();
  await expect(page.getByText('Start your first universe')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).tap();

  await expect(page.getByRole('button', { name: 'Studio' })).toContainText(
    '2 notes',
  );
});

test('a long press on a card offers Duplicate', async ({
  app,
  page,
  touch,
}) => {
  await seedUniverse(app, 'Studio', 2);

  await touch.longPress(page.getByRole('button', { name: 'Studio' }));
  await page.getByRole('button', { name: 'Duplicate' }).tap();

  await expect(page.getByRole('button', { name: 'Studio copy' })).toContainText(
    '2 notes',
  );
});
