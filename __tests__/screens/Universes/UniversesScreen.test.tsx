import { screen } from '@testing-library/react-native';
import { findButton } from '../../support/buttons';
import {
  createEmptyTestContext,
  createTestContext,
  type TestContext,
} from '../../support/createTestContext';
import { renderApp } from '../../support/renderApp';

async function selectMenuAction(context: TestContext, label: string) {
  const { user } = await renderApp(context);
  await user.longPress(await findButton(/Studio/));
  await user.press(await findButton(label));
  return user;
}

async function typeDeleteConfirmation(text: string) {
  const user = await selectMenuAction(await createTestContext(), 'Delete');
  await user.paste(
    await screen.findByLabelText('Type “Studio” to confirm'),
    text,
  );
  return user;
}

test('creates the first universe from the empty state', async () => {
  const { user } = await renderApp(await createEmptyTestContext());

  await user.press(await findButton('Create universe'));
  await user.paste(await screen.findByLabelText('Name'), 'Japan trip');
  await user.press(await findButton('Create'));

  expect(await findButton(/Japan trip/)).toBeOnTheScreen();
});

test('shows the name rule for an empty name', async () => {
  const { user } = await renderApp(await createEmptyTestContext());

  await user.press(await findButton('Create universe'));
  await user.press(await findButton('Create'));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter a name of 1 to 60 characters.',
  );
});

test('shows the three most used types on a card', async () => {
  const context = await createTestContext();
  await context.createObjects('text', 1);
  await context.createObjects('note', 2);
  await context.createObjects('task', 4);
  await context.createObjects('record', 3);

  await renderApp(context);

  const labels = await screen.findAllByText(/^\d (text|note|task|record)s?$/);
  expect(labels.map(label => label.props.children)).toEqual([
    '4 tasks',
    '3 records',
    '2 notes',
  ]);
});

test('hides the free plan with the full version', async () => {
  await renderApp(await createTestContext({ entitlement: 'full' }));
  await findButton(/Studio/);

  expect(screen.queryByText('Free plan')).not.toBeOnTheScreen();
});

test('renames a universe from its menu', async () => {
  const user = await selectMenuAction(await createTestContext(), 'Rename');

  await user.paste(await screen.findByLabelText('Name'), 'Atelier');
  await user.press(await findButton('Save'));

  expect(await findButton(/Atelier/)).toBeOnTheScreen();
});

test('duplicates a universe from its menu', async () => {
  await selectMenuAction(await createTestContext(), 'Duplicate');

  expect(await findButton(/Studio copy/)).toBeOnTheScreen();
});

test('aborts a long duplication from its progress dialog', async () => {
  const context = await createTestContext();
  const duplicateUniverse = jest
    .spyOn(context.universeService, 'duplicateUniverse')
    .mockImplementation((_id, _name, { onProgress }) => {
      onProgress({ completedCount: 500, totalCount: 2000 });
      return new Promise(() => {});
    });
  const user = await selectMenuAction(context, 'Duplicate');

  await user.press(await findButton('Cancel'));

  const [, , options] = duplicateUniverse.mock.lastCall;
  expect(options.signal.aborted).toBe(true);
});

test('disables Delete while the typed name differs', async () => {
  await typeDeleteConfirmation('Studi');

  expect(await findButton('Delete')).toBeDisabled();
});

test('deletes a universe after its name is typed', async () => {
  const user = await typeDeleteConfirmation('Studio');

  await user.press(await findButton('Delete'));

  expect(
    await screen.findByText('Start your first universe'),
  ).toBeOnTheScreen();
});

test('restores a deleted universe with Undo', async () => {
  const user = await typeDeleteConfirmation('Studio');
  await user.press(await findButton('Delete'));
  await screen.findByText('Start your first universe');

  await user.press(await findButton('Undo'));

  expect(await findButton(/Studio/)).toBeOnTheScreen();
});
