import type { SqlExecutor } from '../../database/SqlExecutor';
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
import { revokeDeviceUnlock } from '../account/entitlement';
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

export function readPurchase(sql: SqlExecutor): Promise<StoredPurchase | null> {
  return new PreferenceRepository(sql).getValue(purchasePreference);
}

/** Stores what the store reported. A paid purchase unlocks the device, and its refund revokes the unlock. */
export async function applyStorePurchase(
  transaction: WriteTransaction,
  reported: Purchase | null,
): Promise<void> {
  const stored = await readPurchase(transaction.sql);
  const wasPaid = stored?.status === 'paid';
  // A store also reports nothing while the user is signed out of it.
  if (wasPaid && (reported === null || reported.status === 'pending')) {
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
  } else if (wasPaid) {
    await revokeDeviceUnlock(transaction);
  }
}
