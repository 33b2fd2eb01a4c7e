import { act, screen } from '@testing-library/react-native';
import { createDirectoryContext } from '../../support/createDirectoryContext';
import { createSyncContext } from '../../support/createSyncContext';
import { createTestContext } from '../../support/createTestContext';
import { pressButton } from '../../support/buttons';
import { renderScreen } from '../../support/renderApp';

async function selectMode(context, name) {
  const { user } = await renderScreen(context, 'Settings');
  await user.press(screen.getByRole('radio', { name }));
}

test('choosing Own folder shows the name of the picked directory', async () => {
  const { phone } = await createSyncContext();
  phone.platform.externalStorage.enqueueSelection('Nextcloud');

  await selectMode(phone, 'Own folder');

  expect(await screen.findByText('Nextcloud')).toBeVisible();
});

test('cancelling the picker keeps the mode', async () => {
  const { phone } = await createSyncContext();

  await selectMode(phone, 'Own folder');

  await act(phone.syncNow);
  expect(screen.getByRole('radio', { name: 'Cloud' })).toBeChecked();
});

test('a directory that fails the write test is refused', async () => {
  const { phone } = await createSyncContext();
  phone.platform.externalStorage.enqueueSelection('Read only');
  phone.platform.externalStorage.writeFault = 'reject';

  await selectMode(phone, 'Own folder');

  await screen.findByText(/can’t save files in that folder/);
  expect(screen.getByRole('radio', { name: 'Cloud' })).toBeChecked();
});

test('without an account, the mode is stored before sign-in opens', async () => {
  const context = await createTestContext();
  context.platform.externalStorage.enqueueSelection('Notes');

  await selectMode(context, 'Own folder');

  await screen.findByText('Sign in to sync');
  expect(context.syncService.getStatus().mode).toBe('directory');
});

test('switching from a directory to the cloud asks first', async () => {
  const { phone } = await createDirectoryContext();

  await selectMode(phone, 'Cloud');

  await screen.findByText('Switch to cloud sync?');
  expect(phone.syncService.getStatus().mode).toBe('directory');
});

test('Choose folder resumes sync after access was lost', async () => {
  const { phone } = await createDirectoryContext();
  phone.platform.externalStorage.hasAccess = false;
  await phone.syncNow();
  phone.platform.externalStorage.enqueueSelection('Notes');
  await renderScreen(phone, 'Settings');
  await screen.findByText('Can’t open “Notes”');

  await pressButton('Choose folder');

  expect(await screen.findByText('Synced')).toBeVisible();
});
