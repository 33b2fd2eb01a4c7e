import { tapButtons } from '../support/buttons';
import { DiagramDriver } from '../support/DiagramDriver';
import { submitSheet } from '../support/itemForm';
import { openRecentObject, seedObject } from '../support/objectEditor';
import { defineScene } from './defineScene';

defineScene('new diagram', async ({ app, page, captureScreen }) => {
  await seedObject(app, { typeId: 'diagram', title: 'Glaze process' });
  await openRecentObject(app, 'Glaze process');
  await captureScreen('empty');

  await tapButtons(page, 'Add shape', /^Shape$/);
  await captureScreen('shape-palette');

  await tapButtons(page, 'Ellipse', 'Edit text');
  await page
    .getByRole('textbox', { name: 'Text' })
    .fill(
      'Second firing of the test tiles\nHold at 1,240 °C for twenty minutes, then cool slowly overnight. Обжиг, ψήσιμο.',
    );
  await captureScreen('text');

  await submitSheet(page, 'Done');
  await captureScreen('long-text');
});

defineScene('project flow', async ({ app, page, touch, captureScreen }) => {
  const { objectIds } = await app.loadSampleData();
  const diagram = new DiagramDriver(app, objectIds['Project flow']);
  await diagram.openEditor();
  await touch.tap(diagram.getPagePoint(72, 204));
  await page.getByRole('button', { name: 'Edit text' }).waitFor();
  await captureScreen('full');

  await touch.press(diagram.getPagePoint(256, 204));
  await touch.moveTo(diagram.getPagePoint(256, 100));
  await captureScreen('dragging');
  await touch.release();

  await touch.tap(diagram.getPagePoint(72, 400));
  await captureScreen('connector');

  await tapButtons(page, 'Connect');
  await touch.press(diagram.getPagePoint(72, 460));
  await touch.moveTo(diagram.getPagePoint(260, 380));
  await captureScreen('connecting');
  await touch.release();

  await tapButtons(page, 'Shapes and connectors');
  await captureScreen('list');

  await tapButtons(page, /^Approved\? Diamond/);
  await page.getByRole('button', { name: 'Move and resize' }).waitFor();
  await captureScreen('menu');

  await tapButtons(page, 'Move and resize', 'Wider');
  await captureScreen('arrange');

  await submitSheet(page, 'Close');
  await tapButtons(page, 'Style');
  await captureScreen('style');
});

defineScene('card', async ({ app, page, captureScreen }) => {
  await app.evaluate(
    ({ services }, { universeIds, objectIds }) =>
      services.objectService.createObject({
        universeId: universeIds['Piano practice'],
        typeId: 'layout',
        title: 'Overview',
        body: {
          items: [
            {
              id: 'card',
              kind: 'object',
              objId: objectIds['Project flow'],
              x: 0,
              y: 0,
              w: 240,
              h: 320,
            },
          ],
        },
      }),
    await app.loadSampleData(),
  );
  await tapButtons(page, 'Piano practice', /Overview/);
  await page.getByText('Enquiry').waitFor();
  await captureScreen('card');
});

defineScene('connector sheets', async ({ app, page, captureScreen }) => {
  const { objectIds } = await app.loadSampleData();
  await new DiagramDriver(app, objectIds['Project flow']).openEditor();
  await tapButtons(page, 'Shapes and connectors', 'Enquiry to');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Change style' })
    .tap();
  await page.getByRole('radio', { name: 'Both ends' }).waitFor();
  await captureScreen('connector-style');

  await submitSheet(page, 'Close');
  await tapButtons(page, 'Edit label');
  await captureScreen('connector-label');

  await submitSheet(page, 'Done');
  await tapButtons(
    page,
    'Shapes and connectors',
    /^Approved\? Diamond/,
    'Connect to',
  );
  await page.getByRole('heading', { name: 'Connect to…' }).waitFor();
  await captureScreen('connect-to');
});
