import type { MemoryServer } from '../../dev/memoryServer/MemoryServer';
import { tapButtons } from '../support/buttons';
import { EMAIL, type DeviceDriver } from '../support/DeviceDriver';
import { openRecentObject, seedObject } from '../support/objectEditor';
import { seedUniverse } from '../support/seedUniverse';
import { closeModal, type AppContext, type StateOpeners } from './scanStates';

interface AccountContext extends AppContext {
  device: DeviceDriver;
  memoryServer: MemoryServer & { url: string };
  openDevice(server: { url: string }): Promise<DeviceDriver>;
}

function renameObject({ app }: DeviceDriver, objectId: string, title: string) {
  return app.evaluate(
    ({ services }, input) =>
      services.objectService.updateObject(input.objectId, object => ({
        ...object,
        title: input.title,
      })),
    { objectId, title },
  );
}

async function createConflict({
  app,
  device,
  memoryServer,
  openDevice,
}: AccountContext) {
  const objectId = await seedObject(app, { typeId: 'text', title: 'Clay' });
  await device.syncNow();
  const tablet = await openDevice(memoryServer);
  await tablet.signIn();
  await tablet.setOffline(true);
  await renameObject(tablet, objectId, 'Porcelain clay');
  await renameObject(device, objectId, 'Stoneware clay');
  await device.syncNow();
  await tablet.setOffline(false);
}

export const ACCOUNT_STATES: StateOpeners<AccountContext> = {
  SignIn: async ({ page }) => page.getByRole('button', { name: 'Send code' }),
  SignInCode: async ({ device, page }) => {
    await device.requestCode('noor@example.com');
    return page.getByRole('textbox', { name: '6-digit code' });
  },
  'Universes: signed in': async ({ device, page }) => {
    await tapButtons(page, 'Use a different e-mail');
    await device.signIn();
    return page.getByRole('button', { name: 'Sync status' });
  },
  'ObjectEditor: conflict notice': async context => {
    await createConflict(context);
    await openRecentObject(context.app, 'Stoneware clay');
    return context.page.getByRole('button', { name: 'Compare versions' });
  },
  Conflicts: async ({ app, page }) => {
    await tapButtons(page, /^Back$/);
    await app.openTab('Settings');
    await tapButtons(page, 'Conflicts');
    return page.getByRole('button', { name: 'Mark all as seen' });
  },
  'Settings: signed in': async ({ app, memoryServer, page }) => {
    memoryServer.getOrCreateAccount(EMAIL).recordStore.isOverQuota = true;
    await seedUniverse(app, 'Garden', 1);
    await tapButtons(page, /^Back$/);
    return page.getByRole('button', { name: 'Not synced 2 items' });
  },
  'Settings: delete account dialog': async ({ page }) => {
    await tapButtons(page, 'Delete account');
    return page.getByRole('dialog');
  },
  Rejections: async ({ page }) => {
    await closeModal(page, 'Cancel');
    await tapButtons(page, 'Not synced');
    return page.getByRole('button', { name: 'Note 1' });
  },
  SignInLink: async ({ app, page }) => {
    await app.evaluate(handle =>
      handle.openUrl('asterism://sign-in?token=abc'),
    );
    return page.getByText('You’re already signed in');
  },
};
