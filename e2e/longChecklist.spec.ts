import { tapButtons } from './support/buttons';
import { dropItem, liftItem } from './support/containers';
import { expect, test } from './support/fixtures';
import {
  createChecklistBody,
  openRecentObject,
  seedObject,
} from './support/objectEditor';

test.beforeEach(async ({ app }) => {
  const texts = Array.from({ length: 2000 }, (_, index) => `Box ${index + 1}`);
  await seedObject(app, {
    typeId: 'checklist',
    title: 'Stock',
    body: createChecklistBody(texts),
  });
  await openRecentObject(app, 'Stock');
});

test('mounts only the items near the window', async ({ page }) => {
  await page.getByRole('button', { name: 'Add item' }).scrollIntoViewIfNeeded();

  await expect(
    page.getByRole('checkbox', { name: 'Box 2000' }),
  ).toBeInViewport();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
});

test('an added item takes the focus', async ({ page }) => {
  await tapButtons(page, 'Add item');

  await expect(
    page.getByRole('textbox', { name: /^Item 2,?001$/ }),
  ).toBeFocused();
});

test('a drag continues past the items that were mounted at its start', async ({
  page,
  touch,
}) => {
  await liftItem(touch, page.getByRole('textbox', { name: /^Item 1$/ }));
  await touch.moveTo({ x: 200, y: 840 });
  await page
    .getByRole('checkbox', { name: /^Box [7-9]\d$/ })
    .first()
    .waitFor();
  await touch.moveTo({ x: 200, y: 400 });

  await dropItem(touch, page);

  await expect(
    page.getByRole('checkbox', { name: /^Box 1$/ }),
  ).toBeInViewport();
});
