import { act, screen, userEvent } from '@testing-library/react-native';
import { createSyncContext, EMAIL } from '../../support/createSyncContext';
import { createTestContext } from '../../support/createTestContext';
import { pressButton } from '../../support/buttons';
import { renderApp, renderScreen } from '../../support/renderApp';

async function renderSettingsWithEdit() {
  const context = await createSyncContext();
  await context.phone.renameObject(context.note.id, 'Edited');
  return { ...context, ...(await renderScreen(context.phone, 'Settings')) };
}

test('Universes has no sync indicator without an account', async () => {
  await renderApp(await createTestContext());

  await screen.findByText('Studio');

  expect(screen.queryByRole('button', { name: /^Sync status/ })).toBeNull();
});

test('choosing Cloud without an account opens sign-in', async () => {
  const { user } = await renderScreen(await createTestContext(), 'Settings');

  await user.press(screen.getByRole('radio', { name: 'Cloud' }));

  expect(await screen.findByText('Sign in to sync')).toBeVisible();
});

test('choosing Off stops uploading', async () => {
  const { user, tablet, note, syncDevices } = await renderSettingsWithEdit();

  await user.press(screen.getByRole('radio', { name: 'Off' }));

  await screen.findByText('Changes stay on this device only.');
  await act(syncDevices);
  expect(await tablet.findTitle(note.id)).toBe('Draft');
});

test('Sync now uploads a waiting edit', async () => {
  const { tablet, note } = await renderSettingsWithEdit();

  await pressButton(/Sync now/);

  await screen.findByText('Synced');
  await tablet.syncNow();
  expect(await tablet.findTitle(note.id)).toBe('Edited');
});

test('shows when the last sync ended', async () => {
  const { phone } = await createSyncContext();
  phone.clock.advanceTime(120_000);

  await renderScreen(phone, 'Settings');

  expect(await screen.findByText('Last synced 2 min ago')).toBeVisible();
});

test('a failed sync counts the edits that wait', async () => {
  const { server } = await renderSettingsWithEdit();
  server.setSwitches({ refusalStatus: 500 });

  await pressButton(/Sync now/);

  expect(
    await screen.findByText(/^1 change is safe on this device/),
  ).toBeVisible();
});

test('local data stays usable after a 401', async () => {
  const { server, openScreen } = await renderSettingsWithEdit();
  server.setSwitches({ refusalStatus: 401 });
  await pressButton(/Sync now/);

  await pressButton('Continue without syncing');
  await screen.findByText('Not signed in');
  await openScreen('Universes');

  expect(await screen.findByText('Studio')).toBeVisible();
});

test('lists a rejected record with its reason', async () => {
  const { account } = await renderSettingsWithEdit();
  account.recordStore.isOverQuota = true;
  await pressButton(/Sync now/);

  await pressButton(/1 item/);

  expect(
    await screen.findByRole('button', { name: /Edited/ }),
  ).toHaveTextContent(/Your cloud storage is full/);
});

test('signing out warns about unsynced changes', async () => {
  await renderSettingsWithEdit();

  await pressButton('Sign out');

  expect(await screen.findByText('1 change hasn’t synced')).toBeOnTheScreen();
});

test('deleting the account requires its address', async () => {
  await renderSettingsWithEdit();
  await pressButton(/Delete account/);

  await userEvent.paste(screen.getByLabelText(/to confirm$/), 'mika');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('a failed deletion keeps the session', async () => {
  const { server, phone } = await renderSettingsWithEdit();
  server.setSwitches({ isOffline: true });
  await pressButton(/Delete account/);
  await userEvent.paste(screen.getByLabelText(/to confirm$/), EMAIL);

  await pressButton('Delete');

  await screen.findByText(/^Can’t reach the server/);
  expect(phone.accountService.getState().status).toBe('signedIn');
});
