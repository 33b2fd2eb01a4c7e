import type { Page } from '@playwright/test';
import { tapButtons } from './support/buttons';
import {
  dragItem,
  dropItem,
  liftItem,
  openSample,
  reopenSample,
} from './support/containers';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.loadSampleData();
  await openSample(app, 'Studio', 'Client work');
});

function getCards(page: Page, columnName: string) {
  return page
    .getByRole('group', { name: columnName })
    .getByTestId('draggable-item');
}

test('a drag reorders a column', async ({ app, page, touch }) => {
  const heading = page.getByRole('heading', { name: 'Doing' });

  await dragItem(touch, getCards(page, 'Doing').last(), heading);

  await reopenSample(app, 'Studio', 'Client work');
  await expect(getCards(page, 'Doing')).toHaveText([
    /Lowtide menu layout/,
    /Send logo concepts/,
  ]);
});

test('a drag to the edge scrolls to a column, which sets the status', async ({
  app,
  page,
  touch,
}) => {
  await liftItem(touch, getCards(page, 'To do').first());

  await touch.moveTo({ x: 385, y: 600 });
  await expect(page.getByRole('group', { name: 'Done' })).toBeInViewport({
    ratio: 0.99,
  });
  await touch.moveTo({ x: 290, y: 600 });
  await dropItem(touch, page);

  await reopenSample(app, 'Studio', 'Client work');
  await expect(getCards(page, 'Done').last()).toHaveText(/DoneChase Fernway/);
});

test('Return adds one card after another', async ({ app, page }) => {
  await tapButtons(page, 'Add card to Doing');

  await page.keyboard.type('Print labels\nCall Kiln\n', { delay: 10 });

  await reopenSample(app, 'Studio', 'Client work');
  await expect(getCards(page, 'Doing')).toContainText([
    'Print labels',
    'Call Kiln',
  ]);
});
