import type { Purchase } from '../models/purchases';

export interface Product {
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string;
}

export interface PurchaseResult {
  status: Purchase['status'] | 'cancelled';
  /** Null without a receipt. The App Store issues none for a pending purchase. */
  purchase: Purchase | null;
}

/** The one-time unlock in the device's app store. A method can reject with `StoreUnavailableError`. */
export interface Billing {
  getProduct(): Promise<Product>;
  /** Shows the store's payment sheet. A product that is already owned is `paid`. */
  purchase(): Promise<PurchaseResult>;
  /** Like `findPurchase`, but may first ask the user to sign in to the store. */
  restore(): Promise<Purchase | null>;
  /** Returns the store account's purchase, and shows nothing. A refunded one is `failed` on iOS and null on Android. */
  findPurchase(): Promise<Purchase | null>;
  /** Confirms delivery, and can be repeated. Google refunds an unacknowledged purchase after three days. */
  acknowledgePurchase(): Promise<void>;
  /** Calls `listener` when a purchase changes outside `purchase`. Returns the function that unsubscribes it. */
  subscribeToUpdates(listener: () => void): () => void;
}
