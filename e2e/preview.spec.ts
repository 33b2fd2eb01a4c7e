import { expect, test } from './support/fixtures';

test('starts on the Universes tab', async ({ app }) => {
  const selectedTab = app.page.getByRole('tab', { selected: true });

  await expect(selectedTab).toContainText('Universes');
});

test('keeps a write that is followed at once by a reload', async ({ app }) => {
  await app.setEntitlement('full');

  await app.reload();

  expect(await app.evaluate(handle => handle.getEntitlement())).toBe('full');
});

test('keeps a file across a reload', async ({ app }) => {
  await app.evaluate(({ platform }) =>
    platform.fileStorage.writeFile('documents/data', Uint8Array.of(0, 255)),
  );

  await app.reload();

  const bytes = await app.evaluate(({ platform }) =>
    platform.fileStorage.readFile('documents/data'),
  );
  expect([...bytes]).toEqual([0, 255]);
});

test('starts in a second browser tab only after the first one closes', async ({
  app,
  context,
}) => {
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('open in another tab')).toBeVisible();

  await app.page.close();

  await expect(
    secondPage.getByRole('tab', { name: 'Universes' }),
  ).toBeVisible();
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 920 }, isMobile: false });

  test.beforeEach(async ({ page }) => {
    await page.goto('/');
  });

  test('shows the app at phone size', async ({ page }) => {
    const appBody = page.frameLocator('iframe').locator('body');

    await expect(appBody.getByText('Sign in to sync')).toBeVisible();
    expect(await appBody.boundingBox()).toMatchObject({
      width: 390,
      height: 844,
    });
  });

  test('"Erase data" resets the entitlement', async ({ page }) => {
    const entitlementSwitch = page.getByRole('switch', {
      name: 'Full version',
    });
    await entitlementSwitch.click();
    await expect(entitlementSwitch).toBeChecked();

    await page.getByRole('button', { name: 'Erase data' }).click();

    await expect(entitlementSwitch).not.toBeChecked();
    expect(
      await page.evaluate(() =>
        window.frames[0].previewHandle?.getEntitlement(),
      ),
    ).toBe('free');
  });
});
