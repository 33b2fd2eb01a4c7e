import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { chooseOption, pressButtons } from '../support/buttons';
import { openContainer } from '../support/containers';
import { createTestContext } from '../support/createTestContext';
import { PNG_BYTES } from '../support/sampleImage';
import { tapViewport } from '../support/viewportTouches';

const CARD_POINT = { x: 40, y: 40 };
const TEXT_POINT = { x: 250, y: 120 };
const TEXT_ITEM = {
  id: 'text',
  kind: 'text',
  text: 'Ideas',
  style: 'heading',
  x: 100,
  y: 100,
  w: 200,
  h: 44,
};

function createCard(objId: string, x = 0) {
  return { id: objId, kind: 'object', objId, x, y: 0, w: 160, h: 160 };
}

async function openLayout() {
  const context = await createTestContext();
  const { id: memberId } = await context.createObject('text', 'Brief', {
    body: { text: 'Made by hand' },
  });
  const editor = await openContainer(context, 'layout', {
    items: [createCard(memberId), TEXT_ITEM],
  });
  await screen.findByText('Made by hand');
  return { ...editor, memberId };
}

afterEach(() => {
  jest.useRealTimers();
});

test('a card follows changes to its object', async () => {
  const { context, memberId } = await openLayout();

  await act(() =>
    context.objectService.updateObject(memberId, object => ({
      ...object,
      body: { text: 'Wet clay' },
    })),
  );

  expect(await screen.findByText('Wet clay')).toBeOnTheScreen();
});

test('a tap on the selected card opens its object', async () => {
  const { getCurrentRoute, memberId } = await openLayout();
  await tapViewport(CARD_POINT);

  await tapViewport(CARD_POINT);

  expect(getCurrentRoute()?.params).toEqual({ objectId: memberId });
});

test('a card is brought in front of the text that covers it', async () => {
  const { expectBody } = await openLayout();
  await tapViewport(CARD_POINT);

  await pressButtons('Arrange', 'Bring forward');

  await expectBody({ items: [{ kind: 'text' }, { kind: 'object' }] });
});

test('removing a card keeps its object', async () => {
  const { expectBody, expectStored, memberId } = await openLayout();
  await tapViewport(CARD_POINT);

  await pressButtons('Remove from layout');

  await expectBody({ items: [TEXT_ITEM] });
  await expectStored(memberId, { deletedAt: null });
});

test('the card of a deleted object returns when the object is restored', async () => {
  const { context, memberId } = await openLayout();
  await act(() => context.trashService.deleteObjects([memberId]));
  await waitFor(() =>
    expect(screen.queryByText('Brief')).not.toBeOnTheScreen(),
  );

  await act(() => context.trashService.restoreObjects([memberId]));

  expect(await screen.findByText('Brief')).toBeOnTheScreen();
});

test('a new object is added as the selected card', async () => {
  const { user } = await openLayout();

  await pressButtons('Add object', /^Task/);
  await user.paste(await screen.findByDisplayValue(''), 'Fire the kiln');
  await pressButtons('Add');

  expect(
    await screen.findByRole('button', {
      name: 'Fire the kiln',
      selected: true,
    }),
  ).toBeOnTheScreen();
});

test('a text item is edited in its form', async () => {
  const { user, expectBody } = await openLayout();
  await tapViewport(TEXT_POINT);

  await pressButtons('Edit text');
  await user.paste(await screen.findByDisplayValue('Ideas'), 'Colours');
  await chooseOption('Sticky note');
  await pressButtons('Save');

  await expectBody({
    items: [{ kind: 'object' }, { text: 'Colours', style: 'sticky', x: 100 }],
  });
});

test('a layout that contains itself is drawn as one tile', async () => {
  const context = await createTestContext();
  const { id } = await context.createObject('layout', 'Inner');
  const body = { items: [createCard(id)] };
  await context.objectService.updateObject(id, object => ({ ...object, body }));

  await openContainer(context, 'layout', body);

  // The card, and the tile inside it.
  await waitFor(() => expect(screen.getAllByLabelText('Inner').length).toBe(2));
});

test('a large layout mounts 40 previews', async () => {
  const context = await createTestContext();
  const members = await context.createObjects('text', 45);

  await openContainer(context, 'layout', {
    items: members.map(({ id }, index) => createCard(id, index * 200)),
  });

  expect(await screen.findAllByText('No text')).toHaveLength(40);
});

test('a failed capture lets the user export again', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await openLayout();

  await pressButtons('Export');
  await screen.findByText('Preparing the image…');

  expect(
    await screen.findByRole('button', { name: 'Export', disabled: false }),
  ).toBeOnTheScreen();
});

test('a cancelled export shares no file', async () => {
  let finishCapture;
  const capturePng = jest.fn(
    () =>
      new Promise(resolve => {
        finishCapture = resolve;
      }),
  );
  const context = await createTestContext({
    platform: { viewCapture: { capturePng } },
  });
  const task = await context.createObject('task', 'Glaze');
  await openContainer(context, 'layout', { items: [createCard(task.id)] });
  await pressButtons('Export');
  await waitFor(() => expect(capturePng).toHaveBeenCalled());

  await pressButtons('Cancel');
  await act(async () => finishCapture(PNG_BYTES));
  await screen.findByRole('button', { name: 'Export', disabled: false });

  expect(context.platform.shareSheet.sharedFiles).toEqual([]);
});

test('the export waits for the images of the cards', async () => {
  const capturePng = jest.fn(async () => PNG_BYTES);
  const context = await createTestContext({
    platform: { viewCapture: { capturePng } },
  });
  const grid = await context.assetService.runWithNewAssets(async storeImage => {
    const cell = {
      id: 'cell',
      row: 0,
      col: 0,
      kind: 'image',
      ref: await storeImage(PNG_BYTES),
    };
    return context.createObject('grid', 'Photos', {
      body: { rowCount: 1, columnCount: 1, cells: [cell] },
    });
  });
  await openContainer(context, 'layout', { items: [createCard(grid.id)] });
  await screen.findByText('Photos');
  jest.useFakeTimers();
  fireEvent.press(screen.getByRole('button', { name: 'Export' }));
  await waitFor(() => expect(screen.UNSAFE_getAllByType(Image).length).toBe(2));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(capturePng).toHaveBeenCalledTimes(0);

  fireEvent(screen.UNSAFE_getAllByType(Image)[0], 'load');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(capturePng).toHaveBeenCalledTimes(1);
});
