import { z } from 'zod';
import { UserFacingError } from './errors';
import type { Preference } from './preferences';

const purchaseSchema = z.object({
  store: z.enum(['apple', 'google']),
  /** StoreKit's signed transaction, or Google Play's purchase token. */
  receipt: z.string(),
  status: z.enum(['pending', 'paid', 'failed']),
});

const storedPurchaseSchema = purchaseSchema.extend({
  /** The server's latest response to this receipt and status. */
  submission: z
    .object({
      userId: z.string(),
      result: z.enum(['recorded', 'usedByOtherAccount', 'invalid']),
    })
    .nullable(),
});

export type Purchase = z.infer<typeof purchaseSchema>;
export type StoredPurchase = z.infer<typeof storedPurchaseSchema>;
export type Submission = NonNullable<StoredPurchase['submission']>;

/** The purchase that this device's store reported. */
export const purchasePreference: Preference<StoredPurchase | null> = {
  key: 'purchase',
  schema: storedPurchaseSchema.nullable(),
  defaultValue: null,
};

/** The store is unreachable, lacks the product, or forbids purchases on this device. */
export class StoreUnavailableError extends UserFacingError {
  constructor(reason: string) {
    super(
      `Store is unavailable: reason=${reason}`,
      'upgrade.outcomes.unavailable.title',
    );
  }
}
