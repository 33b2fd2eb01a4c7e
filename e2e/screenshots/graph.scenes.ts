import { tapButtons } from '../support/buttons';
import { getNode, openSampleGraph } from '../support/graph';
import { openLinkedObject } from '../support/links';
import { defineScene } from './defineScene';

defineScene('steps', async ({ app, page, touch, captureScreen }) => {
  await openSampleGraph(app);
  await touch.tap(getNode(app, 'Kyoto pottery studios'));
  await captureScreen('one-step');

  await page.getByRole('radio', { name: '2 steps' }).tap();
  await getNode(app, 'Gift box ideas').waitFor();
  await captureScreen('two-steps');
});

defineScene('hub', async ({ app, page, captureScreen }) => {
  const titles = Array.from(
    { length: 45 },
    (_, index) => `Glaze test ${index + 1}`,
  );
  const hubTitle = 'Every glaze that we have fired since the studio opened';
  await openLinkedObject(app, {
    objects: Object.fromEntries([
      ...titles.map(title => [title, 'record']),
      [hubTitle, 'task'],
    ]),
    links: titles.map(title => [title, 'reference', hubTitle]),
  });
  await tapButtons(page, 'Graph');
  await page.getByText(/^Showing the nearest/).waitFor();
  await captureScreen('hub');
});

defineScene('empty', async ({ app, page, captureScreen }) => {
  const ids = await openLinkedObject(app, { objects: { Address: 'text' } });
  await tapButtons(page, 'Links');
  await captureScreen('sheet');

  await tapButtons(page, 'Graph');
  await page.getByRole('heading', { name: 'Graph' }).waitFor();
  await captureScreen('empty');

  await app.evaluate(
    ({ services }, id) => services.trashService.deleteObjects([id]),
    ids.Address,
  );
  await captureScreen('deleted');
});
