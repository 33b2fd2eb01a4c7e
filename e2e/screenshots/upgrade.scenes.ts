import { defineScene } from './defineScene';

defineScene('purchase', async ({ app, page, captureScreen }) => {
  await app.loadSampleData();
  await app.openTab('Settings');
  await page.getByRole('button', { name: 'Free plan' }).tap();
  await page.getByText('€24.99').waitFor();
  await captureScreen('offer');
  await page.getByRole('button', { name: 'Restore purchase' }).tap();
  await captureScreen('not-found');
  for (const result of ['cancelled', 'failed', 'pending'] as const) {
    await app.evaluate(
      ({ billing }, value) => billing.setResult(value),
      result,
    );
    await page.getByRole('button', { name: 'Unlock Asterism' }).tap();
    await captureScreen(result);
  }
  await app.evaluate(({ billing }) => billing.approveOrder());
  await page.getByText('Asterism is unlocked').waitFor();
  await captureScreen('paid');
  await page.getByRole('button', { name: 'Full version' }).tap();
  await captureScreen('full-version');
});

defineScene('store unavailable', async ({ app, page, captureScreen }) => {
  await app.evaluate(({ billing }) => billing.setResult('unavailable'));
  await app.openTab('Settings');
  await page.getByRole('button', { name: 'Free plan' }).tap();
  await captureScreen('unavailable');
});
