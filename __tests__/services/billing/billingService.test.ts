import { MemoryServer } from '../../../dev/memoryServer/MemoryServer';
import type {
  BillingResult,
  FakeBilling,
} from '../../../dev/shared/FakeBilling';
import { entitlementPreference } from '../../../src/models/preferences';
import { purchasePreference } from '../../../src/models/purchases';
import { createTestDevice, EMAIL } from '../../support/createSyncContext';

const RETRY_WINDOW_MS = 60_000;

beforeEach(() =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }),
);
afterEach(() => jest.useRealTimers());

const runBackgroundTasks = () => jest.advanceTimersByTimeAsync(RETRY_WINDOW_MS);

async function createBuyer(result: BillingResult = 'paid') {
  const server = new MemoryServer();
  const device = await createTestDevice(server);
  const billing = device.platform.billing as FakeBilling;
  billing.setResult(result);
  device.billingService.startMonitoring();
  return {
    ...device,
    server,
    billing,
    user: server.getOrCreateAccount(EMAIL).user,
    getEntitlement: () =>
      device.preferenceService.getPreference(entitlementPreference),
    getPurchase: () =>
      device.preferenceService.getPreference(purchasePreference),
    async completePurchase() {
      await device.billingService.purchaseProduct();
      await runBackgroundTasks();
    },
  };
}

describe('the device', () => {
  test.each([
    ['paid', 'full'],
    ['pending', 'free'],
    ['failed', 'free'],
    ['cancelled', 'free'],
  ] as const)(
    'after a %s purchase has the %s entitlement',
    async (result, expected) => {
      const buyer = await createBuyer(result);

      expect(await buyer.billingService.purchaseProduct()).toBe(result);
      expect(await buyer.getEntitlement()).toBe(expected);
    },
  );

  test('unlocks from a purchase that the store account already owns', async () => {
    const buyer = await createBuyer();
    await buyer.billing.purchase();

    await buyer.billingService.refreshPurchase();

    expect(await buyer.getEntitlement()).toBe('full');
  });

  test('unlocks when a pending purchase is paid', async () => {
    const buyer = await createBuyer('pending');
    await buyer.completePurchase();

    buyer.billing.approveOrder();
    await runBackgroundTasks();

    expect(await buyer.getEntitlement()).toBe('full');
  });

  test('acknowledges a signed-out purchase without a server call', async () => {
    const buyer = await createBuyer();

    await buyer.completePurchase();

    expect(buyer.billing.state.getValue().order?.isAcknowledged).toBe(true);
    expect(buyer.httpAdapter).not.toHaveBeenCalled();
  });

  test('acknowledges after a store outage', async () => {
    const buyer = await createBuyer();
    await buyer.billing.purchase();
    buyer.billing.setResult('unavailable');
    await buyer.billingService.refreshPurchase();

    buyer.billing.setResult('paid');
    await runBackgroundTasks();

    expect(buyer.billing.state.getValue().order?.isAcknowledged).toBe(true);
  });

  test('retains a paid purchase that the store stops listing', async () => {
    const buyer = await createBuyer();
    await buyer.completePurchase();

    buyer.billing.deleteOrder();
    await runBackgroundTasks();

    expect(await buyer.getPurchase()).toMatchObject({ status: 'paid' });
  });

  test('stays unlocked when the server refuses the receipt and reports free', async () => {
    const buyer = await createBuyer();
    buyer.billing.state.setValue({
      result: 'paid',
      order: { id: 'not valid', status: 'paid', isAcknowledged: false },
    });
    await buyer.signIn();
    await buyer.completePurchase();

    await buyer.syncNow();

    expect((await buyer.getPurchase())?.submission?.result).toBe('invalid');
    expect(await buyer.getEntitlement()).toBe('full');
  });
});

