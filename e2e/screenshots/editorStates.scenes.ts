import type { AppDriver } from '../support/AppDriver';
import { tapButtons } from '../support/buttons';
import { START_TIME } from '../support/calendar';
import { waitForMap } from '../support/map';
import { defineScene } from './defineScene';

const CONTAINER_TITLES = {
  board: 'Client work',
  calendar: 'Studio calendar',
  grid: 'Trip at a glance',
  hierarchy: 'Kiln rebrand',
  layout: 'Kiln moodboard',
  list: 'Before we go',
  table: 'Invoices',
  timeline: 'Milestones',
};
const TITLE_SUFFIX = ', with every detail that came up along the way'.repeat(5);

/** Returns the sample's row in the search results. */
async function findSample(app: AppDriver, title: string) {
  await app.openTab('Search');
  await app.page.getByRole('searchbox').fill(title);
  const row = app.page
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .first();
  await row.waitFor();
  return row;
}

async function loadSamplesWithLongTitles(app: AppDriver) {
  const { objectIds } = await app.loadSampleData();
  await app.evaluate(
    ({ services }, { ids, suffix }) =>
      services.dataStore.runWrite(async transaction => {
        const objects = await Promise.all(
          ids.map(id => transaction.getLiveObject(id)),
        );
        await transaction.saveObjects(
          objects.map(object => ({
            ...object,
            title: (object.title + suffix).slice(0, 200),
          })),
        );
      }),
    { ids: Object.values(objectIds), suffix: TITLE_SUFFIX },
  );
}

/** Suspends the reads of a container's content. Returns the function that rejects them. */
async function suspendContentReads(app: AppDriver) {
  await app.evaluate(({ services }) => {
    const { calendarService, objectListService, tableService } = services;
    const result = new Promise<never>((_, reject) =>
      window.addEventListener('rejectreads', () =>
        reject(new Error('disk I/O error')),
      ),
    );
    calendarService.listEvents = () => result;
    objectListService.listItemsByIds = () => result;
    objectListService.listObjectsByIds = () => result;
    // A table's row cache reads through the service's store.
    const dataStore = Object.create(services.dataStore);
    dataStore.runRead = () => result;
    Object.assign(tableService, { dataStore });
  });
  return () =>
    app.page.evaluate(() => window.dispatchEvent(new Event('rejectreads')));
}

defineScene.beforeEach(({ page }) => page.clock.setSystemTime(START_TIME));

defineScene(
  'containers with long titles',
  async ({ app, page, captureScreen }) => {
    await loadSamplesWithLongTitles(app);
    for (const [typeId, title] of Object.entries(CONTAINER_TITLES)) {
      await (await findSample(app, title)).tap();
      await page.getByRole('textbox', { name: 'Title' }).waitFor();
      await captureScreen(`${typeId}-long`);
      await tapButtons(page, /^Back$/);
    }
  },
);

defineScene(
  'documents with long titles',
  async ({ app, page, captureScreen }) => {
    await loadSamplesWithLongTitles(app);
    await (await findSample(app, 'Send logo concepts')).tap();
    await page.getByRole('textbox', { name: 'Title' }).waitFor();
    await captureScreen('task-long');

    await tapButtons(page, /^Back$/);
    await (await findSample(app, 'Kiln kickoff notes')).tap();
    await page.frameLocator('iframe').getByRole('textbox').waitFor();
    await captureScreen('note-long');
    await page.getByRole('textbox', { name: 'Title' }).focus();
    await captureScreen('note-long-editing');

    await tapButtons(page, /^Back$/);
    await (await findSample(app, 'Spring route')).tap();
    await waitForMap(page);
    await tapButtons(page, '7 pins');
    await captureScreen('map-list-long');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Kyoto/ })
      .tap();
    await captureScreen('map-long');
  },
);

defineScene(
  'loading and failed reads',
  async ({ app, page, browserErrors, captureScreen }) => {
    await app.loadSampleData();
    const titles = { ...CONTAINER_TITLES, map: 'Spring route' };
    for (const [typeId, title] of Object.entries(titles)) {
      const row = await findSample(app, title);
      const rejectReads = await suspendContentReads(app);
      await row.tap();
      await page
        .getByRole('progressbar', { name: 'Loading' })
        .first()
        .waitFor();
      await captureScreen(`${typeId}-loading`);

      await rejectReads();
      await page.getByRole('button', { name: 'Retry' }).first().waitFor();
      await captureScreen(`${typeId}-error`);
      await tapButtons(page, /^Back$/);
    }
    // The app logs each failed read.
    browserErrors.splice(0);
  },
);
