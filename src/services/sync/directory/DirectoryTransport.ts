import type { SyncRecord, SyncRequest } from '../../../api/types';
import { accountPreference } from '../../../models/account';
import { DirectoryAccessError } from '../../../models/directories';
import { isJsonEqual } from '../../../models/json';
import { OperationCancelledError } from '../../../models/operations';
import {
  lastFileNumberPreference,
  syncDirectoryPreference,
} from '../../../models/sync';
import type { ExternalStorage } from '../../../platform/ExternalStorage';
import { AssetUsageRepository } from '../../../repositories/AssetUsageRepository';
import { PreferenceRepository } from '../../../repositories/PreferenceRepository';
import { SyncQueueRepository } from '../../../repositories/SyncQueueRepository';
import type { DataStore } from '../../objects/DataStore';
import {
  CursorResetError,
  type SyncPage,
  type SyncTransport,
} from '../SyncTransport';
import { AccountDirectory } from './AccountDirectory';
import { subtractFiles, type ChangeFile } from './changeFiles';
import { parseCursor, serializeCursor } from './directoryCursor';
import { readChangePage } from './readChangePage';

const POLL_INTERVAL_MS = 15_000;

/** Syncs through a directory that another app copies between devices, late and in any order. */
export class DirectoryTransport implements SyncTransport {
  /** Null during an exchange and after a failed one. */
  private lastCursor: string | null = null;
  private imageNamesByKey = new Map<string, string>();

  constructor(
    private readonly dataStore: DataStore,
    private readonly externalStorage: ExternalStorage,
  ) {}

  async exchangeRecords(
    { cursor, records }: SyncRequest,
    signal: AbortSignal,
  ): Promise<SyncPage> {
    this.lastCursor = null;
    const directory = await this.openDirectory(signal);
    const knownFiles = parseCursor(cursor);
    const listedFiles = await directory.listChangeFiles();
    // Another device's file counts too, because that device may never sync again.
    if (subtractFiles(knownFiles, listedFiles).length > 0) {
      throw new CursorResetError();
    }

    if (records.length > 0) {
      const file = await this.reserveFile(listedFiles);
      await directory.writeChangeFile(file, records);
      knownFiles.push(file);
    }
    const unreadFiles = subtractFiles(listedFiles, knownFiles);
    const page = await readChangePage(directory, unreadFiles);
    // An unreadable file fails the run only after everything else is stored.
    const hasProgress = records.length > 0 || page.readFiles.length > 0;
    if (page.readError !== null && !hasProgress) {
      throw page.readError;
    }

    this.imageNamesByKey = await directory.listImages();
    const missingAssetKeys = await this.listMissingAssetKeys(page.records);
    this.lastCursor = serializeCursor([...knownFiles, ...page.readFiles]);
    return {
      cursor: this.lastCursor,
      hasMore: page.isFull || page.readError !== null,
      records: page.records,
      rejectedRecords: [],
      missingAssetKeys,
    };
  }

  async uploadAsset(
    assetKey: string,
    bytes: Uint8Array,
    signal: AbortSignal,
  ): Promise<void> {
    const directory = await this.openDirectory(signal);
    await directory.writeImage(assetKey, bytes);
  }

  async downloadAsset(
    assetKey: string,
    signal: AbortSignal,
  ): Promise<Uint8Array | null> {
    const directory = await this.openDirectory(signal);
    const fileName = this.imageNamesByKey.get(assetKey);
    return fileName === undefined ? null : directory.readImage(fileName);
  }

  /** Polls, because providers do not report changes reliably. */
  subscribeToUpdates(listener: () => void): () => void {
    let isSubscribed = true;
    const pollDirectory = async (): Promise<void> => {
      // After a failure, the run reports the error.
      const shouldSync = await this.hasUpdates().catch(() => true);
      if (isSubscribed) {
        timer = setTimeout(pollDirectory, POLL_INTERVAL_MS);
        if (shouldSync) {
          listener();
        }
      }
    };
    let timer = setTimeout(pollDirectory, POLL_INTERVAL_MS);
    return () => {
      isSubscribed = false;
      clearTimeout(timer);
    };
  }

  /** False after a failed exchange, so that polling does not cut the back-off short. */
  private async hasUpdates(): Promise<boolean> {
    if (this.lastCursor === null) {
      return false;
    }
    const knownFiles = parseCursor(this.lastCursor);
    const directory = await this.openDirectory();
    const listedFiles = await directory.listChangeFiles();
    const images = await directory.listImages();
    const unreadFiles = subtractFiles(listedFiles, knownFiles);
    return (
      subtractFiles(knownFiles, listedFiles).length > 0 ||
      !isJsonEqual([...images], [...this.imageNamesByKey]) ||
      (await readChangePage(directory, unreadFiles)).readFiles.length > 0
    );
  }

  private async openDirectory(signal?: AbortSignal): Promise<AccountDirectory> {
    const { reference, account } = await this.dataStore.runRead(async sql => {
      const preferences = new PreferenceRepository(sql);
      return {
        reference: await preferences.getValue(syncDirectoryPreference),
        account: await preferences.getValue(accountPreference),
      };
    });
    // After an abort, the preferences may name another account or directory.
    if (signal?.aborted) {
      throw new OperationCancelledError();
    }
    if (reference === null || account.owner === null) {
      throw new DirectoryAccessError('the account has picked no directory');
    }
    return new AccountDirectory(
      this.externalStorage.openDirectory(reference),
      account.owner.email,
    );
  }

  /** The number is committed before the write, because a reader never reads one number twice. */
  private reserveFile(listedFiles: readonly ChangeFile[]): Promise<ChangeFile> {
    return this.dataStore.runWrite(async transaction => {
      const { sql, deviceId } = transaction;
      const lastNumber = await new PreferenceRepository(sql).getValue(
        lastFileNumberPreference,
      );
      const newestFile = listedFiles.find(file => file.deviceId === deviceId);
      const fileNumber = Math.max(lastNumber, newestFile?.fileNumber ?? 0) + 1;
      await transaction.savePreference(lastFileNumberPreference, fileNumber);
      return { deviceId, fileNumber };
    });
  }

  /** A queued upload counts as missing, because an interrupted one leaves a partial file under its name. */
  private listMissingAssetKeys(
    pulledRecords: readonly SyncRecord[],
  ): Promise<string[]> {
    return this.dataStore.runRead(async sql => {
      const usedKeys = new Set([
        ...(await new AssetUsageRepository(sql).listUsedAssetKeys()),
        ...pulledRecords.flatMap(record => record.assetKeys ?? []),
      ]);
      const queuedKeys = new Set(
        await new SyncQueueRepository(sql).listUploads(),
      );
      return [...usedKeys].filter(
        key => queuedKeys.has(key) || !this.imageNamesByKey.has(key),
      );
    });
  }
}
