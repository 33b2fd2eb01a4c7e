import { UserFacingError } from '../../models/errors';
import type { Purchase } from '../../models/purchases';
import type { Billing, Product, PurchaseResult } from '../../platform/Billing';
import type { NetworkStatus } from '../../platform/NetworkStatus';
import { BackgroundTask } from '../sync/BackgroundTask';
import {
  ReceiptSubmitter,
  type ReceiptSubmitterDependencies,
} from './ReceiptSubmitter';
import { applyStorePurchase } from './storedPurchase';

const MAX_RETRY_DELAY_MS = 30 * 60_000;

interface BillingServiceDependencies extends ReceiptSubmitterDependencies {
  billing: Billing;
  networkStatus: NetworkStatus;
}

function createRetryingTask(operation: () => Promise<boolean>): BackgroundTask {
  return new BackgroundTask(async () => {
    try {
      return await operation();
    } catch (error) {
      if (!(error instanceof UserFacingError)) {
        console.error(error);
      }
      return false;
    }
  }, MAX_RETRY_DELAY_MS);
}

/** The store unlocks the device, and the server unlocks the account. Neither waits for the other. */
export class BillingService {
  private readonly storeTask = createRetryingTask(() =>
    this.reconcileWithStore(),
  );
  private readonly submissionTask: BackgroundTask;
  /** False until the store has answered. */
  private isAbsentFromStore = false;

  constructor(private readonly dependencies: BillingServiceDependencies) {
    const submitter = new ReceiptSubmitter(dependencies);
    this.submissionTask = createRetryingTask(async () => {
      if (this.isAbsentFromStore) {
        await submitter.checkForRefund();
      }
      return submitter.submitReceipt();
    });
  }

  /** Follows the store, the session and the network, and retries failures. Returns the function that stops it. */
  startMonitoring(): () => void {
    const { accountService, billing, networkStatus } = this.dependencies;
    this.setAutomatic(true);
    const subscriptions = [
      billing.subscribeToUpdates(() => this.storeTask.requestRun()),
      accountService.subscribeToSession(() => this.submissionTask.requestRun()),
      networkStatus.subscribeToChanges(() => {
        if (networkStatus.isOnline()) {
          this.refreshPurchase();
        }
      }),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      this.setAutomatic(false);
    };
  }

  /** Applies the store's current purchase, then records it in the account. It never rejects. */
  async refreshPurchase(): Promise<void> {
    await this.storeTask.runNow();
    await this.submissionTask.runNow();
  }

  getProduct(): Promise<Product> {
    return this.dependencies.billing.getProduct();
  }

  /** With `paid`, the device is unlocked when this resolves. */
  async purchaseProduct(): Promise<PurchaseResult['status']> {
    const { status, purchase } = await this.dependencies.billing.purchase();
    if (purchase !== null) {
      await this.deliverPurchase(purchase);
    }
    return status;
  }

  async restorePurchase(): Promise<'paid' | 'pending' | 'notFound'> {
    const purchase = await this.dependencies.billing.restore();
    if (purchase === null) {
      return 'notFound';
    }
    await this.deliverPurchase(purchase);
    return purchase.status === 'failed' ? 'notFound' : purchase.status;
  }

  private setAutomatic(isAutomatic: boolean): void {
    this.storeTask.setAutomatic(isAutomatic);
    this.submissionTask.setAutomatic(isAutomatic);
  }

  private async savePurchase(purchase: Purchase | null): Promise<void> {
    this.isAbsentFromStore = purchase === null;
    await this.dependencies.dataStore.runWrite(transaction =>
      applyStorePurchase(transaction, purchase),
    );
    this.submissionTask.scheduleRun(0);
  }

  /** The acknowledgement follows in the background, so its failure cannot fail a paid purchase. */
  private async deliverPurchase(purchase: Purchase): Promise<void> {
    await this.savePurchase(purchase);
    this.storeTask.requestRun();
  }

  private async reconcileWithStore(): Promise<boolean> {
    const { billing } = this.dependencies;
    const purchase = await billing.findPurchase();
    await this.savePurchase(purchase);
    if (purchase?.status === 'paid') {
      await billing.acknowledgePurchase();
    }
    return true;
  }
}
