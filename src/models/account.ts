import { z } from 'zod';
import type { Preference } from './preferences';

export const SIGN_IN_CODE_LENGTH = 6;

const storedAccountSchema = z.object({
  /** `signedOut` and `expired` ask the user to sign in or skip. */
  status: z.enum(['signedOut', 'skipped', 'signedIn', 'expired']),
  /** The account that this device's data belongs to. It outlives the session. */
  owner: z.object({ id: z.string(), email: z.string() }).nullable(),
});

export type StoredAccount = z.infer<typeof storedAccountSchema>;
export type AccountStatus = StoredAccount['status'];

export interface AccountState {
  status: AccountStatus;
  /** The address of the account that owns this device's data. Null before the first sign-in. */
  email: string | null;
  /** The address that a code was sent to, until it is used or abandoned. */
  pendingEmail: string | null;
  /** A different account that was verified, and waits for the user to confirm the removal of the data. */
  switchEmail: string | null;
}

export const accountPreference: Preference<StoredAccount> = {
  key: 'account',
  schema: storedAccountSchema,
  defaultValue: { status: 'signedOut', owner: null },
};

/** True when only the account unlocks this device. A purchase on the device sets it to false. */
export const isUnlockedByAccountPreference: Preference<boolean> = {
  key: 'isUnlockedByAccount',
  schema: z.boolean(),
  defaultValue: false,
};
