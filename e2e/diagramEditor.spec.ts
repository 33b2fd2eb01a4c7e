import { PLAN_BODY } from '../__tests__/support/diagrams';
import { tapButtons } from './support/buttons';
import { DiagramDriver } from './support/DiagramDriver';
import { expect, test } from './support/fixtures';
import { submitSheet } from './support/itemForm';
import { chooseEditorAction } from './support/objectEditor';
import { decodePng, exportPng } from './support/png';

test('stores a shape that was moved and resized by touch', async ({
  app,
  touch,
}) => {
  const diagram = await DiagramDriver.seedAndOpen(app, PLAN_BODY);

  await touch.swipe(
    diagram.getPagePoint(48, 24),
    diagram.getPagePoint(129, -17),
  );
  await touch.swipe(
    diagram.getPagePoint(182, 14),
    diagram.getPagePoint(215, 45),
  );

  const { shapes } = await diagram.readBodyAfterReload();
  expect(shapes[0]).toMatchObject({
    id: 'Draft',
    x: 80,
    y: -40,
    w: 128,
    h: 80,
  });
});

test('stores a connector that was dragged and labelled', async ({
  app,
  page,
  touch,
}) => {
  const diagram = await DiagramDriver.seedAndOpen(app, PLAN_BODY);

  await tapButtons(page, 'Connect');
  await touch.swipe(
    diagram.getPagePoint(48, 184),
    diagram.getPagePoint(248, 184),
  );
  await touch.tap(diagram.getPagePoint(148, 184));
  await tapButtons(page, 'Edit label');
  await page.getByRole('textbox', { name: 'Label' }).fill('Approved');
  await submitSheet(page, 'Done');

  const { edges } = await diagram.readBodyAfterReload();
  expect(edges[1]).toMatchObject({
    fromId: 'Review',
    toId: 'Archive',
    label: 'Approved',
  });
});

test('a drag is one step of undo and redo', async ({ app, page, touch }) => {
  const diagram = await DiagramDriver.seedAndOpen(app, PLAN_BODY);
  const readX = async () => (await diagram.readBody()).shapes[0].x;
  await touch.swipe(
    diagram.getPagePoint(48, 24),
    diagram.getPagePoint(128, 24),
  );

  await tapButtons(page, 'Undo');
  await expect.poll(readX).toBe(0);

  await chooseEditorAction(app, 'Redo');
  await expect.poll(readX).toBe(80);
});

test('a pinch that starts on a shape zooms without moving it', async ({
  app,
  page,
  touch,
}) => {
  const diagram = await DiagramDriver.seedAndOpen(app, PLAN_BODY);

  await touch.pinch(diagram.getPagePoint(98, 24), 2);

  await expect(page.getByRole('button', { name: 'zoom 200%' })).toBeVisible();
  expect(await diagram.readBody()).toEqual(PLAN_BODY);
});

test('the PNG has a shape that is off screen', async ({ app, page, touch }) => {
  const diagram = await DiagramDriver.seedAndOpen(app, PLAN_BODY);
  await touch.tap(diagram.getPagePoint(248, 184));
  await touch.swipe(
    diagram.getPagePoint(0, 280),
    diagram.getPagePoint(260, 280),
  );
  await expect(page.getByTestId('selection')).not.toBeInViewport();

  const png = await exportPng(app);

  const pixelInArchive = { x: 840, y: 600 };
  expect(await decodePng(page, png, [pixelInArchive])).toEqual({
    width: 1152,
    height: 816,
    colors: ['#f1ebfe'],
  });
});
