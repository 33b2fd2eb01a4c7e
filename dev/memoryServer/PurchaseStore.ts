import { z } from 'zod';
import type { RequestBody, ResponseBody, User } from '../../src/api/types';
import { HttpError } from './HttpError';

type PurchaseResponse = ResponseBody<'/purchases'>;
type Status = PurchaseResponse['status'];

const RECEIPT_PATTERN = /^fake:(pending|paid|failed):([\w-]{1,64})$/;
/** A status only advances. */
const STATUS_RANKS: Record<Status, number> = { pending: 0, paid: 1, failed: 2 };

export const purchaseRequestSchema: z.ZodType<RequestBody<'/purchases'>> =
  z.object({
    store: z.enum(['apple', 'google']),
    receipt: z.string().min(1),
  });

/** The purchases of all accounts. It accepts only the receipts of `FakeBilling`. */
export class PurchaseStore {
  private purchases: { key: string; userId: string; status: Status }[] = [];

  /** Updates the entitlement of `user`. */
  recordPurchase(
    user: User,
    { store, receipt }: RequestBody<'/purchases'>,
  ): PurchaseResponse {
    const match = RECEIPT_PATTERN.exec(receipt);
    if (match === null) {
      throw new HttpError(422, 'invalid_receipt');
    }
    const status = match[1] as Status;
    const key = `${store}:${match[2]}`;
    let purchase = this.purchases.find(stored => stored.key === key);
    if (purchase === undefined) {
      purchase = { key, userId: user.id, status };
      this.purchases.push(purchase);
    } else if (purchase.userId !== user.id) {
      throw new HttpError(409, 'receipt_used');
    } else if (STATUS_RANKS[status] > STATUS_RANKS[purchase.status]) {
      purchase.status = status;
    }
    const hasPaid = this.purchases.some(
      stored => stored.userId === user.id && stored.status === 'paid',
    );
    user.entitlement = hasPaid ? 'full' : 'free';
    return { status: purchase.status, entitlement: user.entitlement };
  }

  deletePurchases(userId: string): void {
    this.purchases = this.purchases.filter(stored => stored.userId !== userId);
  }
}
