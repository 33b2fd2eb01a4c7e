import { openSample } from '../support/containers';
import { pickDate } from '../support/itemForm';
import { openRecentObject, seedObject } from '../support/objectEditor';
import { defineScene } from './defineScene';

defineScene('empty', async ({ app, page, captureScreen }) => {
  await seedObject(app, { typeId: 'timeline', title: 'Garden' });
  await openRecentObject(app, 'Garden');
  await captureScreen('empty');

  await page.getByRole('button', { name: 'Add entry' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();
  await captureScreen('error');
});

defineScene('entries', async ({ app, page, captureScreen }) => {
  await app.loadSampleData();
  await openSample(app, 'Piano practice', 'Milestones');
  await captureScreen('full');

  await page.getByRole('button', { name: 'hands together' }).tap();
  await pickDate(page, 'Time', 'time', '18:30');
  await captureScreen('entry');
});
