import { openRecentObject, seedObject } from './support/objectEditor';
import { expect, test } from './support/serverFixtures';

const SHOPPING = { typeId: 'text', title: 'Shopping' };

test.beforeEach(({ device }) => device.signIn());

for (const [refusalStatus, expectedMessage] of [
  [413, 'That’s too large to upload.'],
  [500, 'The server had a problem.'],
] as const) {
  test(`explains a ${refusalStatus} until a retry uploads the edits`, async ({
    app,
    device,
    memoryServer,
    page,
  }) => {
    memoryServer.setSwitches({ refusalStatus });
    await seedObject(app, SHOPPING);

    await device.getButton('Sync status: Sync failed').tap();
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
    expect(await device.countDirtyRecords()).toBe(2);
    memoryServer.setSwitches({ refusalStatus: null });

    await expect.poll(() => device.countDirtyRecords()).toBe(0);
    await expect(page.getByRole('alert')).toBeHidden();
  });
}

test('the indicator reveals the error when Settings was scrolled past it', async ({
  app,
  device,
  memoryServer,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 480 });
  memoryServer.setSwitches({ refusalStatus: 500 });
  await device.syncNow();
  await app.openTab('Settings');
  await device.getButton(/Delete account/).scrollIntoViewIfNeeded();
  await app.openTab('Universes');

  await device.getButton('Sync status: Sync failed').tap();

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('explains a timeout until a retry uploads the edits', async ({
  app,
  device,
  memoryServer,
  page,
}) => {
  await page.clock.install();
  await app.reload();
  await device.syncNow();
  memoryServer.setSwitches({ delayMs: 600_000 });
  await Promise.all([
    page.waitForRequest('**/sync'),
    seedObject(app, SHOPPING),
  ]);

  await page.clock.fastForward(20_000);
  await device.getButton('Sync status: Sync failed').tap();
  await expect(page.getByRole('alert')).toContainText('took too long');
  expect(await device.countDirtyRecords()).toBe(2);
  memoryServer.setSwitches({ delayMs: 0 });
  // A retry that began before the switch changed is delayed too.
  await page.clock.fastForward(20_000);

  await expect.poll(() => device.countDirtyRecords()).toBe(0);
});

test('counts the waiting edits until the server is reachable again', async ({
  app,
  device,
  memoryServer,
  page,
}) => {
  memoryServer.setSwitches({ isOffline: true });
  await seedObject(app, SHOPPING);

  await device.expectIndicator('2 waiting');
  await expect(page.getByRole('status')).toContainText('Offline.');
  memoryServer.setSwitches({ isOffline: false });

  await device.expectIndicator('Synced');
});

test('returns to the edited text after signing in again on a 401', async ({
  app,
  device,
  memoryServer,
  page,
}) => {
  await seedObject(app, SHOPPING);
  await device.syncNow();
  await openRecentObject(app, 'Shopping');
  // While offline, no background sync can meet the 401 before the edit.
  memoryServer.setSwitches({ isOffline: true });
  await device.getTextbox('Text').fill('lentils');

  memoryServer.setSwitches({ isOffline: false, refusalStatus: 401 });
  await expect(page.getByText('You were signed out')).toBeVisible();
  expect(await device.countDirtyRecords()).toBe(1);
  memoryServer.setSwitches({ refusalStatus: null });
  await device.submitValidCode();

  await expect(device.getTextbox('Text')).toHaveValue('lentils');
  await expect.poll(() => device.countDirtyRecords()).toBe(0);
});
