import { screen } from '@testing-library/react-native';
import { createSyncContext } from '../../support/createSyncContext';
import { pressButton } from '../../support/buttons';
import { renderApp, renderScreen } from '../../support/renderApp';

/** The phone's title, "Phone title", loses to the tablet's. */
async function createConflictContext() {
  const context = await createSyncContext();
  const { phone, tablet, note, syncDevices } = context;
  await phone.renameObject(note.id, 'Phone title');
  await tablet.renameObject(note.id, 'Tablet title');
  await syncDevices();
  return context;
}

test('opens from the sync indicator while a conflict is unseen', async () => {
  const { phone } = await createConflictContext();
  await renderApp(phone);

  await pressButton('Sync status: 1 conflict');

  expect(await screen.findByText('Phone title')).toBeVisible();
});

test('names the device that made the losing edit', async () => {
  const { tablet } = await createConflictContext();

  await renderScreen(tablet, 'Conflicts');

  expect(
    await screen.findByText('Another device · Today, 12:00'),
  ).toBeVisible();
});

test.each([[/Phone title/], ['Mark all as seen']])(
  'pressing %s marks the conflict as seen',
  async buttonName => {
    const { phone } = await createConflictContext();
    const { openScreen } = await renderScreen(phone, 'Conflicts');

    await pressButton(buttonName);

    await openScreen('Settings');
    expect(await screen.findByText('Earlier conflicts')).toBeVisible();
  },
);

test('restores an edit that lost to a deletion', async () => {
  const { phone, tablet, note, syncDevices } = await createSyncContext();
  await phone.renameObject(note.id, 'Phone title');
  await tablet.trashService.deleteObjects([note.id]);
  await syncDevices();
  await renderScreen(phone, 'Conflicts');
  await pressButton(/Phone title/);

  await pressButton('Restore');

  await screen.findByText('Version restored');
  expect(await phone.objectService.findObject(note.id)).toMatchObject({
    title: 'Phone title',
    deletedAt: null,
  });
});