describe('the account', () => {
  test('records a signed-out purchase at the next sign-in', async () => {
    const buyer = await createBuyer();
    await buyer.completePurchase();

    await buyer.signIn();
    await runBackgroundTasks();

    expect(buyer.user.entitlement).toBe('full');
  });

  test('records a purchase after a server outage', async () => {
    const buyer = await createBuyer();
    await buyer.signIn();
    buyer.server.setSwitches({ refusalStatus: 503 });
    await buyer.completePurchase();

    buyer.server.setSwitches({ refusalStatus: null });
    await jest.runOnlyPendingTimersAsync();

    expect(buyer.user.entitlement).toBe('full');
  });

  test('records a pending purchase again once it is paid', async () => {
    const buyer = await createBuyer('pending');
    await buyer.signIn();
    await buyer.completePurchase();

    buyer.billing.approveOrder();
    await runBackgroundTasks();

    expect(buyer.user.entitlement).toBe('full');
  });

  test('does not receive a recorded receipt again', async () => {
    const buyer = await createBuyer();
    await buyer.signIn();
    await buyer.completePurchase();
    buyer.httpAdapter.mockClear();

    await buyer.billingService.refreshPurchase();

    expect(buyer.httpAdapter).not.toHaveBeenCalled();
  });

  async function switchAccountAfterPurchase() {
    const buyer = await createBuyer();
    await buyer.signIn();
    await buyer.completePurchase();
    await buyer.signIn('other@example.com');
    await buyer.accountService.confirmAccountSwitch();
    await runBackgroundTasks();
    return buyer;
  }

  test('refuses the receipt of the previous account on the device', async () => {
    const buyer = await switchAccountAfterPurchase();

    expect((await buyer.getPurchase())?.submission?.result).toBe(
      'usedByOtherAccount',
    );
  });

  test('keeps the device unlocked after an account switch', async () => {
    const buyer = await switchAccountAfterPurchase();

    expect(await buyer.getEntitlement()).toBe('full');
  });
});

describe('a refund', () => {
  async function createSignedInOwner() {
    const buyer = await createBuyer();
    await buyer.signIn();
    await buyer.completePurchase();
    return buyer;
  }

  /** Another device of the account submits `order`. */
  async function submitOrder(server, order) {
    const device = await createTestDevice(server);
    device.platform.billing.state.setValue({ result: 'paid', order });
    await device.signIn();
    await device.billingService.refreshPurchase();
  }

  test('locks a signed-out device', async () => {
    const buyer = await createBuyer();
    await buyer.completePurchase();

    buyer.billing.refundOrder();
    await runBackgroundTasks();

    expect(await buyer.getEntitlement()).toBe('free');
  });

  test('locks the account and its device', async () => {
    const buyer = await createSignedInOwner();

    buyer.billing.refundOrder();
    await runBackgroundTasks();

    expect(buyer.user.entitlement).toBe('free');
    expect(await buyer.getEntitlement()).toBe('free');
  });

  test.each([
    ['failed', 'free'],
    ['paid', 'full'],
  ])(
    'is decided by the server for an unlisted purchase: %s gives %s',
    async (status, expected) => {
      const buyer = await createSignedInOwner();
      const { order } = buyer.billing.state.getValue();
      await submitOrder(buyer.server, { ...order, status });

      buyer.billing.deleteOrder();
      await runBackgroundTasks();

      expect(await buyer.getEntitlement()).toBe(expected);
    },
  );

  test('is not assumed while the server is unavailable', async () => {
    const buyer = await createSignedInOwner();
    buyer.server.setSwitches({ refusalStatus: 503 });

    buyer.billing.deleteOrder();
    await runBackgroundTasks();

    expect(await buyer.getEntitlement()).toBe('full');
  });

  test('leaves the unlock of another purchase in the account', async () => {
    const buyer = await createSignedInOwner();
    await submitOrder(buyer.server, { id: 'second', status: 'paid' });

    buyer.billing.refundOrder();
    await runBackgroundTasks();

    expect(await buyer.getEntitlement()).toBe('full');
  });

  test('leaves nothing to restore', async () => {
    const buyer = await createSignedInOwner();

    buyer.billing.refundOrder();

    expect(await buyer.billingService.restorePurchase()).toBe('notFound');
    await runBackgroundTasks();
  });

  test('allows a new purchase', async () => {
    const buyer = await createSignedInOwner();
    buyer.billing.refundOrder();
    await runBackgroundTasks();

    await buyer.completePurchase();

    expect(await buyer.getEntitlement()).toBe('full');
  });
});
