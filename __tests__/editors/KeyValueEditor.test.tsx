import { screen } from '@testing-library/react-native';
import { createTestContext } from '../support/createTestContext';
import { renderScreen } from '../support/renderApp';

async function renderPairs(pairCount: number) {
  const context = await createTestContext();
  const pairs = Array.from({ length: pairCount }, (_, index) => ({
    id: `pair-${index}`,
    key: `Code ${index + 1}`,
    value: 'QX7',
  }));
  const { id } = await context.createObject('keyvalue', 'Trip', {
    body: { pairs },
  });
  const { user } = await renderScreen(context, 'ObjectEditor', {
    objectId: id,
  });
  await screen.findByText('Code 1');
  return user;
}

test('a duplicate key is flagged and the typed value stays', async () => {
  const user = await renderPairs(1);
  await user.press(screen.getByRole('button', { name: 'Add pair' }));
  await user.paste(await screen.findByLabelText('Key'), 'CODE 1');
  await user.paste(screen.getByLabelText('Value'), 'ZZ9');

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(
    screen.getByText('Another pair already has this key.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Value')).toHaveDisplayValue('ZZ9');
});

test('closing a changed form asks first', async () => {
  const user = await renderPairs(1);
  await user.press(screen.getByText('Code 1'));
  await user.paste(await screen.findByLabelText('Value'), 'ZZ9');

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('the snackbar restores a deleted pair at its position', async () => {
  const user = await renderPairs(2);
  await user.press(screen.getByText('Code 1'));
  await user.press(await screen.findByRole('button', { name: 'Delete' }));

  await user.press(await screen.findByText('Undo'));

  expect(screen.getAllByText(/^Code/)[0]).toHaveTextContent('Code 1');
});

test('a look-up finds a pair beyond the first page', async () => {
  const user = await renderPairs(500);

  await user.paste(screen.getByLabelText('Look up a key'), '499');

  expect(screen.getByText(/^Code/)).toHaveTextContent('Code 499');
});
