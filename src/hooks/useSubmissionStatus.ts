import { accountPreference } from '../models/account';
import { purchasePreference } from '../models/purchases';
import {
  getSubmissionStatus,
  type SubmissionStatus,
} from '../services/billing/storedPurchase';
import { usePreference } from './usePreference';

/** Whether the account has recorded the purchase that was paid on this device. */
export function useSubmissionStatus():
  | SubmissionStatus
  | 'loading'
  | 'notPaid' {
  const purchase = usePreference(purchasePreference);
  const account = usePreference(accountPreference);

  if (purchase.isLoading || account.isLoading) {
    return 'loading';
  }
  return purchase.value?.status === 'paid'
    ? getSubmissionStatus(purchase.value, account.value)
    : 'notPaid';
}
