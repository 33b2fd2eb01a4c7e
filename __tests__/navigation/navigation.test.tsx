import { act, screen } from '@testing-library/react-native';
import {
  useAppNavigation,
  type AppNavigation,
} from '../../src/hooks/useAppNavigation';
import { createTestContext } from '../support/createTestContext';
import { renderApp, renderScreen } from '../support/renderApp';
import { replaceScreen } from '../support/replaceScreen';

/** Opens an editor and returns the navigation that this editor receives. */
async function renderEditor() {
  const navigationByObjectId = new Map<string, AppNavigation>();
  replaceScreen('UniverseHome', () => null);
  replaceScreen('Trash', () => null);
  replaceScreen('ObjectEditor', function EditorProbe({ route }) {
    navigationByObjectId.set(route.params.objectId, useAppNavigation());
    return null;
  });
  const app = await renderScreen(await createTestContext(), 'ObjectEditor', {
    objectId: 'first',
  });
  return { ...app, editorNavigation: navigationByObjectId.get('first') };
}

test.each(['Search', 'Automations', 'Settings'])(
  'opens the %s tab',
  async name => {
    const { user, getCurrentRoute } = await renderApp(
      await createTestContext(),
    );

    await user.press(screen.getByLabelText(new RegExp(`^${name}, tab`)));

    expect(getCurrentRoute().name).toBe(name);
  },
);

test('returns to the first editor from an editor that it opened', async () => {
  const { editorNavigation, goBack, getCurrentRoute } = await renderEditor();
  await act(async () =>
    editorNavigation.openScreen('ObjectEditor', { objectId: 'second' }),
  );

  await goBack();

  expect(getCurrentRoute().params).toEqual({ objectId: 'first' });
});

test('pushes one screen for a double tap', async () => {
  const { editorNavigation, goBack, getCurrentRoute } = await renderEditor();
  await act(async () => {
    editorNavigation.openScreen('ObjectEditor', { objectId: 'second' });
    editorNavigation.openScreen('ObjectEditor', { objectId: 'second' });
  });

  await goBack();

  expect(getCurrentRoute().params).toEqual({ objectId: 'first' });
});

test('opens a tab screen from a screen that covers the tabs', async () => {
  const { editorNavigation, getCurrentRoute } = await renderEditor();

  await act(async () =>
    editorNavigation.openScreen('UniverseHome', { universeId: 'studio' }),
  );

  expect(getCurrentRoute()).toMatchObject({
    name: 'UniverseHome',
    params: { universeId: 'studio' },
  });
});

test('keeps the first screen of an unvisited tab under the opened screen', async () => {
  const { editorNavigation, goBack, getCurrentRoute } = await renderEditor();
  await act(async () => editorNavigation.openScreen('Trash'));

  await goBack();

  expect(getCurrentRoute().name).toBe('Settings');
});

test('opens the same tab screen again after going back', async () => {
  const { openScreen, goBack, getCurrentRoute } = await renderEditor();
  await openScreen('Trash');
  await goBack();

  await openScreen('Trash');

  expect(getCurrentRoute().name).toBe('Trash');
});

test('passes params to the first screen of an unvisited tab', async () => {
  const { getCurrentRoute } = await renderScreen(
    await createTestContext(),
    'Search',
    { typeId: 'task' },
  );

  expect(getCurrentRoute()).toMatchObject({
    name: 'Search',
    params: { typeId: 'task' },
  });
});
