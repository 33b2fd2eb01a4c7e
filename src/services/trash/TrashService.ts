import { MILLISECONDS_PER_DAY } from '../../models/dates';
import { RETENTION_DAYS } from '../../models/limits';
import type { OperationOptions } from '../../models/operations';
import type { TrashCursor, TrashEntry, TrashPage } from '../../models/trash';
import { ConflictRepository } from '../../repositories/ConflictRepository';
import { TrashRepository } from '../../repositories/TrashRepository';
import { VersionRepository } from '../../repositories/VersionRepository';
import type { AssetService } from '../assets/AssetService';
import type { DataStore } from '../objects/DataStore';
import { deleteConflicts } from '../sync/conflicts';
import { getPurgeTime } from '../sync/tombstones';
import { restoreUniverse } from '../universes/universeDeletion';
import {
  deleteObjects,
  restoreObjects,
  type RestoreResult,
} from './objectDeletion';
import { listIdsToPurge } from './ownedObjects';
import {
  PURGE_PAGE_SIZE,
  purgeExpiredRecords,
  purgeRecords,
  purgeUniverse,
} from './purge';

const PAGE_SIZE = 50;
const RETENTION_MILLISECONDS = RETENTION_DAYS * MILLISECONDS_PER_DAY;

type EntryKey = Pick<TrashEntry, 'kind' | 'id'>;

export class TrashService {
  private readonly dataStore: DataStore;
  private readonly assetService: AssetService;

  constructor(dataStore: DataStore, assetService: AssetService) {
    this.dataStore = dataStore;
    this.assetService = assetService;
  }

  countEntries(): Promise<number> {
    return this.dataStore.runRead(sql =>
      new TrashRepository(sql).countEntries(),
    );
  }

  /** `cursor` is null for the first page, which starts with all deleted universes. */
  listPage(cursor: TrashCursor | null): Promise<TrashPage> {
    return this.dataStore.runRead(async sql => {
      const repository = new TrashRepository(sql);
      const universeEntries =
        cursor === null ? await repository.listUniverseEntries() : [];
      const page = await repository.listObjectEntries(cursor, PAGE_SIZE);
      return { ...page, items: [...universeEntries, ...page.items] };
    });
  }

  deleteObjects(objectIds: readonly string[]): Promise<void> {
    return this.dataStore.runWrite(transaction =>
      deleteObjects(transaction, objectIds),
    );
  }

  restoreObjects(objectIds: readonly string[]): Promise<RestoreResult> {
    return this.dataStore.runWrite(transaction =>
      restoreObjects(transaction, objectIds),
    );
  }

  restoreEntry(
    { kind, id }: EntryKey,
    options: OperationOptions = {},
  ): Promise<RestoreResult> {
    return this.dataStore.runWrite(transaction =>
      kind === 'universe'
        ? restoreUniverse(transaction, id, options)
        : restoreObjects(transaction, [id], options),
    );
  }

  async purgeEntry(
    { kind, id }: EntryKey,
    options: OperationOptions = {},
  ): Promise<void> {
    await this.dataStore.runWrite(async transaction =>
      kind === 'universe'
        ? purgeUniverse(transaction, id, options)
        : purgeRecords(
            transaction,
            kind,
            await listIdsToPurge(transaction.sql, id),
            'allDevices',
            options,
          ),
    );
    await this.assetService.deleteUnusedAssets();
  }

  async emptyTrash(options: OperationOptions = {}): Promise<void> {
    await this.dataStore.runWrite(transaction =>
      purgeExpiredRecords(
        transaction,
        Number.MAX_SAFE_INTEGER,
        'allDevices',
        options,
      ),
    );
    await this.assetService.deleteUnusedAssets();
  }

  /** Purges what has outlived the retention period. Screens can read between its transactions. */
  async purgeExpiredData(): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      hasMore = await this.dataStore.runWrite(async transaction =>
        purgeExpiredRecords(
          transaction,
          (await getPurgeTime(transaction)) - RETENTION_MILLISECONDS,
          'thisDevice',
          { maxObjectCount: PURGE_PAGE_SIZE },
        ),
      );
    }
    await this.dataStore.runWrite(async transaction => {
      const { sql, currentTime } = transaction;
      const cutoffTime = currentTime - RETENTION_MILLISECONDS;
      await new VersionRepository(sql).deleteOlderThan(cutoffTime);
      await deleteConflicts(
        transaction,
        await new ConflictRepository(sql).listExpiredIds(cutoffTime),
      );
    });
    await this.assetService.deleteUnusedAssets();
  }
}
