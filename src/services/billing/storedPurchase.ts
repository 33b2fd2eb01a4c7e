import {
  isUnlockedByAccountPreference,
  type StoredAccount,
} from '../../models/account';
import { entitlementPreference } from '../../models/preferences';
import {
  purchasePreference,
  type Purchase,
  type StoredPurchase,
  type Submission,
} from '../../models/purchases';
import { PreferenceRepository } from '../../repositories/PreferenceRepository';
import type { WriteTransaction } from '../objects/WriteTransaction';

export type SubmissionStatus = Submission['result'] | 'signedOut' | 'unsent';

export function getSubmissionStatus(
  { submission }: StoredPurchase,
  account: StoredAccount,
): SubmissionStatus {
  if (account.status !== 'signedIn') {
    return 'signedOut';
  }
  return submission && submission.userId === account.owner?.id
    ? submission.result
    : 'unsent';
}

export function isSamePurchase(
  purchase: Purchase,
  other: Purchase | null,
): boolean {
  return (
    purchase.receipt === other?.receipt && purchase.status === other.status
  );
}

/** Stores what the store reported. A paid purchase unlocks the device. */
export async function applyStorePurchase(
  transaction: WriteTransaction,
  reported: Purchase | null,
): Promise<void> {
  const stored = await new PreferenceRepository(transaction.sql).getValue(
    purchasePreference,
  );
  // A store also reports nothing while the user is signed out of it.
  if (stored?.status === 'paid' && reported?.status !== 'paid') {
    return;
  }
  // A store stops listing a pending purchase that was declined or has expired.
  const purchase: Purchase | null =
    reported ?? (stored && { ...stored, status: 'failed' });
  if (purchase === null || isSamePurchase(purchase, stored)) {
    return;
  }
  await transaction.savePreference(purchasePreference, {
    ...purchase,
    submission: null,
  });
  if (purchase.status === 'paid') {
    await transaction.savePreference(entitlementPreference, 'full');
    await transaction.savePreference(isUnlockedByAccountPreference, false);
  }
}
