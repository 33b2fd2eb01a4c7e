import { tapButtons } from '../support/buttons';
import { dropItem, liftItem } from '../support/containers';
import { openRecentObject, seedObject } from '../support/objectEditor';
import { defineScene } from './defineScene';

defineScene('empty', async ({ app, captureScreen }) => {
  await seedObject(app, { typeId: 'hierarchy', title: 'Family' });
  await openRecentObject(app, 'Family');
  await captureScreen('empty');
});

defineScene('tree', async ({ app, page, touch, captureScreen }) => {
  const { objectIds } = await app.loadSampleData();
  await tapButtons(page, 'Studio', '1 hierarchy', /^Kiln rebrand \d+ objects/);
  await page.getByRole('button', { name: /^Send logo concepts · level/ }).tap();
  await captureScreen('full');

  await liftItem(touch, page.getByLabel('Glaze tests · level'));
  await touch.moveTo(page.getByLabel('Gift box ideas · level'));
  await captureScreen('dragging');
  await dropItem(touch, page);
  await tapButtons(page, 'Send logo concepts · level');

  await app.evaluate(async ({ services }, ids) => {
    await services.trashService.deleteObjects([ids['Kiln kickoff notes']]);
    await services.linkService.createLink(
      ids['Send logo concepts'],
      ids['Kiln Ceramics'],
      'depends-on',
    );
  }, objectIds);
  await captureScreen('deleted-member');

  await page.getByRole('button', { name: 'Relation' }).tap();
  await page.getByRole('radio', { name: 'depends-on' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();
  await captureScreen('loop');

  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('button', { name: 'More', exact: true }).tap();
  await captureScreen('menu');
});
