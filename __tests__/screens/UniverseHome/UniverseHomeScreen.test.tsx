import { act, screen, waitFor } from '@testing-library/react-native';
import { currentUniversePreference } from '../../../src/models/preferences';
import {
  createTestContext,
  type TestContext,
} from '../../support/createTestContext';
import { renderScreen } from '../../support/renderApp';
import { replaceScreen } from '../../support/replaceScreen';
import { storeCustomType } from '../../support/universeContent';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function renderHome() {
  const app = await renderScreen(context, 'UniverseHome', {
    universeId: context.universe.id,
  });
  await screen.findByRole('heading', { name: 'Studio' });
  return app;
}

test('becomes the current universe', async () => {
  await renderHome();

  expect(
    await context.preferenceService.getPreference(currentUniversePreference),
  ).toBe(context.universe.id);
});

test.each([
  ['0 tasks', 'ObjectList', { typeId: 'task' }],
  ['New type', 'TypeEditor', {}],
  ['Search Studio', 'Search', {}],
])('the button %j opens %s', async (label, name, params) => {
  replaceScreen(name, () => null);
  const { user, getCurrentRoute } = await renderHome();

  await user.press(screen.getByRole('button', { name: label }));

  expect(getCurrentRoute()).toMatchObject({
    name,
    params: { ...params, universeId: context.universe.id },
  });
});

test('hides only unused built-in types', async () => {
  await context.createObjects('task', 2);
  await storeCustomType(context);
  const { user } = await renderHome();

  await user.press(screen.getByRole('switch', { name: 'Hide unused types' }));

  await screen.findByRole('switch', { checked: true });
  const cards = screen.getAllByLabelText(/^\d+ |: \d+$/);
  expect(cards).toEqual([
    screen.getByLabelText('2 tasks'),
    screen.getByLabelText('Client: 0'),
  ]);
});

test('opens the editor for the type selected in the New object sheet', async () => {
  replaceScreen('ObjectEditor', () => null);
  const { user, getCurrentRoute } = await renderHome();

  await user.press(screen.getByRole('button', { name: 'New object' }));
  await user.press(await screen.findByLabelText('Checklist'));

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({
      name: 'ObjectEditor',
      params: {
        newObject: { universeId: context.universe.id, typeId: 'checklist' },
      },
    }),
  );
});

test('shows a new object under Recent', async () => {
  await renderHome();

  await act(() => context.createObject('note', 'Kickoff'));

  expect(
    await screen.findByRole('button', { name: /Kickoff/ }),
  ).toBeOnTheScreen();
});

test('reports a deletion that happens while it is open', async () => {
  await renderHome();

  await act(() => context.universeService.deleteUniverse(context.universe.id));

  expect(
    await screen.findByText('This universe was deleted'),
  ).toBeOnTheScreen();
});
