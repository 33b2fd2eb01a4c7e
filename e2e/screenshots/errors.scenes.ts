import type { Route } from '@playwright/test';
import type { AppDriver } from '../support/AppDriver';
import { tapButtons } from '../support/buttons';
import { runQuery } from '../support/runQuery';
import { seedUniverse } from '../support/seedUniverse';
import { defineScene } from './defineScene';

const SQLITE_MODULE_URL = '**/sql-wasm*.wasm';

function rejectDatabaseCalls(app: AppDriver, method: 'runRead' | 'runWrite') {
  return app.evaluate(({ services }, methodName) => {
    services.dataStore[methodName] = () =>
      Promise.reject(new Error('disk I/O error'));
  }, method);
}

// The app logs the failure that each scene causes.
defineScene.afterEach(({ browserErrors }) => {
  browserErrors.splice(0);
});

defineScene('failed save', async ({ app, page, captureScreen }) => {
  await app.loadSampleData();
  await tapButtons(page, 'Studio', 'Client: 4', 'Kiln Ceramics');
  await rejectDatabaseCalls(app, 'runWrite');
  await page.getByRole('textbox', { name: 'Title' }).fill('Kiln & Co');
  await page.getByText('Your changes aren’t saved').waitFor();
  await captureScreen('save');
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await page.getByRole('button', { name: 'Discard' }).waitFor();
  await captureScreen('leave-unsaved');
});

defineScene('failed reads', async ({ app, page, captureScreen }) => {
  const retryButton = page.getByRole('button', { name: 'Retry' }).first();
  await app.loadSampleData();
  await page.getByRole('button', { name: /^Studio/ }).tap();
  await page.getByRole('heading', { name: 'Pinned' }).waitFor();
  await rejectDatabaseCalls(app, 'runRead');

  await page.getByRole('button', { name: /\d+ tasks/ }).tap();
  await retryButton.waitFor();
  await captureScreen('list');
  await app.openTab('Search');
  await page.getByRole('searchbox').fill('kiln');
  await retryButton.waitFor();
  await captureScreen('search');
  await runQuery(app, 'SELECT task');
  await retryButton.waitFor();
  await captureScreen('query');
});

defineScene('failed export', async ({ app, page, captureScreen }) => {
  await seedUniverse(app, 'Archive', 2);
  await app.evaluate(({ services }) => {
    services.exportService.shareExport = () =>
      Promise.reject(new Error('No space left on device'));
  });
  await app.openTab('Settings');
  await tapButtons(page, 'Export', 'Archive', 'Share');
  await page.getByRole('alert').waitFor();
  await captureScreen('export');
});

defineScene('render error', async ({ app, page, captureScreen }) => {
  await app.evaluate(({ services }) => {
    services.trashService.listPage = async () => ({
      items: [null],
      nextCursor: null,
    });
  });
  await app.openTab('Settings');
  await page.getByRole('button', { name: 'Trash' }).tap();
  await page.getByText('This screen stopped working').waitFor();
  await captureScreen('render');
});

defineScene('start-up failure', async ({ page, captureScreen }) => {
  const sqliteRoute = new Promise<Route>(resolve =>
    page.route(SQLITE_MODULE_URL, resolve),
  );
  await page.reload();
  await page.getByRole('progressbar', { name: 'Opening Asterism' }).waitFor();
  await captureScreen('start-up');

  await page.route(SQLITE_MODULE_URL, route => route.abort());
  await (await sqliteRoute).abort();
  await page.getByText('Your data couldn’t be opened').waitFor();
  await captureScreen('recovery');

  await tapButtons(page, 'Save a copy');
  await page.getByText('No universe could be read').waitFor();
  await captureScreen('recovery-copy-unreadable');
});

defineScene('recovery copy', async ({ app, page, captureScreen }) => {
  await seedUniverse(app, 'Studio', 3);
  await app.evaluate(({ services }) =>
    services.dataStore.runWrite(({ sql }) =>
      sql.executeStatement('PRAGMA user_version = 1000'),
    ),
  );
  await page.reload();
  await tapButtons(page, 'Save a copy');
  await page.getByText('The copy has a backup of 1 universe').waitFor();
  await captureScreen('recovery-copy');
});
