import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Route } from '@playwright/test';
import { expect, test } from '../support/serverFixtures';
import { ACCOUNT_STATES } from './accountStates';
import { listViolations } from './listViolations';
import { listScannedNames, scanStates } from './scanStates';
import { SETTINGS_STATES } from './settingsStates';
import { STARTUP_STATES } from './startupStates';
import { AUTOMATION_STATES, SEARCH_STATES } from './toolStates';
import { UNIVERSE_STATES } from './universeStates';

const SCREENS_DIRECTORY = path.join(__dirname, '../../src/screens');

test.use({ reducedMotion: 'reduce' });
test.slow();

test('every screen has a scan', () => {
  const screenNames = readdirSync(SCREENS_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(file => file.endsWith('Screen.tsx'))
    .map(file => path.basename(file, 'Screen.tsx'));

  const scannedNames = listScannedNames(
    UNIVERSE_STATES,
    SEARCH_STATES,
    AUTOMATION_STATES,
    SETTINGS_STATES,
    ACCOUNT_STATES,
    STARTUP_STATES,
  );

  expect(scannedNames).toEqual(screenNames.sort());
});

test('a scan reports text that lacks contrast', async ({ app: { page } }) => {
  await page
    .getByRole('heading', { name: 'Start your first universe' })
    .evaluate(heading => {
      heading.style.color = '#ddd';
    });

  await expect
    .poll(() => listViolations(page))
    .toMatchObject([{ id: 'color-contrast' }]);
});

test('the universe screens have no serious violation', async ({
  app,
  page,
}) => {
  await scanStates({ app, page }, UNIVERSE_STATES);
});

test('the search and automation screens have no serious violation', async ({
  app,
  page,
}) => {
  await scanStates({ app, page }, { ...SEARCH_STATES, ...AUTOMATION_STATES });
});

test('the settings screens have no serious violation', async ({
  app,
  page,
}) => {
  await scanStates({ app, page }, SETTINGS_STATES);
});

test('the account screens have no serious violation', async ({
  app,
  page,
  device,
  memoryServer,
  openDevice,
}) => {
  await scanStates(
    { app, page, device, memoryServer, openDevice },
    ACCOUNT_STATES,
  );
});

test('the start-up screens have no serious violation', async ({
  page,
  browserErrors,
}) => {
  const sqliteRoute = new Promise<Route>(resolve =>
    page.route('**/sql-wasm*.wasm', resolve),
  );

  await scanStates({ page, sqliteRoute }, STARTUP_STATES);

  // The app logs the failure that this test causes.
  browserErrors.splice(0);
});
