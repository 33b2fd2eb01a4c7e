import { act, screen } from '@testing-library/react-native';
import { createTestContext } from '../../support/createTestContext';
import { renderScreen } from '../../support/renderApp';

async function createGlazeContext() {
  const context = await createTestContext();
  const { id: universeId } = await context.createUniverse('Japan trip');
  const note = await context.createObject('note', 'Glaze tests');
  await context.createObject('task', 'Buy glaze', {
    fields: { due: '2027-06-01' },
  });
  await context.createObject('task', 'Glaze cups', { universeId });
  return { ...context, note };
}

async function renderSearch(text: string) {
  const context = await createGlazeContext();
  const app = await renderScreen(context, 'Search');
  await app.user.paste(await screen.findByRole('searchbox'), text);
  return { ...context, ...app };
}

test('a result names its type and universe', async () => {
  await renderSearch('cups');

  expect(
    await screen.findByText('Task · Japan trip · Today'),
  ).toBeOnTheScreen();
});

test('a result opens its editor', async () => {
  const { user, note, getCurrentRoute } = await renderSearch('glaze');

  await user.press(await screen.findByText('Glaze tests'));

  expect(getCurrentRoute()).toMatchObject({
    name: 'ObjectEditor',
    params: { objectId: note.id },
  });
});

test('a type chip filters the results', async () => {
  const { user } = await renderSearch('glaze');

  await user.press(await screen.findByRole('radio', { name: /Tasks/ }));

  expect(await screen.findByText('2 results')).toBeOnTheScreen();
});

test('a matching date is formatted for the locale', async () => {
  await renderSearch('2027-06');

  expect(await screen.findByText('Due: 1 Jun 2027')).toBeOnTheScreen();
});

test('the results follow a write', async () => {
  const { createObject } = await renderSearch('clay');
  await screen.findByText('No results for “clay”');

  await act(() => createObject('note', 'Clay stamp'));

  expect(await screen.findByText('Clay stamp')).toBeOnTheScreen();
});

test('new route params replace the filter', async () => {
  const { user, universe, openScreen } = await renderSearch('cups');

  await openScreen('Search', { universeId: universe.id, typeId: 'task' });
  await user.paste(await screen.findByRole('searchbox'), 'glaze');

  expect(await screen.findByText('1 result in Studio')).toBeOnTheScreen();
});

test('a filtered search without results offers to search everything', async () => {
  const context = await createGlazeContext();
  const { user } = await renderScreen(context, 'Search', {
    universeId: context.universe.id,
  });
  await user.paste(await screen.findByLabelText('Search Studio'), 'cups');

  await user.press(
    await screen.findByRole('button', { name: 'Search everything' }),
  );

  expect(await screen.findByText('Glaze cups')).toBeOnTheScreen();
});

test('a submitted search can be repeated from the recent searches', async () => {
  const { user } = await renderSearch('cup');
  await user.type(screen.getByRole('searchbox'), 's', { submitEditing: true });
  await user.press(screen.getByRole('button', { name: 'Clear search' }));

  await user.press(await screen.findByText('cups'));

  expect(await screen.findByText('Glaze cups')).toBeOnTheScreen();
});
