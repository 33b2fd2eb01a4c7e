import { randomUUID } from 'node:crypto';
import type {
  RejectedRecord,
  SyncRecord,
  SyncRequest,
  SyncResponse,
} from '../../src/api/types';
import { resolveConflict } from '../../src/services/sync/conflictRule';
import { HttpError } from './HttpError';
import { MAX_PAGE_SIZE } from './schemas';

const MAX_RECORD_BYTES = 1024 * 1024;
const MAX_PAGE_BYTES = 4 * MAX_RECORD_BYTES;
const INITIAL_TAG = '0';

interface Entry {
  record: SyncRecord;
  sequence: number;
}

type RecordPage = Pick<SyncResponse, 'cursor' | 'hasMore' | 'records'>;

function countBytes(record: SyncRecord | undefined): number {
  return Buffer.byteLength(record?.payload ?? '');
}

/** One account's records. */
export class RecordStore {
  pageSize = MAX_PAGE_SIZE;
  /** While true, only deletions are accepted. */
  isOverQuota = false;

  /** In sequence order. */
  private entries = new Map<string, Entry>();
  /** One random tag per sequence number. */
  private tags = [INITIAL_TAG];

  constructor(private readonly onCommit: () => void) {}

  listRecords(): SyncRecord[] {
    return Array.from(this.entries.values(), ({ record }) => record);
  }

  /** Returns the function that restores the records as they are now. */
  createBackup(): () => void {
    const entries = [...this.entries];
    const tags = [...this.tags];
    return () => {
      this.entries = new Map(entries);
      this.tags = [...tags];
    };
  }

  exchangeRecords({
    cursor,
    records,
  }: SyncRequest): RecordPage & Pick<SyncResponse, 'rejectedRecords'> {
    const position = this.resolvePosition(cursor);
    const tagCount = this.tags.length;
    const rejectedRecords: RejectedRecord[] = [];
    for (const record of records) {
      const code = this.findRejectionCode(record);
      if (code === null) {
        this.storeRecord(record);
      } else {
        rejectedRecords.push({ kind: record.kind, id: record.id, code });
      }
    }
    if (this.tags.length > tagCount) {
      this.onCommit();
    }
    return { ...this.readPage(position, records), rejectedRecords };
  }

  private findRejectionCode(record: SyncRecord): RejectedRecord['code'] | null {
    if (countBytes(record) > MAX_RECORD_BYTES) {
      return 'record_too_large';
    }
    return this.isOverQuota && record.deletedAt === null
      ? 'quota_exceeded'
      : null;
  }

  private storeRecord(record: SyncRecord): void {
    const stored = this.entries.get(record.id)?.record;
    const { winner, conflict } = resolveConflict(stored, record);
    if (winner !== stored) {
      this.entries.delete(record.id);
      this.entries.set(record.id, { record, sequence: this.tags.length });
      this.tags.push(randomUUID());
    }
    if (conflict !== null) {
      this.storeRecord(conflict);
    }
  }

  private resolvePosition(cursor: string | null): number {
    if (cursor === null) {
      return 0;
    }
    const [position, sequence, tag = ''] = cursor.split('.');
    if (this.tags[Number(sequence)] !== tag) {
      throw new HttpError(409, 'cursor_reset');
    }
    return Number(position);
  }

  private formatCursor(position: number): string {
    return [position, this.tags.length - 1, this.tags.at(-1)].join('.');
  }

  private readPage(position: number, pushed: SyncRecord[]): RecordPage {
    const pushedRevisionIds = new Map(
      pushed.map(({ id, revisionId }) => [id, revisionId]),
    );
    const entries = [...this.entries.values()].filter(
      ({ record, sequence }) =>
        sequence > position &&
        record.revisionId !== pushedRevisionIds.get(record.id),
    );
    const records: SyncRecord[] = [];
    let byteCount = 0;
    for (const { record, sequence } of entries) {
      byteCount += countBytes(record);
      if (records.length === this.pageSize || byteCount > MAX_PAGE_BYTES) {
        return {
          cursor: this.formatCursor(sequence - 1),
          hasMore: true,
          records,
        };
      }
      records.push(record);
    }
    return {
      cursor: this.formatCursor(this.tags.length - 1),
      hasMore: false,
      records,
    };
  }
}
