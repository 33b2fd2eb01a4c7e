import { mergeTests } from '@playwright/test';
import {
  pickDirectory,
  revokeDirectoryAccess,
  selectDirectoryMode,
} from '../support/directories';
import { test as serverTest } from '../support/serverFixtures';
import { defineScene as defineLocalScene } from './defineScene';

const defineScene = mergeTests(defineLocalScene, serverTest);

defineScene('own folder', async ({ app, device, page, captureScreen }) => {
  await device.signIn();
  await selectDirectoryMode(app, 'Nextcloud');
  await device.getButton(/Nextcloud Change/).waitFor();
  await captureScreen('synced');
  await page.getByRole('radio', { name: 'Cloud' }).tap();
  await captureScreen('switch-to-cloud');
  await device.confirmDialog('Cancel');
  await device.getButton(/Nextcloud Change/).tap();
  await pickDirectory(page, 'Shared with');
  await device.getButton(/family Change/).waitFor();
  await revokeDirectoryAccess(app);
  await device.getButton('Choose folder').waitFor();
  await captureScreen('access-lost');
  await app.openTab('Universes');
  await captureScreen('indicator');
});
