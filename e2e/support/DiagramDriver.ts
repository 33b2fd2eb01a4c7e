import { expect } from '@playwright/test';
import {
  convertFrameToScreen,
  fitBounds,
} from '../../src/components/viewport/transform';
import { addPoints, getBounds, type Point } from '../../src/models/geometry';
import type { DiagramBody } from '../../src/models/objectTypes/diagram';
import type { AppDriver } from './AppDriver';
import { tapButtons } from './buttons';
import { seedObject } from './objectEditor';

const FIT_PADDING = 24;

export class DiagramDriver {
  /** Converts canvas coordinates to page coordinates, until the viewport pans or zooms. */
  getPagePoint = (x: number, y: number): Point => ({ x, y });

  constructor(
    private readonly app: AppDriver,
    private readonly objectId: string,
  ) {}

  static async seedAndOpen(app: AppDriver, body: DiagramBody) {
    const driver = new DiagramDriver(
      app,
      await seedObject(app, { typeId: 'diagram', title: 'Plan', body }),
    );
    await driver.openEditor();
    return driver;
  }

  /** Opens Studio's only diagram, starting from the Universes screen. */
  async openEditor() {
    const { page } = this.app;
    await tapButtons(page, 'Studio', '1 diagram', /\d shapes?/);
    const viewport = page.getByTestId('viewport');
    await expect(viewport.locator('canvas')).toBeVisible();
    await viewport.scrollIntoViewIfNeeded();
    const box = (await viewport.boundingBox())!;
    const bounds = getBounds((await this.readBody()).shapes)!;
    const transform = fitBounds(
      bounds,
      { w: box.width, h: box.height },
      FIT_PADDING,
    );
    this.getPagePoint = (x, y) =>
      addPoints(box, convertFrameToScreen({ x, y, w: 0, h: 0 }, transform));
  }

  readBody() {
    return this.app.evaluate(async ({ services }, objectId) => {
      await services.editingService.flushPendingWrites();
      const object = await services.objectService.findObject(objectId);
      return object?.body as DiagramBody;
    }, this.objectId);
  }

  async readBodyAfterReload() {
    await this.readBody();
    await this.app.reload();
    return this.readBody();
  }
}
