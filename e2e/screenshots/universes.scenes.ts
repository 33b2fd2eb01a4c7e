import { seedUniverse } from '../support/seedUniverse';
import { defineScene } from './defineScene';

const LONG_NAME =
  'Renovating the old boathouse at Lake Windermere, second year';

defineScene('first universe', async ({ page, captureScreen }) => {
  await captureScreen('empty');
  await page.getByRole('button', { name: 'Create universe' }).tap();
  await page.getByRole('button', { name: 'Create', exact: true }).tap();
  await captureScreen('create-error');
  await page.getByRole('textbox', { name: 'Name' }).fill('Studio');
  await page.getByRole('button', { name: 'Create', exact: true }).tap();
  await page.getByRole('button', { name: 'Studio' }).tap();
  await captureScreen('home-empty');
});

defineScene('list', async ({ app, page, touch, captureScreen }) => {
  await app.loadSampleData();
  await captureScreen('list');
  await page.getByRole('button', { name: 'Create universe' }).tap();
  await captureScreen('upgrade');
  await page.getByRole('button', { name: 'Close' }).tap();
  await touch.longPress(page.getByRole('button', { name: 'Studio' }));
  await captureScreen('menu');
  await page.getByRole('button', { name: 'Delete' }).tap();
  await page.getByRole('textbox').fill('Studio');
  await captureScreen('delete');
  await page.getByRole('button', { name: 'Delete' }).tap();
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await captureScreen('deleted');
  await touch.longPress(page.getByRole('button', { name: 'Japan trip' }));
  await page.getByRole('button', { name: 'Rename' }).tap();
  await page.getByRole('textbox').waitFor();
  await captureScreen('rename');
});

defineScene('home', async ({ app, page, captureScreen }) => {
  const { universeIds } = await app.loadSampleData();
  await page.getByRole('button', { name: 'Studio' }).tap();
  await captureScreen('home');
  await page.getByRole('button', { name: 'New object' }).tap();
  await captureScreen('new-object');
  await app.evaluate(
    ({ services }, id) => services.universeService.deleteUniverse(id),
    universeIds.Studio,
  );
  await captureScreen('home-deleted');
});

defineScene('long name', async ({ app, page, captureScreen }) => {
  await seedUniverse(app, LONG_NAME, 50);
  await seedUniverse(app, 'Garden', 0);
  await captureScreen('list-long-name');
  await page.getByRole('button', { name: LONG_NAME }).tap();
  await page.getByRole('switch', { name: 'Hide unused types' }).tap();
  await captureScreen('home-long-name');
  await page.getByRole('button', { name: 'New object' }).tap();
  await page.getByRole('button', { name: 'Task', exact: true }).tap();
  await page.getByText('Room for everything').waitFor();
  await captureScreen('upgrade-object-limit');
});

defineScene('progress', async ({ app, page, touch, captureScreen }) => {
  await seedUniverse(app, 'Archive', 1);
  // A real copy would complete before the capture.
  await app.evaluate(({ services }) => {
    services.universeService.duplicateUniverse = (_id, _name, options) => {
      options?.onProgress?.({ completedCount: 4500, totalCount: 12_000 });
      return new Promise(() => {});
    };
  });
  await touch.longPress(page.getByRole('button', { name: 'Archive' }));
  await page.getByRole('button', { name: 'Duplicate' }).tap();
  await page.getByRole('button', { name: 'Cancel' }).waitFor();
  await captureScreen('duplicate-progress');
});
