import type { User } from '../../api/types';
import {
  isUnlockedByAccountPreference,
  type StoredAccount,
} from '../../models/account';
import { markAllChanged } from '../../models/ChangeSet';
import {
  appearancePreference,
  entitlementPreference,
} from '../../models/preferences';
import { purchasePreference } from '../../models/purchases';
import {
  checkpointPreference,
  lastFileNumberPreference,
  syncModePreference,
} from '../../models/sync';
import { ErasureRepository } from '../../repositories/ErasureRepository';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { resetSyncState } from '../sync/pushResults';
import { applyAccountEntitlement } from './entitlement';

type Owner = StoredAccount['owner'];

/** These describe the device. Every other preference is erased with the account's data. */
const DEVICE_PREFERENCES = [
  appearancePreference,
  checkpointPreference,
  entitlementPreference,
  isUnlockedByAccountPreference,
  lastFileNumberPreference,
  purchasePreference,
  syncModePreference,
];

/** An address whose account was deleted and created again has a new id, but is the same person. */
export function isDifferentAccount(owner: Owner, user: User): boolean {
  return (
    owner !== null &&
    owner.id !== user.id &&
    owner.email.toLowerCase() !== user.email.toLowerCase()
  );
}

/** Data without an owner joins the account of `user`. The data of a different account is erased. */
export async function transferOwnership(
  transaction: WriteTransaction,
  owner: Owner,
  user: User,
): Promise<void> {
  if (isDifferentAccount(owner, user)) {
    await new ErasureRepository(transaction.sql).deleteAllRows(
      DEVICE_PREFERENCES.map(({ key }) => key),
    );
    markAllChanged(transaction.changes);
  } else if (owner?.id !== user.id) {
    await resetSyncState(transaction);
  }
  await applyAccountEntitlement(transaction, user.entitlement);
}
