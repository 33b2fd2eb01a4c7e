import type { Page } from '@playwright/test';
import type { MapBody, Pin } from '../../src/models/objectTypes/map';
import type { AppDriver } from './AppDriver';
import { openRecentObject, seedObject } from './objectEditor';

/** The topmost map page. */
export function getMapFrame(page: Page) {
  return page.locator('iframe').last().contentFrame();
}

export function getPin(page: Page, name: string) {
  return getMapFrame(page).getByRole('button', { name, exact: true });
}

export function getScaleBar(page: Page) {
  return getMapFrame(page).locator('.leaflet-control-scale');
}

export async function waitForMap(page: Page) {
  const frame = getMapFrame(page);
  await frame.locator('canvas').first().waitFor();
  await frame
    .locator('.leaflet-zoom-anim, .leaflet-pan-anim')
    .waitFor({ state: 'detached' });
}

/** Opens a new map, "Route", and returns its id. */
export async function openMap(
  app: AppDriver,
  pins: Pick<Pin, 'label' | 'lat' | 'lon'>[],
) {
  const body = {
    pins: pins.map((pin, index) => ({
      ...pin,
      id: `pin-${index}`,
      objectId: null,
    })),
  };
  const mapId = await seedObject(app, { typeId: 'map', title: 'Route', body });
  await openRecentObject(app, 'Route');
  await waitForMap(app.page);
  return mapId;
}

export function readPins(app: AppDriver, mapId: string) {
  return app.evaluate(async ({ services }, id) => {
    const map = await services.objectService.findObject(id);
    return (map!.body as MapBody).pins;
  }, mapId);
}
