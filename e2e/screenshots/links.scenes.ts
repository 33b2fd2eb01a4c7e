import { openLinkedObject, submitLink } from '../support/links';
import { defineScene } from './defineScene';

const TASK_TITLE = 'Send logo concepts';
const LONG_TITLE =
  'Ask the printer about recycled board, soy inks and delivery before the spring fair';

defineScene('panel and picker', async ({ app, page, captureScreen }) => {
  const ids = await openLinkedObject(app, {
    objects: {
      'Logo handoff': 'checklist',
      'Collect references': 'task',
      'Gift box ideas': 'note',
      'Box press check': 'record',
      'Order box proofs': 'task',
      [TASK_TITLE]: 'task',
    },
    links: [
      [TASK_TITLE, 'child', 'Logo handoff'],
      [TASK_TITLE, 'depends-on', 'Collect references'],
      ['Order box proofs', 'depends-on', TASK_TITLE],
    ],
  });
  await app.evaluate(async ({ services }, objectId) => {
    const universe = await services.universeService.createUniverse(
      'Japan trip',
    );
    await services.objectService.createObject({
      universeId: universe.id,
      typeId: 'note',
      title: 'Bento box shops',
      body: {
        text: '[[Logo]]',
        links: [{ target: 'Logo', objectId }],
        images: [],
      },
    });
  }, ids[TASK_TITLE]);
  await captureScreen('panel');

  await page.getByRole('button', { name: 'Edit child link' }).tap();
  await page.getByRole('radio', { name: 'custom' }).tap();
  await captureScreen('edit-link');
  await page.getByRole('button', { name: 'Close' }).tap();

  await submitLink(page, 'box', 'Order box proofs', 'depends-on');
  await captureScreen('picker-loop');

  await page.getByRole('searchbox').fill('zebra');
  await captureScreen('picker-no-matches');
  await page.getByRole('button', { name: 'New object' }).tap();
  await captureScreen('picker-new-object');
  await page.getByRole('button', { name: 'Close' }).tap();

  await page.getByRole('button', { name: 'Logo handoff, child' }).tap();
  await captureScreen('only-backlinks');
});

defineScene('sheet', async ({ app, page, captureScreen }) => {
  const titles = Array.from(
    { length: 20 },
    (_, index) => `Glaze test ${index + 10}`,
  );
  await openLinkedObject(app, {
    objects: {
      ...Object.fromEntries(titles.map(title => [title, 'record'])),
      [LONG_TITLE]: 'task',
      'Kiln notes': 'text',
    },
    links: [
      ['Kiln notes', 'came up in a long conversation about', LONG_TITLE],
      ...titles.map((title): [string, string, string] => [
        title,
        'reference',
        'Kiln notes',
      ]),
    ],
  });
  await captureScreen('chip');

  await page.getByRole('button', { name: /^Links/ }).tap();
  await captureScreen('sheet');

  await page.getByRole('button', { name: 'Show all 20 backlinks' }).tap();
  await page
    .getByRole('button', { name: 'Edit reference link: Glaze test 18' })
    .tap();
  await page.getByRole('button', { name: 'Remove link' }).tap();
  await captureScreen('all-backlinks-undo');
});
