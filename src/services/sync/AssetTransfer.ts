import { validate as isUuid } from 'uuid';
import { FileNotFoundError } from '../../platform/FileStorage';
import { SyncQueueRepository } from '../../repositories/SyncQueueRepository';
import type { AssetService } from '../assets/AssetService';
import type { DataStore } from '../objects/DataStore';
import { findRejectionReason } from './pushResults';
import type { SyncConnection } from './SyncTransport';

export interface AssetTransferDependencies {
  assetService: AssetService;
  dataStore: DataStore;
}

/** Moves images one at a time, because each is held in memory. */
export class AssetTransfer {
  constructor(
    private readonly dependencies: AssetTransferDependencies,
    private readonly connection: SyncConnection,
  ) {}

  async uploadPendingAssets(): Promise<void> {
    const assetKeys = await this.dependencies.dataStore.runRead(sql =>
      new SyncQueueRepository(sql).listPendingUploads(),
    );
    for (const assetKey of assetKeys) {
      await this.uploadAsset(assetKey);
    }
  }

  /** Skips `unavailableKeys`. Returns false if the destination lacks any other image. */
  async downloadMissingAssets(
    unavailableKeys: ReadonlySet<string>,
  ): Promise<boolean> {
    const { assetService } = this.dependencies;
    const { transport, signal } = this.connection;
    const missingKeys = await assetService.listMissingKeys();
    const availableKeys = missingKeys.filter(
      key => isUuid(key) && !unavailableKeys.has(key),
    );
    let isComplete = true;
    for (const assetKey of availableKeys) {
      const bytes = await transport.downloadAsset(assetKey, signal);
      if (bytes === null) {
        isComplete = false;
      } else {
        await assetService.storeDownloadedAsset(assetKey, bytes);
      }
    }
    return isComplete;
  }

  private async uploadAsset(assetKey: string): Promise<void> {
    const { transport, signal } = this.connection;
    try {
      const bytes = await this.dependencies.assetService.readAsset(assetKey);
      await transport.uploadAsset(assetKey, bytes, signal);
    } catch (error) {
      const reason = findRejectionReason(error);
      if (reason !== null) {
        return this.updateQueue(queue => queue.rejectUpload(assetKey, reason));
      }
      // A missing file was purged while it waited.
      if (!(error instanceof FileNotFoundError)) {
        throw error;
      }
    }
    await this.updateQueue(queue => queue.deleteUploads([assetKey]));
  }

  private updateQueue(
    applyUpdate: (queue: SyncQueueRepository) => Promise<void>,
  ): Promise<void> {
    return this.dependencies.dataStore.runWrite(({ sql, changes }) => {
      changes.syncLists.add('rejections');
      return applyUpdate(new SyncQueueRepository(sql));
    });
  }
}
