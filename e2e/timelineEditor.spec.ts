import { reopenSample } from './support/containers';
import { expect, test } from './support/fixtures';
import { pickDate, submitSheet } from './support/itemForm';
import { openRecentObject } from './support/objectEditor';
import { seedUniverse } from './support/seedUniverse';

test('stores an entry with text, an instant and an object', async ({
  app,
  page,
}) => {
  await app.evaluate(
    ({ services }, universeId) =>
      services.objectService.createObject({
        universeId,
        typeId: 'timeline',
        title: 'Milestones',
      }),
    await seedUniverse(app, 'Studio', 1),
  );
  await openRecentObject(app, 'Milestones');

  await page.getByRole('button', { name: 'Add entry' }).tap();
  await expect(page.getByLabel('What happened')).toBeFocused();
  await page.keyboard.type('First lesson');
  await pickDate(page, 'Date', 'date', '2020-11-10');
  await pickDate(page, 'Time', 'time', '16:30');
  await page.getByRole('button', { name: 'Choose an object' }).tap();
  await page.getByRole('button', { name: 'Note 1' }).tap();
  await submitSheet(page);

  await reopenSample(app, 'Studio', 'Milestones');
  await expect(
    page.getByRole('heading', { name: 'November 2020' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: '10 Nov 2020, 16:30 · First lesson' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Note 1' })).toBeVisible();
});
