import { tapButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { openRecentObject } from './support/objectEditor';
import { getCell, seedTable } from './support/table';

test.beforeEach(async ({ app, page }) => {
  await app.setEntitlement('full');
  await seedTable(
    app,
    Array.from({ length: 300 }, (_, index) => [`Job ${index + 1}`, 1, 80]),
  );
  await openRecentObject(app, 'Invoices');
  await page.getByText('300 rows').waitFor();
});

test('scrolls sideways under the first column, with the header aligned', async ({
  page,
  touch,
}) => {
  await touch.swipe({ x: 380, y: 400 }, { x: 20, y: 400 });

  const locators = [
    getCell(page, 'Job', 1),
    getCell(page, 'Filed', 1),
    page.getByLabel('Filed column'),
  ];
  await expect
    .poll(() =>
      Promise.all(
        locators.map(async locator => (await locator.boundingBox())?.x),
      ),
    )
    .toEqual([0, 274, 274]);
});

test('scrolls to a new row and unmounts the first ones', async ({ page }) => {
  await tapButton(page, 'Add row');

  await expect(getCell(page, 'Job', 300)).toBeInViewport();
  await expect(getCell(page, 'Job', 1)).toHaveCount(0);
});
