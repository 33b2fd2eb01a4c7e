import { tapButtons } from '../support/buttons';
import { openSample } from '../support/containers';
import { getPin, openMap, waitForMap } from '../support/map';
import { openRecentObject, seedObject } from '../support/objectEditor';
import { defineScene } from './defineScene';

defineScene('route', async ({ app, page, captureScreen }) => {
  await app.loadSampleData();
  await openSample(app, 'Japan trip', 'Spring route');
  await getPin(page, 'Kyoto').tap();
  await page.getByRole('button', { name: 'Tea tasting' }).waitFor();
  await captureScreen('selected');

  await tapButtons(page, '7 pins');
  await captureScreen('list');

  await tapButtons(page, 'Close', /^Open$/);
  await page.getByRole('button', { name: 'Choose on map' }).waitFor();
  await waitForMap(page);
  await captureScreen('location');
});

defineScene('empty', async ({ app, page, captureScreen }) => {
  await openMap(app, []);
  await captureScreen('empty');

  await tapButtons(page, 'Add pin');
  await captureScreen('placing');

  await tapButtons(page, 'Coordinates');
  await page
    .getByRole('textbox', { name: 'Coordinates' })
    .fill('135.77, 35.01');
  await tapButtons(page, /^Save$/);
  await captureScreen('error');
});

defineScene('street', async ({ app, captureScreen }) => {
  await openMap(app, [
    { label: 'Ryokan', lat: 34.9961, lon: 135.7772 },
    {
      label: 'The family workshop that is known for its ash glaze',
      lat: 34.997,
      lon: 135.7772,
    },
    { label: 'Tea house', lat: 34.9982, lon: 135.7805 },
  ]);
  await captureScreen('street');
});

defineScene('antimeridian', async ({ app, captureScreen }) => {
  await openMap(app, [
    { label: 'Anadyr', lat: 64.73, lon: 177.51 },
    { label: 'Nome', lat: 64.5, lon: -165.41 },
  ]);
  await captureScreen('antimeridian');
});

defineScene('new location', async ({ app, page, touch, captureScreen }) => {
  await seedObject(app, { typeId: 'location', title: 'Workshop' });
  await openRecentObject(app, 'Workshop');
  await captureScreen('location-empty');

  await tapButtons(page, 'Type or paste');
  await captureScreen('location-coordinates');

  await tapButtons(page, 'Cancel', 'Choose on map');
  await waitForMap(page);
  await touch.tap(page.locator('iframe'));
  await getPin(page, 'Workshop').waitFor();
  await captureScreen('location-picker');
});

defineScene('cards', async ({ app, captureScreen }) => {
  const sampleIds = await app.loadSampleData();
  await app.evaluate(
    async ({ services: { objectService } }, { universeIds, objectIds }) => {
      const image = await objectService.findObject(objectIds['Glaze samples']);
      const { assetKey } = image!.body as { assetKey: string };
      await objectService.updateObject(objectIds['Tea tasting'], object => ({
        ...object,
        fields: { Photo: { assetKey }, Cost: 4500 },
      }));
      const titles = ['Spring route', 'Kyoto', 'Stoneware set', 'Tea tasting'];
      const cells = titles.map((title, index) => ({
        id: title,
        kind: 'object',
        ref: objectIds[title],
        row: Math.floor(index / 2),
        col: index % 2,
      }));
      await objectService.createObject({
        universeId: universeIds.Studio,
        typeId: 'grid',
        title: 'Scrapbook',
        body: { rowCount: 2, columnCount: 2, cells },
      });
    },
    sampleIds,
  );
  await openRecentObject(app, 'Scrapbook');
  await captureScreen('cards');
});

defineScene('pin sheets', async ({ app, page, captureScreen }) => {
  await openMap(app, [{ label: 'Ryokan', lat: 34.9961, lon: 135.7772 }]);
  await getPin(page, 'Ryokan').tap();
  await tapButtons(page, 'Pin actions');
  await captureScreen('pin-menu');

  await tapButtons(page, 'Delete pin');
  await page.getByText('Pin deleted').waitFor();
  await captureScreen('pin-deleted');
});
