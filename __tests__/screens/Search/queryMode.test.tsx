import { screen } from '@testing-library/react-native';
import {
  createEmptyTestContext,
  createTestContext,
} from '../../support/createTestContext';
import { renderScreen } from '../../support/renderApp';

async function renderQueryResults(text: string) {
  const context = await createTestContext();
  const { id: universeId } = await context.createUniverse('Japan trip');
  await context.createObject('record', 'Invoice', { fields: { Amount: 800 } });
  await context.createObject('record', 'Ryokan', { universeId });
  const { user, openScreen } = await renderScreen(context, 'UniverseHome', {
    universeId: context.universe.id,
  });
  await openScreen('Search');
  await user.press(await screen.findByRole('radio', { name: 'Query' }));
  await user.paste(await screen.findByLabelText('Query text'), text);
  await user.press(screen.getByRole('button', { name: 'Run' }));
  return { ...context, user };
}

async function renderSavedQuery(text: string) {
  const context = await createTestContext();
  const { id: universeId } = await context.createUniverse('Japan trip');
  await context.createObjects('task', 2, universeId);
  await context.savedQueryService.createSavedQuery({
    universeId,
    name: 'To do',
    text,
    scope: 'universe',
  });
  return renderScreen(context, 'Search');
}

test('a result shows the queried field', async () => {
  await renderQueryResults('SELECT record WHERE amount > 5');

  expect(await screen.findByText('Amount: 800')).toBeOnTheScreen();
});

test('the scope "All" includes other universes', async () => {
  const { user } = await renderQueryResults('SELECT record');
  await screen.findByText('1 result in Studio');

  await user.press(screen.getByRole('radio', { name: 'All' }));

  expect(
    await screen.findByText('2 results in all universes'),
  ).toBeOnTheScreen();
});

test('the fix corrects the query and runs it', async () => {
  const { user } = await renderQueryResults('SELEC record');

  await user.press(
    await screen.findByRole('button', { name: 'Change to SELECT' }),
  );

  expect(await screen.findByText('1 result in Studio')).toBeOnTheScreen();
});

test('editing the query hides its error', async () => {
  const { user } = await renderQueryResults('SELEC record');
  await screen.findByText('Position 1');

  await user.type(screen.getByLabelText('Query text'), 's');

  expect(screen.queryByText('Position 1')).toBeNull();
});

test('Save stores the query under a name', async () => {
  const { user, savedQueryService, universe } = await renderQueryResults(
    'SELECT record',
  );

  await user.press(await screen.findByRole('button', { name: 'Save query' }));
  await user.paste(await screen.findByLabelText('Name'), 'Invoices');
  await user.press(screen.getByLabelText('Save'));

  expect(await savedQueryService.listSavedQueries()).toMatchObject([
    {
      name: 'Invoices',
      text: 'SELECT record',
      scope: 'universe',
      universeId: universe.id,
    },
  ]);
});

test('query mode asks for a universe when there is none', async () => {
  const { user } = await renderScreen(await createEmptyTestContext(), 'Search');

  await user.press(
    await screen.findByRole('button', { name: 'Write a query' }),
  );

  expect(await screen.findByText('No universe to query')).toBeOnTheScreen();
});

test('a saved query runs in its own universe', async () => {
  const { user } = await renderSavedQuery('SELECT task');

  await user.press(await screen.findByText('To do'));

  expect(await screen.findByText('2 results in Japan trip')).toBeOnTheScreen();
});

test('a saved query of an unknown type is marked', async () => {
  await renderSavedQuery('SELECT client');

  expect(await screen.findByText('Needs a fix')).toBeOnTheScreen();
});

test('a saved query can be renamed', async () => {
  const { user } = await renderSavedQuery('SELECT task');
  await user.press(await screen.findByRole('button', { name: 'Edit' }));

  await user.press(screen.getByRole('button', { name: 'Rename To do' }));
  await user.paste(await screen.findByLabelText('Name'), 'Errands');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Errands')).toBeOnTheScreen();
});

test('Undo restores a deleted saved query', async () => {
  const { user } = await renderSavedQuery('SELECT task');
  await user.press(await screen.findByRole('button', { name: 'Edit' }));
  await user.press(screen.getByRole('button', { name: 'Delete To do' }));
  await screen.findByText('Search everything');

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('To do')).toBeOnTheScreen();
});
