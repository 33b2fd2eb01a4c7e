import { Platform as OperatingSystem } from 'react-native';
import { z } from 'zod';
import { StoreUnavailableError, type Purchase } from '../../models/purchases';
import type { Billing, PurchaseResult } from '../Billing';
import nativeModule, { type NativePurchase } from './specs/NativeBilling';

/** The same in both stores, and in the server's `verification.py`. */
const PRODUCT_ID = 'app.asterism.full';

const rejectionSchema = z.object({ code: z.string() });

function getErrorCode(error: unknown): string {
  return rejectionSchema.safeParse(error).data?.code ?? 'FAILED';
}

function throwUnavailableError(error: unknown): never {
  throw new StoreUnavailableError(getErrorCode(error));
}

function getStatus({ isPaid, isRevoked }: NativePurchase): Purchase['status'] {
  if (isRevoked) {
    return 'failed';
  }
  return isPaid ? 'paid' : 'pending';
}

function convertPurchase(purchase: NativePurchase | null): Purchase | null {
  if (!purchase?.receipt) {
    return null;
  }
  return {
    store: OperatingSystem.OS === 'ios' ? 'apple' : 'google',
    receipt: purchase.receipt,
    status: getStatus(purchase),
  };
}

function findPurchase(): Promise<Purchase | null> {
  return nativeModule
    .findPurchase(PRODUCT_ID)
    .then(convertPurchase, throwUnavailableError);
}

async function convertPurchaseError(error: unknown): Promise<PurchaseResult> {
  switch (getErrorCode(error)) {
    case 'CANCELLED':
      return { status: 'cancelled', purchase: null };
    case 'ALREADY_OWNED': {
      const purchase = await findPurchase();
      return { status: purchase?.status ?? 'failed', purchase };
    }
    case 'UNAVAILABLE':
      return throwUnavailableError(error);
    default:
      return { status: 'failed', purchase: null };
  }
}

export const nativeBilling: Billing = {
  getProduct: () =>
    nativeModule
      .getDisplayPrice(PRODUCT_ID)
      .then(displayPrice => ({ displayPrice }), throwUnavailableError),

  async purchase() {
    try {
      const purchase = await nativeModule.purchaseProduct(PRODUCT_ID);
      return {
        status: getStatus(purchase),
        purchase: convertPurchase(purchase),
      };
    } catch (error) {
      return convertPurchaseError(error);
    }
  },

  async restore() {
    try {
      await nativeModule.syncPurchases();
    } catch (error) {
      // After a dismissed password prompt, the store's cache can still hold the purchase.
      if (getErrorCode(error) !== 'CANCELLED') {
        throwUnavailableError(error);
      }
    }
    return findPurchase();
  },

  findPurchase,

  acknowledgePurchase: () =>
    nativeModule.acknowledgePurchase(PRODUCT_ID).catch(throwUnavailableError),

  subscribeToUpdates(listener) {
    const subscription = nativeModule.onPurchaseUpdate(listener);
    return () => subscription.remove();
  },
};
