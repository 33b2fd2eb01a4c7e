import { tapButtons } from './support/buttons';
import { expect, test } from './support/fixtures';
import { getNode, openSampleGraph } from './support/graph';

test('a node two steps away is selected and opened by touch', async ({
  app,
  page,
  touch,
}) => {
  await openSampleGraph(app);
  await page.getByRole('radio', { name: '2 steps' }).tap();
  await getNode(app, 'Gift box ideas').waitFor();
  await tapButtons(page, 'Fit to screen');

  await touch.tap(getNode(app, 'Gift box ideas'));
  await tapButtons(page, /^Open$/);

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(
    'Gift box ideas',
  );
});

test('the graph centres on a node that is tapped after a pinch', async ({
  app,
  page,
  touch,
}) => {
  await openSampleGraph(app);
  await touch.pinch(page.getByTestId('viewport'), 0.7, { x: 20, y: -20 });

  await touch.tap(getNode(app, 'Order box proofs'));
  await tapButtons(page, 'Centre on this');

  await expect(
    page.getByRole('img', {
      name: 'Order box proofs, reference, Gift box ideas',
    }),
  ).toBeVisible();
});
