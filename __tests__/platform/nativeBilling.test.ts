import { Platform } from 'react-native';
import { StoreUnavailableError } from '../../src/models/purchases';
import { nativeBilling } from '../../src/platform/native/nativeBilling';
import nativeModule from '../../src/platform/native/specs/NativeBilling';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('../../src/platform/native/specs/NativeBilling', () => ({
  getDisplayPrice: jest.fn(),
  purchaseProduct: jest.fn(),
  syncPurchases: jest.fn(),
  findPurchase: jest.fn(),
  acknowledgePurchase: jest.fn(),
}));

const mockModule = jest.mocked(nativeModule);
const PAID_PURCHASE = { isPaid: true, receipt: 'proof' };

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

test.each([
  ['ios', 'apple'],
  ['android', 'google'],
] as const)('attributes a purchase on %s to %s', async (system, store) => {
  jest.replaceProperty(Platform, 'OS', system);
  mockModule.purchaseProduct.mockResolvedValue(PAID_PURCHASE);

  expect(await nativeBilling.purchase()).toEqual({
    status: 'paid',
    purchase: { store, receipt: 'proof', status: 'paid' },
  });
});

test.each([
  [undefined, null],
  ['proof', { store: 'google', receipt: 'proof', status: 'pending' }],
])(
  'reports a pending purchase with the receipt %j',
  async (receipt, purchase) => {
    mockModule.purchaseProduct.mockResolvedValue({ isPaid: false, receipt });

    expect(await nativeBilling.purchase()).toEqual({
      status: 'pending',
      purchase,
    });
  },
);

test.each([
  ['CANCELLED', 'cancelled'],
  ['FAILED', 'failed'],
  [undefined, 'failed'],
])('maps the error code %s to %s', async (code, status) => {
  mockModule.purchaseProduct.mockRejectedValue({ code });

  expect(await nativeBilling.purchase()).toEqual({ status, purchase: null });
});

test('returns the existing purchase of a product that is already owned', async () => {
  mockModule.purchaseProduct.mockRejectedValue({ code: 'ALREADY_OWNED' });
  mockModule.findPurchase.mockResolvedValue(PAID_PURCHASE);

  expect(await nativeBilling.purchase()).toMatchObject({
    status: 'paid',
    purchase: { receipt: 'proof' },
  });
});

test.each([
  ['getProduct', 'getDisplayPrice'],
  ['purchase', 'purchaseProduct'],
  ['restore', 'syncPurchases'],
  ['findPurchase', 'findPurchase'],
  ['acknowledgePurchase', 'acknowledgePurchase'],
] as const)(
  '%s rejects when the store is unavailable',
  async (method, nativeMethod) => {
    mockModule[nativeMethod].mockRejectedValue({ code: 'UNAVAILABLE' });

    await expect(nativeBilling[method]()).rejects.toThrow(
      StoreUnavailableError,
    );
  },
);

test('restores from the cache after a dismissed password prompt', async () => {
  mockModule.syncPurchases.mockRejectedValue({ code: 'CANCELLED' });
  mockModule.findPurchase.mockResolvedValue(PAID_PURCHASE);

  expect(await nativeBilling.restore()).toMatchObject({ status: 'paid' });
});

test('reports a revoked purchase as failed', async () => {
  mockModule.findPurchase.mockResolvedValue({
    isPaid: false,
    isRevoked: true,
    receipt: 'proof',
  });

  expect(await nativeBilling.findPurchase()).toMatchObject({
    status: 'failed',
  });
});

test('finds nothing in a store account without the product', async () => {
  mockModule.findPurchase.mockResolvedValue(null);

  expect(await nativeBilling.findPurchase()).toBeNull();
});
