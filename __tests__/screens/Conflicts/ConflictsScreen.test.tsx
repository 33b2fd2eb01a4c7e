import { screen } from '@testing-library/react-native';
import { createSyncContext } from '../../support/createSyncContext';
import { findButton, pressButton } from '../../support/buttons';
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

describe('in the editor', () => {
  test.each([
    ['phone', 'A newer edit replaced yours'],
    ['tablet', 'An edit from another device was replaced'],
  ] as const)('the %s shows %j', async (deviceName, expected) => {
    const context = await createConflictContext();

    await renderScreen(context[deviceName], 'ObjectEditor', {
      objectId: context.note.id,
    });

    expect(await screen.findByText(expected)).toBeVisible();
  });

  test('another object shows no notice', async () => {
    const { phone, note, syncDevices } = await createConflictContext();
    const task = await phone.objectService.createObject({
      universeId: note.universeId,
      typeId: 'task',
      title: 'Pack',
    });
    await syncDevices();
    const { openScreen } = await renderApp(phone);
    await findButton('Sync status: 1 conflict');

    await openScreen('ObjectEditor', { objectId: task.id });

    await screen.findByDisplayValue('Pack');
    expect(screen.queryByText('Compare versions')).toBeNull();
  });

  test('comparing opens the losing version and removes the notice', async () => {
    const { phone, note } = await createConflictContext();
    await renderScreen(phone, 'ObjectEditor', { objectId: note.id });

    await pressButton('Compare versions');

    expect(await screen.findByText(/Phone title/)).toBeOnTheScreen();
    expect(
      screen.queryByText('Compare versions', { includeHiddenElements: true }),
    ).toBeNull();
  });
});
