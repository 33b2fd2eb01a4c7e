import { openSample } from '../support/containers';
import { expect } from '../support/fixtures';
import { submitSheet } from '../support/itemForm';
import { openRecentObject, seedObject } from '../support/objectEditor';
import { defineScene } from './defineScene';

defineScene('empty', async ({ app, captureScreen }) => {
  await seedObject(app, { typeId: 'keyvalue', title: 'Sizes' });
  await openRecentObject(app, 'Sizes');
  await captureScreen('empty');
});

defineScene('pairs', async ({ app, page, captureScreen }) => {
  await app.loadSampleData();
  await openSample(app, 'Japan trip', 'Trip essentials');
  await page.getByRole('button', { name: 'Add pair' }).tap();
  await expect(page.getByRole('textbox', { name: 'Key' })).toBeFocused();
  await page.getByRole('textbox', { name: 'Key' }).fill('rail pass');
  await page
    .getByRole('textbox', { name: 'Value' })
    .fill('5-374 Gojobashi Higashi, Higashiyama Ward, Kyoto 605-0846');
  await captureScreen('duplicate');

  await page.getByRole('button', { name: 'Close' }).tap();
  await captureScreen('discard');

  await page.getByRole('textbox', { name: 'Key' }).fill('Address');
  await submitSheet(page);
  await page.getByRole('button', { name: 'Copy Booking code' }).tap();
  await captureScreen('full');

  await page.getByRole('searchbox').fill('visa');
  await captureScreen('no-matches');
});
