import { screen } from '@testing-library/react-native';
import { reportProgress } from '../../../src/models/operations';
import { createTrashContext } from '../../support/createTrashContext';
import { renderScreen } from '../../support/renderApp';

async function renderTrashWithDraft() {
  const context = await createTrashContext();
  await context.createDeletedObject('note', 'Draft');
  context.advanceDays(3);
  return { ...context, ...(await renderScreen(context, 'Trash')) };
}

/** Stands in for a long operation, whose second page ends only after Cancel. */
async function pauseAtProgress(options) {
  reportProgress(options, { completedCount: 500, totalCount: 2000 });
  await new Promise(resolve =>
    options.signal.addEventListener('abort', resolve),
  );
  reportProgress(options, { completedCount: 1000, totalCount: 2000 });
}

test('opens from the Settings row that shows its count', async () => {
  const context = await createTrashContext();
  await context.createDeletedObject('note', 'Draft');
  const { user, getCurrentRoute } = await renderScreen(context, 'Settings');

  await user.press(await screen.findByRole('button', { name: /1 item/ }));

  expect(getCurrentRoute()?.name).toBe('Trash');
});

test('shows the days left and the universe', async () => {
  await renderTrashWithDraft();

  expect(await screen.findByText('27 days left · Studio')).toBeVisible();
});

test('restores an object', async () => {
  const { user } = await renderTrashWithDraft();

  await user.press(
    await screen.findByRole('button', { name: 'Restore Draft' }),
  );

  expect(await screen.findByText('“Draft” restored')).toBeOnTheScreen();
  expect(await screen.findByText('Trash is empty')).toBeVisible();
});

test('restores a universe', async () => {
  const context = await createTrashContext();
  await context.deleteUniverse();
  const { user } = await renderScreen(context, 'Trash');

  await user.press(
    await screen.findByRole('button', { name: 'Restore Studio' }),
  );

  await screen.findByText('Trash is empty');
  expect(await context.universeService.listUniverses()).toHaveLength(1);
});

test('deletes an object forever after a confirmation', async () => {
  const { user, countRows } = await renderTrashWithDraft();

  await user.press(await screen.findByRole('button', { name: /27 days left/ }));
  await user.press(
    await screen.findByRole('button', { name: 'Delete forever' }),
  );
  await user.press(await screen.findByRole('button', { name: 'Delete' }));

  await screen.findByText('Trash is empty');
  expect(await countRows('objects')).toBe(0);
});

test('empties Trash after a confirmation', async () => {
  const { user, countRows } = await renderTrashWithDraft();

  await user.press(await screen.findByRole('button', { name: 'Empty Trash' }));
  await user.press(await screen.findByRole('button', { name: 'Delete all' }));

  await screen.findByText('Trash is empty');
  expect(await countRows('objects')).toBe(0);
});

test('opens Upgrade when a restore would pass the free limit', async () => {
  const context = await createTrashContext();
  await context.createDeletedObject('note', 'Draft');
  await context.createObjects('task', 50);
  const { user, getCurrentRoute } = await renderScreen(context, 'Trash');

  await user.press(
    await screen.findByRole('button', { name: 'Restore Draft' }),
  );

  expect(getCurrentRoute()?.name).toBe('Upgrade');
});

test('shows the progress of a restore', async () => {
  const { user, trashService } = await renderTrashWithDraft();
  trashService.restoreEntry = (_entry, options) => pauseAtProgress(options);

  await user.press(
    await screen.findByRole('button', { name: 'Restore Draft' }),
  );

  expect(await screen.findByText('Restoring “Draft”')).toBeOnTheScreen();
  expect(screen.getByText('500 of 2,000')).toBeOnTheScreen();
});

test('cancels emptying Trash from its progress dialog', async () => {
  const { user, trashService } = await renderTrashWithDraft();
  trashService.emptyTrash = pauseAtProgress;
  await user.press(await screen.findByRole('button', { name: 'Empty Trash' }));
  await user.press(await screen.findByRole('button', { name: 'Delete all' }));
  await screen.findByText('Emptying Trash');

  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(
    await screen.findByText('Cancelled. Nothing was changed.'),
  ).toBeOnTheScreen();
});
