import type { AppDriver } from '../support/AppDriver';
import { tapButtons } from '../support/buttons';
import { defineScene } from './defineScene';

/** Makes each later database read wait indefinitely. */
function suspendReads(app: AppDriver) {
  return app.evaluate(({ services }) => {
    services.dataStore.runRead = () => new Promise(() => {});
  });
}

function waitForSkeleton({ page }: AppDriver) {
  return page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
}

defineScene('slow reads', async ({ app, page, captureScreen }) => {
  async function captureSkeleton(name: string) {
    await waitForSkeleton(app);
    await captureScreen(name);
  }

  await app.loadSampleData();
  await tapButtons(page, 'Studio');
  await page.getByRole('heading', { name: 'Pinned' }).waitFor();
  await suspendReads(app);

  await tapButtons(page, 'Client work');
  await captureSkeleton('object');
  await tapButtons(page, /^Back$/, /^\d+ tasks/);
  await captureSkeleton('list');
  await tapButtons(page, /^Back$/, /^Back$/, 'Japan trip');
  await captureSkeleton('home');
  await tapButtons(page, /^Back$/, 'From template');
  await captureSkeleton('templates');
  await app.openTab('Search');
  await page.getByRole('searchbox').fill('kiln');
  await captureSkeleton('search');
  await app.openTab('Automations');
  await captureSkeleton('automations');
});

defineScene('first read', async ({ app, page, captureScreen }) => {
  await page.addInitScript(() =>
    window.addEventListener('previewready', () => {
      const { universeService } = window.previewHandle!.services;
      universeService.listUniverses = () => new Promise(() => {});
    }),
  );
  await app.reload();
  await waitForSkeleton(app);
  await captureScreen('universes');
});
