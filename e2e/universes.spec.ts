import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { seedUniverse } from './support/seedUniverse';

async function deleteStudioFromHome(app: AppDriver) {
  const { page } = app;
  await seedUniverse(app, 'Studio', 2);
  await page.getByRole('button', { name: 'Studio' }).tap();
  await page.getByRole('button', { name: 'More actions' }).tap();
  await page.getByRole('button', { name: 'Delete' }).tap();
  await page.getByRole('textbox').fill('Studio');
  await page.getByRole('button', { name: 'Delete' }).tap();
  await expect(page.getByText('Start your first universe')).toBeVisible();
}

test('Undo restores a universe deleted from its own home', async ({
  app,
  page,
}) => {
  await deleteStudioFromHome(app);

  await page.getByRole('button', { name: 'Undo' }).tap();

  await expect(page.getByRole('button', { name: 'Studio' })).toContainText(
    '2 notes',
  );
});

test('Undo shows its progress after the home has closed', async ({
  app,
  page,
}) => {
  await app.evaluate(({ services }) => {
    services.universeService.restoreUniverse = (_id, options) => {
      options?.onProgress?.({ completedCount: 500, totalCount: 2000 });
      return new Promise(() => {});
    };
  });
  await deleteStudioFromHome(app);

  await page.getByRole('button', { name: 'Undo' }).tap();

  await expect(page.getByText('500 of 2,000')).toBeVisible();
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
