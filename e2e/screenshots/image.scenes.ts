import { tapButtons } from '../support/buttons';
import { pickImage } from '../support/containers';
import { openRecentObject, seedObject } from '../support/objectEditor';
import { defineScene } from './defineScene';

defineScene('sample', async ({ app, page, captureScreen }) => {
  await app.loadSampleData();
  await tapButtons(page, 'Studio', '2 images', 'Stoneware set');
  await tapButtons(page, 'Crop');
  await captureScreen('full');

  await tapButtons(page, '4:3');
  await page.getByTestId('crop-frame').waitFor();
  await captureScreen('crop');
});

defineScene('empty', async ({ app, page, captureScreen }) => {
  await seedObject(app, {
    typeId: 'image',
    title: 'Fuji',
    fields: { Cover: { assetKey: 'missing' } },
  });
  await openRecentObject(app, 'Fuji');
  await captureScreen('empty');

  await tapButtons(page, '1 field');
  await captureScreen('fields');

  await tapButtons(page, /^Cover.*Image/);
  await pickImage(page, 'Replace');
  await page.getByRole('img', { name: 'Cover' }).first().waitFor();
  await captureScreen('field');
});
