import type { SyncRecord, SyncRequest } from '../../api/types';
import { isJsonEqual } from '../../models/json';
import { OperationCancelledError } from '../../models/operations';
import {
  lastSyncedAtPreference,
  syncCursorPreference,
  type RejectionReason,
  type SyncProgress,
} from '../../models/sync';
import { PreferenceRepository } from '../../repositories/PreferenceRepository';
import { RevisionRepository } from '../../repositories/RevisionRepository';
import { applyAccountEntitlement } from '../account/entitlement';
import type { AssetService } from '../assets/AssetService';
import type { EditingService } from '../editing/EditingService';
import type { DataStore } from '../objects/DataStore';
import type { WriteTransaction } from '../objects/WriteTransaction';
import type { DeviceIdentity } from './DeviceIdentity';
import { readPushPage } from './localRecords';
import { applyPulledRecords } from './pulledRecords';
import {
  findRejectionReason,
  getRejectionReason,
  replaceUploads,
  resetSyncState,
  storePushResults,
} from './pushResults';
import {
  CursorResetError,
  type SyncConnection,
  type SyncPage,
} from './SyncTransport';

const MAX_PAGE_SIZE = 500;
/** Typing while a page is in flight leaves fewer pending records than this. */
const MIN_BACKLOG_SIZE = 10;

export interface SyncEngineDependencies {
  assetService: AssetService;
  dataStore: DataStore;
  deviceIdentity: DeviceIdentity;
  editingService: EditingService;
}

interface RemainingWork {
  /** Whether there is more to push or pull. */
  hasMore: boolean;
  /** Whether enough remains to report progress. */
  hasBacklog: boolean;
}

export interface PageResult extends SyncProgress, RemainingWork {
  /** Whether there may be new images to upload or download. */
  hasAssets: boolean;
}

interface Exchange {
  pushedRecords: SyncRecord[];
  page: SyncPage;
  reasonsByRejectedId: Map<string, RejectionReason>;
}

/** Pushes and pulls records over one connection. Calls must not overlap. */
export class SyncEngine {
  private pageSize = MAX_PAGE_SIZE;
  private missingAssetKeys: string[] = [];

  constructor(
    private readonly dependencies: SyncEngineDependencies,
    private readonly connection: SyncConnection,
  ) {}

  /** Lists the images that the destination lacked at the last page. */
  listMissingAssetKeys(): string[] {
    return this.missingAssetKeys;
  }

  /** Exchanges one page in each direction, and stores the outcome with its cursor in one transaction. */
  async syncPage(): Promise<PageResult> {
    const { pushedRecords, page, reasonsByRejectedId } =
      await this.exchangeRecords();
    const pushedRevisionIds = new Map(
      pushedRecords.map(({ id, revisionId }) => [id, revisionId]),
    );
    const pulledRecords = page.records.filter(
      ({ id, revisionId }) => revisionId !== pushedRevisionIds.get(id),
    );
    const uploadKeys = await this.selectStoredAssets(page.missingAssetKeys);
    if (pulledRecords.length > 0) {
      await this.dependencies.editingService.flushPendingWrites();
    }

    const remainingWork = await this.runWrite(async transaction => {
      await storePushResults(transaction, pushedRecords, reasonsByRejectedId);
      await applyPulledRecords(transaction, pulledRecords);
      await replaceUploads(transaction, uploadKeys);
      return storePageState(transaction, page);
    });
    const hasAssets =
      !isJsonEqual(page.missingAssetKeys, this.missingAssetKeys) ||
      uploadKeys.length > 0 ||
      pulledRecords.some(({ assetKeys = [] }) => assetKeys.length > 0);
    this.missingAssetKeys = page.missingAssetKeys;
    return {
      ...remainingWork,
      uploadedCount: pushedRecords.length,
      downloadedCount: pulledRecords.length,
      hasAssets,
    };
  }

  private async selectStoredAssets(
    assetKeys: readonly string[],
  ): Promise<string[]> {
    if (assetKeys.length === 0) {
      return [];
    }
    const storedKeys = new Set(
      await this.dependencies.assetService.listStoredKeys(),
    );
    return assetKeys.filter(key => storedKeys.has(key));
  }

  private async exchangeRecords(): Promise<Exchange> {
    const { transport, signal } = this.connection;
    const request = await this.createRequest();
    try {
      const page = await transport.exchangeRecords(request, signal);
      this.pageSize = Math.min(this.pageSize * 2, MAX_PAGE_SIZE);
      return {
        pushedRecords: request.records,
        page,
        reasonsByRejectedId: new Map(
          page.rejectedRecords.map(record => [
            record.id,
            getRejectionReason(record.code),
          ]),
        ),
      };
    } catch (error) {
      return this.recoverExchange(request, error);
    }
  }

  /** A page that is refused as a whole is halved until the record at fault is alone in it. */
  private async recoverExchange(
    { cursor, records }: SyncRequest,
    error: unknown,
  ): Promise<Exchange> {
    if (error instanceof CursorResetError) {
      await this.runWrite(resetSyncState);
      return this.exchangeRecords();
    }
    const reason = findRejectionReason(error);
    if (reason === null || records.length === 0) {
      throw error;
    }
    if (records.length > 1) {
      this.pageSize = Math.ceil(records.length / 2);
      return this.exchangeRecords();
    }
    // The record is at fault only if the request succeeds without it.
    const { transport, signal } = this.connection;
    return {
      pushedRecords: records,
      page: await transport.exchangeRecords({ cursor, records: [] }, signal),
      reasonsByRejectedId: new Map([[records[0].id, reason]]),
    };
  }

  private async createRequest(): Promise<SyncRequest> {
    const { dataStore, deviceIdentity } = this.dependencies;
    const request = await dataStore.runRead(async sql => ({
      cursor: await new PreferenceRepository(sql).getValue(
        syncCursorPreference,
      ),
      records: await readPushPage(sql, this.pageSize),
    }));
    if (request.records.length > 0) {
      await deviceIdentity.renewCheckpoint();
    }
    this.assertConnected();
    return request;
  }

  private runWrite<Result>(
    operation: (transaction: WriteTransaction) => Promise<Result>,
  ): Promise<Result> {
    return this.dependencies.dataStore.runWrite(transaction => {
      this.assertConnected();
      return operation(transaction);
    });
  }

  private assertConnected(): void {
    if (this.connection.signal.aborted) {
      throw new OperationCancelledError();
    }
  }
}

async function storePageState(
  transaction: WriteTransaction,
  page: SyncPage,
): Promise<RemainingWork> {
  const { sql, currentTime } = transaction;
  await transaction.savePreference(syncCursorPreference, page.cursor);
  if (page.entitlement !== undefined) {
    await applyAccountEntitlement(transaction, page.entitlement);
  }
  const pendingRevisions = await new RevisionRepository(
    sql,
  ).listPendingRevisions(MIN_BACKLOG_SIZE);
  const hasMore = page.hasMore || pendingRevisions.length > 0;
  if (!hasMore) {
    await transaction.savePreference(lastSyncedAtPreference, currentTime);
  }
  return {
    hasMore,
    hasBacklog: page.hasMore || pendingRevisions.length >= MIN_BACKLOG_SIZE,
  };
}
