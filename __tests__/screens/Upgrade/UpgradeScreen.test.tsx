import { act, screen } from '@testing-library/react-native';
import {
  FakeBilling,
  type BillingResult,
} from '../../../dev/shared/FakeBilling';
import { pressEnabledButton } from '../../support/buttons';
import { createTestContext } from '../../support/createTestContext';
import { renderScreen } from '../../support/renderApp';

async function renderUpgrade(result: BillingResult) {
  const billing = new FakeBilling({ result, order: null });
  const context = await createTestContext({ platform: { billing } });
  const app = await renderScreen(context, 'Upgrade');
  return { ...app, billing, context };
}

test.each([
  [47, '47 of 50 objects'],
  [50, 'Limit reached · 50 of 50'],
])('shows a universe with %i objects as %j', async (objectCount, expected) => {
  const context = await createTestContext();
  await context.createObjects('note', objectCount);

  await renderScreen(context, 'Upgrade');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('shows the count of the violation', async () => {
  await renderScreen(await createTestContext(), 'Upgrade', {
    violation: { resource: 'objects', requiredCount: 1200, limit: 50 },
  });

  expect(
    await screen.findByText('That would make 1,200 objects in one universe'),
  ).toBeOnTheScreen();
});

test('confirms the full version', async () => {
  await renderScreen(
    await createTestContext({ entitlement: 'full' }),
    'Upgrade',
  );

  expect(
    await screen.findByText('You have the full version.'),
  ).toBeOnTheScreen();
});

test('returns to the previous screen when closed', async () => {
  const { user, openScreen, getCurrentRoute } = await renderScreen(
    await createTestContext(),
    'Settings',
  );
  await openScreen('Upgrade');

  await user.press(await screen.findByRole('button', { name: 'Close' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Settings' });
});

test.each([
  ['pending', 'Payment pending'],
  ['failed', 'The payment didn’t go through'],
  ['cancelled', 'Purchase cancelled'],
] as const)('explains a %s purchase', async (result, expected) => {
  await renderUpgrade(result);

  await pressEnabledButton('Unlock Asterism');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('reports a pending purchase that the store declines', async () => {
  const { billing, context } = await renderUpgrade('pending');
  await pressEnabledButton('Unlock Asterism');
  await screen.findByRole('button', {
    name: 'Unlock Asterism',
    disabled: true,
    busy: false,
  });
  billing.deleteOrder();

  await act(() => context.billingService.refreshPurchase());

  expect(
    await screen.findByText('The payment didn’t go through'),
  ).toBeOnTheScreen();
});

test('loads the price again after the store was unavailable', async () => {
  const { billing } = await renderUpgrade('unavailable');
  await screen.findByText('The store isn’t available');
  billing.setResult('paid');

  await pressEnabledButton('Retry');

  expect(await screen.findByText('€24.99')).toBeOnTheScreen();
});

test('explains a restore that finds no purchase', async () => {
  await renderUpgrade('paid');

  await pressEnabledButton('Restore purchase');

  expect(await screen.findByText('No purchase found')).toBeOnTheScreen();
});

test('closes after restoring a purchase', async () => {
  const { billing, getCurrentRoute } = await renderUpgrade('paid');
  await billing.purchase();

  await pressEnabledButton('Restore purchase');

  await screen.findByText('Asterism is unlocked. Thank you!');
  expect(getCurrentRoute()).toMatchObject({ name: 'Universes' });
});
