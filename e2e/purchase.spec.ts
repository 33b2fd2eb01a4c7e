import { seedUniverse } from './support/seedUniverse';
import { expect, test } from './support/serverFixtures';

test('opens the editor of the 51st object after paying', async ({
  app,
  page,
}) => {
  await seedUniverse(app, 'Studio', 50);
  await page.getByRole('button', { name: 'Studio' }).tap();
  await page.getByRole('button', { name: 'New object' }).tap();
  await page.getByRole('button', { name: 'Task', exact: true }).tap();

  await page.getByRole('button', { name: 'Unlock Asterism' }).tap();

  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
});

test('completes the duplication of a universe after paying', async ({
  app,
  page,
  touch,
}) => {
  for (const name of ['Studio', 'Garden', 'Kitchen']) {
    await seedUniverse(app, name, 1);
  }
  await touch.longPress(page.getByRole('button', { name: 'Studio' }));
  await page.getByRole('button', { name: 'Duplicate' }).tap();

  await page.getByRole('button', { name: 'Unlock Asterism' }).tap();

  await expect(page.getByRole('button', { name: 'Studio' })).toHaveCount(2);
});

test('unlocks at launch when the store account owns the product', async ({
  app,
}) => {
  await app.evaluate(({ billing }) => billing.purchase());

  await app.reload();

  await expect
    .poll(() => app.evaluate(handle => handle.getEntitlement()))
    .toBe('full');
});

test('explains a purchase that another account has used', async ({
  device,
  memoryServer,
}) => {
  const { purchase } = await device.app.evaluate(({ billing }) =>
    billing.purchase(),
  );
  const { user } = memoryServer.getOrCreateAccount('other@example.com');
  memoryServer.purchaseStore.recordPurchase(user, purchase!);
  await device.app.evaluate(({ services }) =>
    services.billingService.refreshPurchase(),
  );

  await device.submitValidCode();

  await expect(
    device.page.getByText('Your purchase is linked to another account'),
  ).toBeVisible();
});

test('announces a refund and returns to the free plan', async ({
  app,
  page,
}) => {
  await app.evaluate(({ services }) =>
    services.billingService.purchaseProduct(),
  );
  await app.openTab('Settings');
  await page.getByText('Full version').waitFor();

  await app.evaluate(({ billing }) => billing.refundOrder());

  await expect(page.getByText(/^Your purchase was refunded/)).toBeVisible();
  await expect(page.getByRole('button', { name: /Free plan/ })).toBeVisible();
});
