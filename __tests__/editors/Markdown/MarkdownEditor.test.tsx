import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { connectTestPage } from '../../support/connectTestPage';
import { createTestContext } from '../../support/createTestContext';
import { renderScreen } from '../../support/renderApp';
import { PNG_BYTES } from '../../support/sampleImage';

async function openNote() {
  const context = await createTestContext();
  const task = await context.createObject('task', 'Plan');
  const body = {
    text: '[[Plan]]',
    links: [{ target: 'Plan', objectId: task.id }],
    images: [{ target: 'a.png', assetKey: 'key' }],
  };
  const { id: objectId } = await context.createObject('note', 'Draft', {
    body,
  });
  const { user } = await renderScreen(context, 'ObjectEditor', { objectId });
  const page = await connectTestPage();

  return {
    context,
    task,
    body,
    user,
    page,
    appendText: (length: number, text: string) =>
      page.sendMessage({
        type: 'change',
        changes: [length, [0, text]],
        receivedCount: 0,
        undoGroup: 'text',
      }),
    readBody: async () =>
      (await context.objectService.findObject(objectId))?.body,
  };
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(undefined);
});

test('editing a note keeps its links and images', async () => {
  const { body, appendText, readBody } = await openNote();

  await appendText(8, '!');

  expect(await readBody()).toEqual({ ...body, text: '[[Plan]]!' });
});

test('a keystroke that arrives in the background is saved at once', async () => {
  const { appendText, readBody } = await openNote();
  await appendText(8, 'a');
  AppState.currentState = 'background';

  await appendText(9, 'b');

  expect(await readBody()).toMatchObject({ text: '[[Plan]]ab' });
});

test('a page that loads again receives the unsaved text', async () => {
  const { page, appendText } = await openNote();
  await appendText(8, 'a');
  await appendText(9, 'b');

  await page.reloadPage();

  expect(page.findLastMessage('load').text).toBe('[[Plan]]ab');
});

test("the keyboard's undo command uses the app's history", async () => {
  const { page, appendText } = await openNote();
  await appendText(8, '!');

  await page.sendMessage({ type: 'applyUndoStep', direction: 'undo' });

  expect(page.findLastMessage('change').changes).toEqual([8, [1]]);
});

test('the toolbar shows the formats at the cursor', async () => {
  const { page } = await openNote();

  await page.sendMessage({ type: 'formatsChanged', formats: ['bold'] });

  expect(screen.getByRole('button', { name: 'Bold' })).toBeSelected();
});

test('the page learns that a linked object was deleted', async () => {
  const { context, task, page } = await openNote();

  await act(() => context.trashService.deleteObjects([task.id]));

  await waitFor(() =>
    expect(page.findLastMessage('setOptions').options.links).toEqual([
      { target: 'Plan', isDeleted: true },
    ]),
  );
});

test('a name that is not bound can become a new note', async () => {
  const { page, user } = await openNote();
  await page.sendMessage({ type: 'openLink', target: 'Ideas' });

  await user.press(await screen.findByRole('button', { name: 'New note' }));

  await waitFor(() =>
    expect(page.findLastMessage('setOptions').options.links[1]).toMatchObject({
      target: 'Ideas',
      object: { title: 'Ideas' },
    }),
  );
});

test('an image reaches the page once sync has fetched it', async () => {
  const { context, page } = await openNote();
  await page.sendMessage({ type: 'requestImage', assetKey: 'key' });

  await act(() => context.assetService.storeDownloadedAsset('key', PNG_BYTES));

  await waitFor(() =>
    expect(page.findLastMessage('setImage').dataUrl).toContain(
      'data:image/png;base64,iVBORw0KGgo',
    ),
  );
});

test('opens only web, mail and phone links', async () => {
  const { page } = await openNote();
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  await page.sendMessage({ type: 'openUrl', url: 'asterism://run' });
  await page.sendMessage({ type: 'openUrl', url: 'tel:123' });

  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([['tel:123']]);
});

test('reports a link that no app opens', async () => {
  const { page } = await openNote();
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No activity'));

  await page.sendMessage({ type: 'openUrl', url: 'tel:123' });

  expect(
    await screen.findByText('No app on this device can open that link.'),
  ).toBeOnTheScreen();
});

test('Return in the title focuses a page that loads later', async () => {
  const context = await createTestContext();
  const { user } = await renderScreen(context, 'ObjectEditor', {
    newObject: { universeId: context.universe.id, typeId: 'note' },
  });
  await user.type(await screen.findByLabelText('Title'), 'A', {
    submitEditing: true,
  });

  const page = await connectTestPage();

  expect(page.listEnvelopes().slice(-2)).toMatchObject([
    { message: { type: 'load' } },
    { message: { type: 'setFocus', hasFocus: true } },
  ]);
});
