import { screen } from '@testing-library/react-native';
import { createTrashContext } from '../../support/createTrashContext';
import { renderScreen } from '../../support/renderApp';

async function renderTrashWithDraft() {
  const context = await createTrashContext();
  await context.createDeletedObject('note', 'Draft');
  context.advanceDays(3);
  return { ...context, ...(await renderScreen(context, 'Trash')) };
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
