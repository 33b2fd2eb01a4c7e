import { mergeTests } from '@playwright/test';
import { storeNewerFormat } from '../../__tests__/support/storeNewerFormat';
import { EMAIL, type DeviceDriver } from '../support/DeviceDriver';
import { openRecentObject, seedObject } from '../support/objectEditor';
import { test as serverTest } from '../support/serverFixtures';
import { defineScene as defineLocalScene } from './defineScene';

const defineScene = mergeTests(defineLocalScene, serverTest);

const SHOPPING = {
  typeId: 'text',
  title: 'Studio supplies',
  body: { text: 'Stoneware clay, 25 kg' },
};

async function editTextOffline(tablet: DeviceDriver) {
  await tablet.signIn();
  await tablet.setOffline(true);
  await openRecentObject(tablet.app, SHOPPING.title);
  await tablet.getTextbox('Text').fill('Porcelain, 10 kg');
  await tablet.getButton('Back').tap();
}

defineScene(
  'sign-in',
  async ({ device, memoryServer, page, captureScreen }) => {
    await device.getTextbox('E-mail').fill('mika@example');
    await device.getButton('Send code').tap();
    await captureScreen('sign-in-invalid');
    await device.getTextbox('E-mail').fill(EMAIL);
    await captureScreen('sign-in');
    memoryServer.setSwitches({ isOffline: true });
    await device.getButton('Send code').tap();
    await page.getByRole('alert').waitFor();
    await captureScreen('sign-in-offline');
    memoryServer.setSwitches({ isOffline: false });
    const { code } = await device.requestCode();
    await page.keyboard.type('4827');
    await captureScreen('code');
    memoryServer.setSwitches({ refusalStatus: 401 });
    await device.getTextbox('6-digit code').fill(code);
    await page.getByRole('alert').waitFor();
    await captureScreen('code-wrong');
  },
);

defineScene('link from another phone', async ({ app, captureScreen }) => {
  await app.evaluate(handle => handle.openUrl('asterism://sign-in?token=abc'));
  await captureScreen('link-not-requested');
});

defineScene(
  'sync states',
  async ({ app, device, memoryServer, captureScreen }) => {
    await app.loadSampleData();
    await device.signIn();
    await captureScreen('synced');
    await app.openTab('Settings');
    await captureScreen('settings');
    await device.getButton(/Delete account/).tap();
    await captureScreen('delete-account');
    await device.confirmDialog('Cancel');
    await device.setOffline(true);
    await app.evaluate(async ({ services }) => {
      const [{ id }] = await services.universeService.listUniverses();
      await services.objectService.createObject({
        universeId: id,
        typeId: 'text',
      });
    });
    await app.openTab('Universes');
    await captureScreen('offline');
    memoryServer.setSwitches({ refusalStatus: 500 });
    await device.setOffline(false);
    await device.getButton('Sync status: Sync failed').tap();
    await captureScreen('settings-failed');
    await device.getButton('Sign out').tap();
    await captureScreen('sign-out');
    await device.confirmDialog('Sign out');
    await app.skipSignIn();
    await captureScreen('settings-signed-out');
    memoryServer.setSwitches({ refusalStatus: null });
    await device.getButton('Sign in').tap();
    await device.submitValidCode('noor@example.com');
    await device.getButton('Remove data').waitFor();
    await captureScreen('account-switch');
  },
);

defineScene(
  'conflict',
  async ({ app, device, openDevice, memoryServer, captureScreen }) => {
    await seedObject(app, SHOPPING);
    await device.signIn();
    const tablet = await openDevice(memoryServer);
    await editTextOffline(tablet);
    await openRecentObject(app, SHOPPING.title);
    await device.getTextbox('Text').fill('Stoneware clay, 50 kg');
    await device.getButton('Back').tap();
    await tablet.setOffline(false);
    await device.getButton(/Studio supplies/).tap();
    await device.getButton('Compare versions').waitFor();
    await captureScreen('editor-conflict');
    await device.getButton('Back').tap();
    await app.openTab('Settings');
    await device.getButton(/Conflicts/).waitFor();
    await captureScreen('settings-conflict');
    await device.getButton(/Conflicts/).tap();
    await captureScreen('conflicts');
    await device.getButton(/Studio supplies/).tap();
    await captureScreen('history-conflict');
  },
);

