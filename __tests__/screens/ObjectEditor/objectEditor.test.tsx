import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { pressButtons } from '../../support/buttons';
import { createTestContext } from '../../support/createTestContext';
import { renderScreen } from '../../support/renderApp';

const CHECKLIST_BODY = {
  items: [
    { id: 'rice', text: 'Rice', done: true, order: 0 },
    { id: 'tea', text: 'Tea', done: false, order: 1 },
  ],
};

async function openEditor(typeId = 'text', body?: unknown) {
  const context = await createTestContext();
  const home = await context.createUniverse('Home');
  const { id: objectId } = await context.createObject(typeId, 'Shopping', {
    body,
  });
  const app = await renderScreen(context, 'ObjectEditor', { objectId });
  const titleInput = await screen.findByLabelText('Title');

  return {
    ...app,
    context,
    home,
    objectId,
    titleInput,
    readObject: () => context.objectService.findObject(objectId),
  };
}

test('saves when the app goes to the background', async () => {
  const { titleInput, readObject } = await openEditor();
  await act(async () => fireEvent.changeText(titleInput, 'G'));
  fireEvent.changeText(titleInput, 'Groceries');

  await act(async () =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener('background')),
  );

  expect(await readObject()).toMatchObject({ title: 'Groceries' });
});

test('leaving after a failed save asks first', async () => {
  const { titleInput, goBack, getCurrentRoute } = await openEditor();
  fireEvent.changeText(titleInput, 'x'.repeat(501));

  await goBack();

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('ObjectEditor');
});

test('Discard leaves the editor after a failed save', async () => {
  const { titleInput, goBack, getCurrentRoute } = await openEditor();
  fireEvent.changeText(titleInput, 'x'.repeat(501));
  await goBack();

  await pressButtons('Discard');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Universes'));
});

test('leaving a deleted object after a failed save asks first', async () => {
  const { context, objectId, titleInput, goBack } = await openEditor();
  fireEvent.changeText(titleInput, 'x'.repeat(501));
  await act(() => context.trashService.deleteObjects([objectId]));
  await screen.findByRole('button', { name: 'Restore' });

  await goBack();

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('Pin pins the object', async () => {
  const { readObject } = await openEditor();

  await pressButtons('More actions', 'Pin');

  await waitFor(async () =>
    expect(await readObject()).toMatchObject({ isPinned: true }),
  );
});

test('Duplicate opens the copy', async () => {
  await openEditor();

  await pressButtons('More actions', 'Duplicate');

  expect(await screen.findByDisplayValue('Shopping copy')).toBeOnTheScreen();
});

test('Move stores the object in the chosen universe', async () => {
  const { user, home, readObject } = await openEditor();
  await pressButtons('More actions', 'Move to another universe');

  await user.press(await screen.findByRole('radio', { name: /Home/ }));

  await screen.findByText('Moved to Home');
  expect(await readObject()).toMatchObject({ universeId: home.id });
});

test('Move to a full universe opens Upgrade', async () => {
  const { context, user, home, getCurrentRoute } = await openEditor();
  await act(() => context.createObjects('text', 50, home.id));
  await pressButtons('More actions', 'Move to another universe');

  await user.press(await screen.findByRole('radio', { name: /Home/ }));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Upgrade'));
});

test('Delete moves the object to Trash and leaves the editor', async () => {
  const { readObject, getCurrentRoute } = await openEditor();

  await pressButtons('More actions', 'Delete');

  await waitFor(async () =>
    expect(await readObject()).toMatchObject({ deletedAt: expect.any(Number) }),
  );
  expect(getCurrentRoute()?.name).toBe('Universes');
});

test('an object deleted elsewhere can be restored in its editor', async () => {
  const { context, objectId } = await openEditor();
  await act(() => context.trashService.deleteObjects([objectId]));

  await pressButtons('Restore');

  expect(await screen.findByDisplayValue('Shopping')).toBeOnTheScreen();
});

test('says that a missing object no longer exists', async () => {
  await renderScreen(await createTestContext(), 'ObjectEditor', {
    objectId: 'missing',
  });

  expect(
    await screen.findByText('This object no longer exists'),
  ).toBeOnTheScreen();
});

test('Hide done hides the ticked items of a checklist', async () => {
  await openEditor('checklist', CHECKLIST_BODY);

  await pressButtons('Hide done');

  expect(screen.queryByDisplayValue('Rice')).toBeNull();
  expect(screen.getByDisplayValue('Tea')).toBeOnTheScreen();
});

test('Undo reverts the checklist item that has the focus', async () => {
  await openEditor('checklist', CHECKLIST_BODY);
  fireEvent(screen.getByLabelText('Item 2'), 'focus');
  fireEvent.changeText(screen.getByLabelText('Item 2'), 'Teapot');
  await screen.findByDisplayValue('Teapot');

  await pressButtons('Undo');

  expect(await screen.findByDisplayValue('Tea')).toBeOnTheScreen();
});
