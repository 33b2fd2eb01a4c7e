import type { Page } from '@playwright/test';
import { tapButtons } from './support/buttons';
import { dragItem, reopenSample } from './support/containers';
import { expect, test } from './support/fixtures';
import { submitSheet } from './support/itemForm';
import { openRecentObject } from './support/objectEditor';
import { seedUniverse } from './support/seedUniverse';

function listRowLabels(page: Page) {
  return page
    .getByRole('button', { name: / · level / })
    .evaluateAll(rows => rows.map(row => row.getAttribute('aria-label')));
}

test.beforeEach(async ({ app, page }) => {
  await app.evaluate(
    ({ services }, universeId) =>
      services.objectService.createObject({
        universeId,
        typeId: 'hierarchy',
        title: 'Rebrand',
      }),
    await seedUniverse(app, 'Studio', 3),
  );
  await openRecentObject(app, 'Rebrand');
  await tapButtons(page, 'Add object');
  await page.getByRole('button', { name: 'Add existing' }).tap();
  for (const name of ['Note 1', 'Note 2', 'Note 3']) {
    await page.getByRole('button', { name }).tap();
  }
  await page.getByRole('button', { name: /^Add 3/ }).tap();
  await page.getByRole('button', { name: 'Note 3 · level 1' }).waitFor();
});

test('stores indents, a new order and a custom relation', async ({
  app,
  page,
}) => {
  await tapButtons(page, 'Note 2 · level 1');
  await tapButtons(page, 'Indent');
  await tapButtons(page, 'Relation');
  await page.getByRole('radio', { name: 'custom' }).tap();
  await page.getByLabel('Relation name').fill('draft of');
  await submitSheet(page);
  await tapButtons(page, 'Note 3 · level 1', /^More$/);
  await submitSheet(page, 'Move up');
  const expected = [
    'Note 3 · level 1',
    'Note 1 · level 1',
    'Note 2 · level 2 · draft of',
  ];
  await expect.poll(() => listRowLabels(page)).toEqual(expected);

  await reopenSample(app, 'Studio', 'Rebrand');

  await expect.poll(() => listRowLabels(page)).toEqual(expected);
});

test('dragging a row between a parent and its child nests it', async ({
  page,
  touch,
}) => {
  await tapButtons(page, 'Note 2 · level 1', 'Indent');
  const child = page.getByRole('button', { name: 'Note 2 · level 2' });
  await child.waitFor();

  await dragItem(
    touch,
    page.getByRole('button', { name: 'Note 3 · level 1' }),
    child,
  );

  await expect
    .poll(() => listRowLabels(page))
    .toEqual([
      'Note 1 · level 1',
      'Note 3 · level 2 · child',
      'Note 2 · level 2 · child',
    ]);
});

test('stores a new child and its collapsed parent', async ({ app, page }) => {
  await tapButtons(page, 'Add child');
  await page.getByRole('button', { name: /^(New t|T)ask$/ }).tap();
  await page.getByLabel('Name', { exact: true }).fill('Order proofs');
  await submitSheet(page, 'Add');
  await tapButtons(page, 'Collapse Note 3');

  await reopenSample(app, 'Studio', 'Rebrand');
  await tapButtons(page, 'Expand Note 3');

  await expect(
    page.getByRole('button', { name: 'Order proofs · level 2 · child' }),
  ).toBeVisible();
});
