import { EMAIL, setServerUrl } from './support/DeviceDriver';
import { expect, test } from './support/serverFixtures';

test.use({ viewport: { width: 1280, height: 920 }, isMobile: false });

test.beforeEach(async ({ page, memoryServer }) => {
  await setServerUrl(page, memoryServer.url);
  await page.goto('/');
});

// An open page would log failed requests when the server stops.
test.afterEach(({ page }) => page.close());

test('the panel opens the e-mailed link in the running app', async ({
  page,
}) => {
  const frame = page.frameLocator('iframe');
  await frame.getByRole('textbox', { name: 'E-mail' }).fill(EMAIL);
  await frame.getByRole('button', { name: 'Send code' }).click();

  await page.getByRole('button', { name: 'Open link' }).click();

  await expect(frame.getByText('Synced', { exact: true })).toBeVisible();
});

test('the panel sets the in-memory server’s switches', async ({
  page,
  memoryServer,
}) => {
  await page.getByRole('combobox', { name: 'Refusal' }).selectOption('413');

  await expect.poll(() => memoryServer.getSwitches().refusalStatus).toBe(413);
});
