import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type NativePurchase = {
  isPaid: boolean;
  /** Refunded, or no longer shared by the family. Only iOS reports it. */
  isRevoked?: boolean;
  /** Absent for a pending purchase on iOS. */
  receipt?: string;
};

/** A rejection has the code `CANCELLED`, `ALREADY_OWNED`, `UNAVAILABLE` or `FAILED`. */
export interface Spec extends TurboModule {
  getDisplayPrice(productId: string): Promise<string>;
  purchaseProduct(productId: string): Promise<NativePurchase>;
  /** Refreshes the store's cache. On iOS it asks for the user's password. */
  syncPurchases(): Promise<void>;
  findPurchase(productId: string): Promise<NativePurchase | null>;
  acknowledgePurchase(productId: string): Promise<void>;
  readonly onPurchaseUpdate: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Billing');
