/** @jest-environment <rootDir>/__tests__/support/SkiaEnvironment.js */
import { act, screen, waitFor } from '@testing-library/react-native';
import type { DiagramBody } from '../../../src/models/objectTypes/diagram';
import { pressButtons } from '../../support/buttons';
import { createTestContext } from '../../support/createTestContext';
import { PLAN_BODY } from '../../support/diagrams';
import { renderScreen } from '../../support/renderApp';
import { dragOnViewport, tapViewport } from '../../support/viewportTouches';

const DRAFT_POINT = { x: 48, y: 24 };
const REVIEW_POINT = { x: 48, y: 184 };
const ARCHIVE_POINT = { x: 248, y: 184 };
const CONNECTOR_POINT = { x: 48, y: 104 };

async function renderDiagram(body = PLAN_BODY) {
  const context = await createTestContext();
  const { id } = await context.createObject('diagram', 'Plan', { body });
  const { user } = await renderScreen(context, 'ObjectEditor', {
    objectId: id,
  });
  await screen.findByTestId('viewport');

  async function readBody() {
    await act(() => context.editingService.flushPendingWrites());
    return (await context.objectService.findObject(id))?.body as DiagramBody;
  }

  return { user, readBody };
}

test('the empty state adds the first shape', async () => {
  const { readBody } = await renderDiagram({
    shapes: [],
    edges: [],
  });

  await pressButtons('Add shape');

  expect((await readBody()).shapes).toMatchObject([{ kind: 'rectangle' }]);
});

test('a new shape is centred below the selected one', async () => {
  const { readBody } = await renderDiagram();
  await tapViewport(ARCHIVE_POINT);

  await pressButtons('Shape', 'Diamond');

  expect((await readBody()).shapes[3]).toMatchObject({
    kind: 'diamond',
    x: 176,
    y: 248,
  });
});

test('a text shape that is left empty is discarded', async () => {
  const { readBody } = await renderDiagram();

  await pressButtons('Text', 'Done');

  expect(await readBody()).toEqual(PLAN_BODY);
});

test('a second tap on a shape edits its text', async () => {
  const { user, readBody } = await renderDiagram();
  await tapViewport(DRAFT_POINT);
  await tapViewport(DRAFT_POINT);

  await user.paste(await screen.findByDisplayValue('Draft'), 'Sketch');

  expect((await readBody()).shapes[0].text).toBe('Sketch');
});

test.each([
  ['Green', { fill: 'emerald' }],
  ['Dashed', { border: 'dashed' }],
  ['Large', { textSize: 'large' }],
])('the style option %s sets %j', async (name, expectedStyle) => {
  const { user, readBody } = await renderDiagram();
  await tapViewport(DRAFT_POINT);
  await pressButtons('Style');

  await user.press(await screen.findByRole('radio', { name }));

  expect((await readBody()).shapes[0].style).toMatchObject(expectedStyle);
});

test('duplicates the selected shape', async () => {
  const { readBody } = await renderDiagram();
  await tapViewport(DRAFT_POINT);

  await pressButtons('Duplicate shape');

  expect((await readBody()).shapes[3].text).toBe('Draft');
});

test('the snackbar restores a deleted shape with its connector', async () => {
  const { user, readBody } = await renderDiagram();
  await tapViewport(DRAFT_POINT);
  await pressButtons('Delete shape');

  await user.press(await screen.findByText('Undo'));

  expect(await readBody()).toEqual(PLAN_BODY);
});

test('a drag that returns to its start adds no undo step', async () => {
  await renderDiagram();

  await dragOnViewport(DRAFT_POINT, ARCHIVE_POINT, DRAFT_POINT);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('two taps connect shapes', async () => {
  const { readBody } = await renderDiagram();
  await pressButtons('Connect');

  await tapViewport(REVIEW_POINT);
  await tapViewport(ARCHIVE_POINT);

  expect((await readBody()).edges[1]).toMatchObject({
    fromId: 'Review',
    toId: 'Archive',
  });
});

test('a repeated connection is explained', async () => {
  await renderDiagram();
  await pressButtons('Connect');

  await dragOnViewport(DRAFT_POINT, REVIEW_POINT);

  expect(
    await screen.findByText('These shapes are already connected'),
  ).toBeOnTheScreen();
});

test('sets the arrowheads of a connector', async () => {
  const { user, readBody } = await renderDiagram();
  await tapViewport(CONNECTOR_POINT);
  await pressButtons('Style');

  await user.press(await screen.findByRole('radio', { name: 'Both ends' }));

  expect((await readBody()).edges[0].arrowheads).toBe('both');
});

test('deletes the selected connector', async () => {
  const { readBody } = await renderDiagram();
  await tapViewport(CONNECTOR_POINT);

  await pressButtons('Delete connector');

  expect((await readBody()).edges).toEqual([]);
});

test('the list moves a shape without a gesture', async () => {
  const { readBody } = await renderDiagram();

  await pressButtons(
    'Shapes and connectors',
    /Archive/,
    'Move and resize',
    'Right',
  );

  expect((await readBody()).shapes[2].x).toBe(216);
});

test('the list connects shapes without a gesture', async () => {
  const { readBody } = await renderDiagram();

  await pressButtons(
    'Shapes and connectors',
    /Archive/,
    'Connect to…',
    /Draft/,
  );

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled(),
  );
  expect((await readBody()).edges[1]).toMatchObject({
    fromId: 'Archive',
    toId: 'Draft',
  });
});