defineScene(
  'conflict of a deleted object',
  async ({ app, device, openDevice, memoryServer, page, captureScreen }) => {
    const objectId = await seedObject(app, SHOPPING);
    await device.signIn();
    const tablet = await openDevice(memoryServer);
    await editTextOffline(tablet);
    await app.evaluate(
      ({ services }, id) => services.trashService.deleteObjects([id]),
      objectId,
    );
    await tablet.setOffline(false);
    await app.openTab('Settings');
    await device.getButton(/Conflicts/).tap();
    await device.getButton(/Studio supplies/).tap();
    await captureScreen('conflict-restore');
    // The list empties only when its last conflict expires.
    await app.evaluate(({ services }) => {
      services.conflictService.listConflicts = async () => [];
    });
    await device
      .getButton(/^Restore/)
      .last()
      .tap();
    await page.getByText('No conflicts').waitFor();
    await captureScreen('conflicts-empty');
  },
);

defineScene(
  'rejected records',
  async ({ app, device, memoryServer, captureScreen }) => {
    await device.signIn();
    memoryServer.getOrCreateAccount(EMAIL).recordStore.isOverQuota = true;
    await seedObject(app, SHOPPING);
    await device.getButton('Sync status: 2 not synced').tap();
    await device.getButton(/Not synced 2 items/).tap();
    await captureScreen('rejections');
    memoryServer.getOrCreateAccount(EMAIL).recordStore.isOverQuota = false;
    await device.getButton('Retry').tap();
    await app.page.getByText('Nothing was refused').waitFor();
    await captureScreen('rejections-empty');
  },
);

defineScene(
  'newer format',
  async ({ app, device, memoryServer, page, captureScreen }) => {
    const objectId = await seedObject(app, SHOPPING);
    await device.signIn();
    await openRecentObject(app, SHOPPING.title);
    storeNewerFormat(memoryServer.getOrCreateAccount(EMAIL), objectId);
    await page.getByText('Read-only on this device').waitFor();
    await captureScreen('read-only');
  },
);

defineScene(
  'large sync',
  async ({ app, device, memoryServer, page, captureScreen }) => {
    await app.setEntitlement('full');
    const objectId = await seedObject(app, SHOPPING);
    await app.evaluate(
      ({ services }, id) =>
        services.dataStore.runWrite(async transaction => {
          const object = await transaction.getLiveObject(id);
          await transaction.saveObjects(
            Array.from({ length: 1598 }, () => ({
              ...object,
              ...transaction.createBaseRecord(),
            })),
          );
        }),
      objectId,
    );
    memoryServer.setSwitches({ delayMs: 1000 });
    await device.submitValidCode();
    await page.getByRole('progressbar', { name: /^Uploading/ }).waitFor();
    await captureScreen('progress', { isAnimated: true });
  },
);

defineScene(
  'expired session',
  async ({ app, device, memoryServer, page, captureScreen }) => {
    await device.signIn('mikaela.lindqvist-okafor@ceramics-studio.example.com');
    await app.evaluate(handle => handle.openUrl('asterism://sign-in?token=a'));
    await captureScreen('link-signed-in');
    await device.getButton('Back').tap();
    await app.openTab('Settings');
    await device.setOffline(true);
    await captureScreen('settings-offline');
    memoryServer.setSwitches({ refusalStatus: 401 });
    await device.setOffline(false);
    await page.getByText('You were signed out').waitFor();
    await captureScreen('sign-in-expired');
  },
);
