import { tapButtons } from './support/buttons';
import { openSample, reopenSample } from './support/containers';
import { expect, test } from './support/fixtures';
import {
  getMapFrame,
  getPin,
  getScaleBar,
  openMap,
  readPins,
  waitForMap,
} from './support/map';
import { openRecentObject, seedObject } from './support/objectEditor';

const HOSTILE_LABEL = '</script><img src=x onerror=alert(1)>';

// The fixtures reject only external requests. A map page must not request the preview's server either.
test.beforeEach(({ page, browserErrors }) => {
  page.on('request', request => {
    if (request.frame() !== page.mainFrame()) {
      browserErrors.push(`Request from a map page: ${request.url()}`);
    }
  });
});

test('a pin is dropped, labelled and dragged, and survives a reload', async ({
  app,
  page,
  touch,
}) => {
  const mapId = await openMap(app, []);
  await touch.longPress(page.locator('iframe'));
  await tapButtons(page, 'Label');
  await page.getByRole('textbox', { name: 'Label' }).fill('Camp');
  await tapButtons(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  const [droppedPin] = await readPins(app, mapId);

  await touch.swipe(getPin(page, 'Camp'), { x: 300, y: 300 });

  await expect
    .poll(async () => (await readPins(app, mapId))[0].lon)
    .toBeGreaterThan(droppedPin.lon + 30);
  const movedPins = await readPins(app, mapId);
  await reopenSample(app, 'Studio', 'Route');
  await expect(getPin(page, 'Camp')).toBeInViewport();
  expect(await readPins(app, mapId)).toEqual(movedPins);
});

test('"Add pin" drops a pin where the map is tapped', async ({
  app,
  page,
  touch,
}) => {
  const mapId = await openMap(app, []);
  await tapButtons(page, 'Add pin');

  await touch.tap(page.locator('iframe'));

  await expect
    .poll(() => readPins(app, mapId))
    .toMatchObject([
      { lat: expect.closeTo(25, -0.5), lon: expect.closeTo(15, -0.5) },
    ]);
});

test('holding and dragging the pin of a location moves the location', async ({
  app,
  page,
  touch,
}) => {
  const { objectIds } = await app.loadSampleData();
  await openSample(app, 'Japan trip', 'Spring route');

  await touch.drag(getPin(page, 'Kyoto'), { x: 100, y: 260 });

  await expect
    .poll(() =>
      app.evaluate(
        async ({ services }, id) =>
          (
            await services.objectService.findObject(id)
          )?.fields.lat,
        objectIds.Kyoto,
      ),
    )
    .toBeGreaterThan(37);
});

test('a label with markup shows as text', async ({ app, page }) => {
  await openMap(app, [{ label: HOSTILE_LABEL, lat: 35, lon: 135 }]);

  await expect(getMapFrame(page).getByText(HOSTILE_LABEL)).toBeVisible();
  await expect(getMapFrame(page).locator('img')).toHaveCount(0);
});

test('pins 100 m apart are separate touch targets', async ({ app, page }) => {
  await openMap(app, [
    { label: 'West', lat: 0, lon: 20 },
    { label: 'East', lat: 0, lon: 20.0009 },
  ]);

  await expect
    .poll(async () => {
      const west = await getPin(page, 'West').boundingBox();
      const east = await getPin(page, 'East').boundingBox();
      return east!.x - west!.x;
    })
    .toBeGreaterThan(44);
});

test('"Fit all" undoes a pinch and spans the antimeridian', async ({
  app,
  page,
  touch,
}) => {
  await openMap(app, [
    { label: 'Suva', lat: -18.14, lon: 178.44 },
    { label: 'Apia', lat: -13.83, lon: -171.76 },
  ]);
  await touch.pinch(page.locator('iframe'), 3);
  await expect(getPin(page, 'Apia')).not.toBeInViewport();
  await waitForMap(page);

  await tapButtons(page, 'Fit all');

  await expect(getPin(page, 'Suva')).toBeInViewport();
  await expect(getPin(page, 'Apia')).toBeInViewport();
  await expect(getScaleBar(page)).toHaveText('300 km');
});

test('the names of countries, cities and pins do not overlap', async ({
  app,
  page,
}) => {
  await openMap(app, [
    { label: 'Start', lat: 51.5, lon: -0.1 },
    { label: 'End', lat: 41.9, lon: 12.5 },
  ]);
  await getMapFrame(page).getByText('Paris').waitFor();

  const overlaps = await getMapFrame(page)
    .locator('.place-label, .pin-label')
    .evaluateAll(labels => {
      const boxes = labels.map(label => label.getBoundingClientRect());
      return boxes.filter((a, index) =>
        boxes
          .slice(index + 1)
          .some(
            b =>
              a.left < b.right &&
              b.left < a.right &&
              a.top < b.bottom &&
              b.top < a.bottom,
          ),
      );
    });

  expect(overlaps).toEqual([]);
});

test('a location that is picked on the map survives a reload', async ({
  app,
  page,
  touch,
}) => {
  await seedObject(app, { typeId: 'location', title: 'Oasis' });
  await openRecentObject(app, 'Oasis');
  await tapButtons(page, 'Choose on map');
  await waitForMap(page);

  await touch.tap(page.locator('iframe'));
  await tapButtons(page, 'Use this place');

  await reopenSample(app, 'Studio', 'Oasis');
  await expect(
    page.getByRole('button', { name: /^Latitude 2[45]/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Longitude 1[45]/ }),
  ).toBeVisible();
});
