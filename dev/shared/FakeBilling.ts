import { v4 as createUuidV4 } from 'uuid';
import { ObservableValue } from '../../src/models/ObservableValue';
import {
  StoreUnavailableError,
  type Purchase,
} from '../../src/models/purchases';
import type {
  Billing,
  Product,
  PurchaseResult,
} from '../../src/platform/Billing';

export type BillingResult = PurchaseResult['status'] | 'unavailable';

export interface FakeStoreState {
  /** The result of the next purchase. With `unavailable`, every call rejects. */
  result: BillingResult;
  order: {
    id: string;
    status: Purchase['status'];
    isAcknowledged: boolean;
  } | null;
}

/** A store account. Only the development and in-memory servers accept its receipts. */
export class FakeBilling implements Billing {
  readonly state: ObservableValue<FakeStoreState>;
  private readonly updateCount = new ObservableValue(0);
  readonly subscribeToUpdates = this.updateCount.subscribeToValue;

  constructor(state: FakeStoreState = { result: 'paid', order: null }) {
    this.state = new ObservableValue(state);
  }

  setResult(result: BillingResult): void {
    this.updateState({ result });
  }

  /** Pays the pending order, as a parent's approval or a cash payment does. */
  approveOrder(): void {
    this.setOrderStatus('paid');
  }

  /** Reports the refund as the App Store does. Google Play's is like `deleteOrder`. */
  refundOrder(): void {
    this.setOrderStatus('failed');
  }

  deleteOrder(): void {
    this.updateState({ order: null });
    this.emitUpdate();
  }

  async getProduct(): Promise<Product> {
    this.assertAvailable();
    return { displayPrice: '€24.99' };
  }

  async purchase(): Promise<PurchaseResult> {
    const { result, order } = this.state.getValue();
    const canOrder = order === null || order.status === 'failed';
    if (canOrder && (result === 'paid' || result === 'pending')) {
      this.updateState({
        order: { id: createUuidV4(), status: result, isAcknowledged: false },
      });
    }
    const purchase = await this.findPurchase();
    const failureStatus = result === 'cancelled' ? 'cancelled' : 'failed';
    return purchase === null || purchase.status === 'failed'
      ? { status: failureStatus, purchase: null }
      : { status: purchase.status, purchase };
  }

  restore(): Promise<Purchase | null> {
    return this.findPurchase();
  }

  async findPurchase(): Promise<Purchase | null> {
    this.assertAvailable();
    const { order } = this.state.getValue();
    return (
      order && {
        store: 'google',
        receipt: `fake:${order.status}:${order.id}`,
        status: order.status,
      }
    );
  }

  async acknowledgePurchase(): Promise<void> {
    this.assertAvailable();
    const { order } = this.state.getValue();
    this.updateState({ order: order && { ...order, isAcknowledged: true } });
  }

  private assertAvailable(): void {
    if (this.state.getValue().result === 'unavailable') {
      throw new StoreUnavailableError('simulated');
    }
  }

  private setOrderStatus(status: Purchase['status']): void {
    const { order } = this.state.getValue();
    this.updateState({ order: order && { ...order, status } });
    this.emitUpdate();
  }

  private updateState(update: Partial<FakeStoreState>): void {
    this.state.setValue({ ...this.state.getValue(), ...update });
  }

  private emitUpdate(): void {
    this.updateCount.setValue(this.updateCount.getValue() + 1);
  }
}
