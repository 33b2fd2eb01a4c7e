import { tapButtons } from './support/buttons';
import {
  dragItem,
  openSample,
  pickImage,
  reopenSample,
} from './support/containers';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.loadSampleData();
  await openSample(app, 'Japan trip', 'Trip at a glance');
});

test('a drag onto an occupied cell swaps the two', async ({
  app,
  page,
  touch,
}) => {
  await dragItem(
    touch,
    page.getByLabel('Lake cruise, row 2, column 1'),
    page.getByLabel('Book kiln tour, row 3, column 2'),
  );

  await reopenSample(app, 'Japan trip', 'Trip at a glance');
  await expect(page.getByLabel('Lake cruise, row 3, column 2')).toBeVisible();
  await expect(
    page.getByLabel('Book kiln tour, row 2, column 1'),
  ).toBeVisible();
});

test('fields are edited in place, one after another', async ({ app, page }) => {
  await tapButtons(page, 'Cost: 2200');

  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.type('-12.5');
  await tapButtons(page, 'Next field');
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.type('4800');

  await reopenSample(app, 'Japan trip', 'Trip at a glance');
  await expect(page.getByLabel('Cost:')).toHaveText(['Cost-12.5', 'Cost4800']);
});

test('a picked image is shown after a restart', async ({ app, page }) => {
  const cell = page.getByLabel('Image, row 4, column 1');

  await pickImage(page, 'Empty, row 4', 'Add image');
  await cell.waitFor();

  await reopenSample(app, 'Japan trip', 'Trip at a glance');
  await expect(cell.locator('img')).toHaveJSProperty('naturalWidth', 600);
});
