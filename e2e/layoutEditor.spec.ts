import type { AppDriver } from './support/AppDriver';
import { tapButtons } from './support/buttons';
import { pickImage, reopenSample } from './support/containers';
import { expect, test } from './support/fixtures';
import {
  chooseEditorAction,
  openRecentObject,
  seedObject,
} from './support/objectEditor';
import { decodePng, exportPng } from './support/png';

/** Opens a layout with the card of a one-cell grid, and `otherItems`. */
async function openLayout(app: AppDriver, ...otherItems: object[]) {
  const objId = await seedObject(app, {
    typeId: 'grid',
    title: 'Photos',
    body: { rowCount: 1, columnCount: 1, cells: [] },
  });
  const card = {
    id: 'card',
    kind: 'object',
    objId,
    x: 0,
    y: 0,
    w: 160,
    h: 120,
  };
  const layoutId = await app.evaluate(
    async ({ services }, items) => {
      const [{ id: universeId }] =
        await services.universeService.listUniverses();
      const layout = await services.objectService.createObject({
        universeId,
        typeId: 'layout',
        title: 'Moodboard',
        body: { items },
      });
      return layout.id;
    },
    [card, ...otherItems],
  );
  await openRecentObject(app, 'Moodboard');
  return layoutId;
}

test('a moved and resized card is stored', async ({ app, page, touch }) => {
  const layoutId = await openLayout(app);
  const card = page.getByTestId('viewport').getByLabel('Photos');
  await card.scrollIntoViewIfNeeded();
  const { x, y } = (await card.boundingBox())!;

  await touch.swipe({ x: x + 80, y: y + 60 }, { x: x + 20, y: y - 40 });
  await touch.swipe({ x: x + 104, y: y + 24 }, { x: x + 184, y: y + 64 });

  await reopenSample(app, 'Studio', 'Moodboard');
  expect(
    await app.evaluate(
      ({ services }, id) => services.objectService.findObject(id),
      layoutId,
    ),
  ).toMatchObject({
    body: { items: [{ x: -60, y: -100, w: 240, h: 160 }] },
  });
});

test('a drag is one step of undo and redo', async ({ app, page, touch }) => {
  await openLayout(app);
  const card = page.getByTestId('viewport').getByLabel('Photos');
  await card.scrollIntoViewIfNeeded();
  const { x, y } = (await card.boundingBox())!;
  await touch.swipe({ x: x + 80, y: y + 60 }, { x: x + 20, y: y - 40 });

  await tapButtons(page, 'Undo');
  await expect(card).toHaveCSS('left', '0px');

  await chooseEditorAction(app, 'Redo');
  await expect(card).toHaveCSS('left', '-60px');
});

test('in Pan mode, a drag on a card moves the viewport', async ({
  app,
  page,
  touch,
}) => {
  await openLayout(app);
  const card = page.getByTestId('viewport').getByLabel('Photos');
  await tapButtons(page, 'Pan');

  await touch.swipe(card, { x: 100, y: 300 });

  await expect.poll(async () => (await card.boundingBox())?.x).toBeCloseTo(20);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('added text is stored', async ({ app, page }) => {
  await openLayout(app);

  await tapButtons(page, /^Text$/);
  await page.getByRole('textbox', { name: 'Text' }).fill('<b>Warm</b> colours');
  await tapButtons(page, 'Save');

  await reopenSample(app, 'Studio', 'Moodboard');
  await expect(
    page.getByTestId('viewport').getByText('<b>Warm</b> colours'),
  ).toBeVisible();
});

test('the PNG has off-screen items and images, at a bounded size', async ({
  app,
  page,
  touch,
}) => {
  await openLayout(app, {
    id: 'note',
    kind: 'text',
    text: 'End',
    style: 'sticky',
    x: 0,
    y: 1884,
    w: 160,
    h: 100,
  });
  await touch.tap(page.getByTestId('viewport').getByLabel('Photos'));
  await pickImage(page, 'Open', 'Empty, row 1', 'Add image');
  await page.getByLabel('Image, row 1').waitFor();
  await tapButtons(page, 'Back', 'Fit to screen');
  await page.getByText('100%').waitFor();

  const png = await exportPng(app);

  // The mountain in the image, the background and the sticky note.
  expect(
    await decodePng(page, png, [
      { x: 224, y: 225 },
      { x: 224, y: 2000 },
      { x: 224, y: 3990 },
    ]),
  ).toEqual({
    width: 448,
    height: 4096,
    colors: ['#6781ae', '#f9fafb', '#fef3e1'],
  });
});
