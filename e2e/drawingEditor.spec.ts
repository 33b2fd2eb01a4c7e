import { createTestStroke } from '../__tests__/support/createTestStroke';
import type { AppDriver } from './support/AppDriver';
import { tapButtons } from './support/buttons';
import { reopenSample } from './support/containers';
import { expect, test } from './support/fixtures';
import { openRecentObject, seedObject } from './support/objectEditor';
import { decodePng, exportPng } from './support/png';

async function openDrawing(app: AppDriver, strokes: object[] = []) {
  await seedObject(app, {
    typeId: 'drawing',
    title: 'Sketch',
    body: { strokes },
  });
  await openRecentObject(app, 'Sketch');
}

test('strokes, dots and erasures are stored', async ({ app, page, touch }) => {
  await openDrawing(app);

  await touch.swipe({ x: 60, y: 200 }, { x: 300, y: 200 });
  await touch.tap({ x: 100, y: 300 });
  await tapButtons(page, 'Highlighter');
  await touch.swipe({ x: 60, y: 400 }, { x: 300, y: 400 });
  await tapButtons(page, 'Eraser');
  await touch.swipe({ x: 200, y: 160 }, { x: 200, y: 240 });

  await reopenSample(app, 'Studio', 'Sketch');
  await expect(page.getByLabel('Drawing with 2 strokes')).toBeVisible();
});

test('a stroke is visible before the finger lifts', async ({
  app,
  page,
  touch,
}) => {
  await openDrawing(app);

  await touch.press({ x: 60, y: 200 });
  await touch.moveTo({ x: 300, y: 200 });

  const { colors } = await decodePng(
    page,
    await page.screenshot({ scale: 'css' }),
    [{ x: 150, y: 200 }],
  );
  // The canvas has a wide colour space, so a screenshot shifts the ink's colour slightly.
  expect(colors[0]).toMatch(/^#[01].1.2.$/);
});

test('a second finger cancels the stroke and zooms', async ({
  app,
  page,
  touch,
}) => {
  await openDrawing(app, [createTestStroke('a')]);

  await touch.press({ x: 60, y: 300 });
  await touch.moveTo({ x: 150, y: 300 });
  await touch.pinch({ x: 200, y: 300 }, 2);

  await expect(page.getByText('200%')).toBeVisible();
  await expect(page.getByLabel('Drawing with 1 stroke')).toBeVisible();
});

test('the PNG has off-screen strokes on white, also in the dark theme', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openDrawing(app, [
    createTestStroke('top', 0),
    createTestStroke('bottom', 1000, { color: 'pink' }),
    createTestStroke('highlight', 1000, { tool: 'highlighter' }),
  ]);
  await tapButtons(page, 'Fit to screen');
  await page.getByText('100%').waitFor();

  const png = await exportPng(app);

  expect(
    await decodePng(page, png, [
      { x: 252, y: 102 },
      { x: 252, y: 1600 },
      { x: 252, y: 3102 },
    ]),
  ).toEqual({
    width: 504,
    height: 3204,
    colors: ['#111827', '#ffffff', '#db2777'],
  });
});
