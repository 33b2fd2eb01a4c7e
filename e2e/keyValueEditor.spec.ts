import { reopenSample } from './support/containers';
import { expect, test } from './support/fixtures';
import { submitSheet } from './support/itemForm';
import { openRecentObject, seedObject } from './support/objectEditor';

test('an added pair can be looked up and copied after a restart', async ({
  app,
  page,
}) => {
  await seedObject(app, {
    typeId: 'keyvalue',
    title: 'Trip',
    body: { pairs: [{ id: 'seat', key: 'Seat', value: '12A' }] },
  });
  await openRecentObject(app, 'Trip');
  await page.getByRole('button', { name: 'Add pair' }).tap();
  await expect(page.getByRole('textbox', { name: 'Key' })).toBeFocused();
  await page.keyboard.type('Booking code\nQX7R4M');
  await submitSheet(page);
  await reopenSample(app, 'Studio', 'Trip');

  await page.getByRole('searchbox', { name: 'Look up a key' }).fill('book');
  await page.getByRole('button', { name: /^Copy/ }).tap();

  await expect(page.getByText('Booking code copied')).toBeVisible();
  expect(
    await app.evaluate(({ platform }) => platform.clipboard.readText()),
  ).toBe('QX7R4M');
});
