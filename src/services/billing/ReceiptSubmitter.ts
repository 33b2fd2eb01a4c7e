import type { ApiClient } from '../../api/ApiClient';
import { ApiError } from '../../api/ApiError';
import type { Session } from '../../api/HttpClient';
import { accountPreference } from '../../models/account';
import type { Entitlement } from '../../models/limits';
import {
  purchasePreference,
  type Purchase,
  type Submission,
} from '../../models/purchases';
import { PreferenceRepository } from '../../repositories/PreferenceRepository';
import type { AccountService } from '../account/AccountService';
import { applyAccountEntitlement } from '../account/entitlement';
import type { DataStore } from '../objects/DataStore';
import {
  applyStorePurchase,
  getSubmissionStatus,
  isSamePurchase,
  readPurchase,
} from './storedPurchase';

const RESULTS_BY_ERROR_CODE = new Map<string | null, Submission['result']>([
  ['receipt_used', 'usedByOtherAccount'],
  ['invalid_receipt', 'invalid'],
]);

export interface ReceiptSubmitterDependencies {
  accountService: AccountService;
  apiClient: ApiClient;
  dataStore: DataStore;
}

interface SubmissionResponse {
  result: Submission['result'];
  entitlement?: Entitlement;
  isRefunded?: boolean;
}

/** Records the device's purchase in the signed-in account. */
export class ReceiptSubmitter {
  constructor(private readonly dependencies: ReceiptSubmitterDependencies) {}

  /** Resolves to false when it needs a retry. A refused receipt is sent again by the next call. */
  async submitReceipt(): Promise<boolean> {
    const { accountService, dataStore } = this.dependencies;
    const session = accountService.getSession();
    if (session === null) {
      return true;
    }
    const { purchase, account } = await dataStore.runRead(async sql => {
      const preferences = new PreferenceRepository(sql);
      return {
        purchase: await preferences.getValue(purchasePreference),
        account: await preferences.getValue(accountPreference),
      };
    });
    const userId = account.owner?.id;
    if (
      !purchase ||
      !userId ||
      getSubmissionStatus(purchase, account) === 'recorded'
    ) {
      return true;
    }

    const response = await this.postReceipt(purchase, session);
    if (response === null) {
      return false;
    }
    return dataStore.runWrite(async transaction => {
      const current = await readPurchase(transaction.sql);
      // The account or the purchase can change during the request.
      if (
        accountService.getSession()?.token !== session.token ||
        !isSamePurchase(purchase, current)
      ) {
        return false;
      }
      await transaction.savePreference(purchasePreference, {
        ...purchase,
        submission: { userId, result: response.result },
      });
      if (response.entitlement) {
        await applyAccountEntitlement(transaction, response.entitlement);
      }
      return true;
    });
  }

  /**
   * For a paid purchase that the store no longer lists. Google Play omits both a refunded
   * purchase and that of a signed-out user, and only its server API tells them apart.
   */
  async checkForRefund(): Promise<void> {
    const { accountService, dataStore } = this.dependencies;
    const session = accountService.getSession();
    const purchase = await dataStore.runRead(readPurchase);
    if (session === null || purchase?.status !== 'paid') {
      return;
    }
    const response = await this.postReceipt(purchase, session);
    if (!response?.isRefunded) {
      return;
    }
    await dataStore.runWrite(async transaction => {
      // The user can buy again during the request.
      if (isSamePurchase(purchase, await readPurchase(transaction.sql))) {
        await applyStorePurchase(transaction, {
          ...purchase,
          status: 'failed',
        });
      }
    });
  }

  /** Returns null while the store's server API lags behind the device. */
  private async postReceipt(
    { store, receipt, status }: Purchase,
    session: Session,
  ): Promise<SubmissionResponse | null> {
    try {
      const response = await this.dependencies.apiClient.postJson(
        '/purchases',
        { store, receipt },
        { session },
      );
      if (status !== 'pending' && response.status === 'pending') {
        return null;
      }
      const isRefunded = status === 'paid' && response.status === 'failed';
      return {
        result: isRefunded ? 'invalid' : 'recorded',
        entitlement: response.entitlement,
        isRefunded,
      };
    } catch (error) {
      const result =
        error instanceof ApiError && RESULTS_BY_ERROR_CODE.get(error.code);
      if (!result) {
        throw error;
      }
      return { result };
    }
  }
}
