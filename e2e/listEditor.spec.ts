import { dragItem, openSample, reopenSample } from './support/containers';
import { expect, test } from './support/fixtures';

test('a drag reorders the list', async ({ app, page, touch }) => {
  await app.loadSampleData();
  await openSample(app, 'Japan trip', 'Before we go');
  const rows = page.getByTestId('draggable-item');

  await dragItem(touch, rows.nth(2), page.getByText('5 items · 1 done'));

  await reopenSample(app, 'Japan trip', 'Before we go');
  await expect(rows).toContainText([
    'Packing list',
    'Renew passport',
    'Buy rail pass',
  ]);
});
