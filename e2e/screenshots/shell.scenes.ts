import { defineScene } from './defineScene';

defineScene('first launch', async ({ app, captureScreen }) => {
  await app.openTab('Universes');
  await captureScreen('first-launch');
});

defineScene('settings', async ({ app, captureScreen }) => {
  await app.openTab('Settings');
  await captureScreen('settings');
});

defineScene('appearance', async ({ app, page, captureScreen }) => {
  await app.openTab('Settings');
  await page.getByRole('button', { name: 'Appearance' }).tap();
  await captureScreen('appearance');
});
