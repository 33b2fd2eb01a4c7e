import { randomUUID } from 'node:crypto';
import type { MemoryAccount } from '../../dev/memoryServer/MemoryAccount';

/** Stores a new revision of the record, as an app with a later format would. */
export function storeNewerFormat(account: MemoryAccount, recordId: string) {
  const records = account.recordStore
    .listRecords()
    .filter(({ id }) => id === recordId)
    .map(record => ({
      ...record,
      revisionId: randomUUID(),
      updatedAt: record.updatedAt + 1,
      payload: JSON.stringify({
        ...JSON.parse(record.payload!),
        formatVersion: 999,
      }),
    }));
  account.syncRecords({ cursor: null, records });
}
