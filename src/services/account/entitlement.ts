import {
  accountPreference,
  isUnlockedByAccountPreference,
} from '../../models/account';
import type { Entitlement } from '../../models/limits';
import { entitlementPreference } from '../../models/preferences';
import { PreferenceRepository } from '../../repositories/PreferenceRepository';
import type { WriteTransaction } from '../objects/WriteTransaction';

/** The account can revoke only an unlock that it granted, never one that was made on this device. */
export async function applyAccountEntitlement(
  transaction: WriteTransaction,
  entitlement: Entitlement,
): Promise<void> {
  const preferences = new PreferenceRepository(transaction.sql);
  if (entitlement === (await preferences.getValue(entitlementPreference))) {
    return;
  }
  const isGranted = entitlement === 'full';
  if (
    isGranted ||
    (await preferences.getValue(isUnlockedByAccountPreference))
  ) {
    await transaction.savePreference(entitlementPreference, entitlement);
    await transaction.savePreference(isUnlockedByAccountPreference, isGranted);
  }
}

/** A signed-in account may hold another purchase, so the server's next response decides for it. */
export async function revokeDeviceUnlock(
  transaction: WriteTransaction,
): Promise<void> {
  const account = await new PreferenceRepository(transaction.sql).getValue(
    accountPreference,
  );
  if (account.status === 'signedIn') {
    await transaction.savePreference(isUnlockedByAccountPreference, true);
  } else {
    await transaction.savePreference(entitlementPreference, 'free');
  }
}
