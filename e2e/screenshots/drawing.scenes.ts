import { tapButtons } from '../support/buttons';
import { openRecentObject, seedObject } from '../support/objectEditor';
import { defineScene } from './defineScene';

defineScene('drawing', async ({ app, page, touch, captureScreen }) => {
  await app.loadSampleData();
  await tapButtons(page, 'Studio', '1 drawing', 'Mark sketches');
  await page.getByRole('radio', { name: 'Pink' }).tap();
  await captureScreen('pen');

  await tapButtons(page, 'Eraser');
  await touch.press({ x: 20, y: 450 });
  await touch.moveTo({ x: 80, y: 450 });
  await captureScreen('eraser');
});

defineScene('empty drawing', async ({ app, page, touch, captureScreen }) => {
  await seedObject(app, { typeId: 'drawing', title: 'Sketch' });
  await openRecentObject(app, 'Sketch');
  await captureScreen('empty');

  await page.getByRole('radio', { name: 'Heavy' }).tap();
  await touch.tap({ x: 250, y: 200 });
  await touch.press({ x: 50, y: 350 });
  await touch.moveTo({ x: 120, y: 200 });
  await touch.moveTo({ x: 190, y: 350 });
  await touch.release();
  await tapButtons(page, 'Highlighter');
  await touch.tap({ x: 250, y: 350 });
  await touch.press({ x: 40, y: 290 });
  await touch.moveTo({ x: 260, y: 280 });
  await captureScreen('highlighter');
});
