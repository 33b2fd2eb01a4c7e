import { UserFacingError } from '../../models/errors';
import type { SyncProgress } from '../../models/sync';
import { SyncQueueRepository } from '../../repositories/SyncQueueRepository';
import { AssetTransfer, type AssetTransferDependencies } from './AssetTransfer';
import { BackgroundTask } from './BackgroundTask';
import { SyncEngine, type SyncEngineDependencies } from './SyncEngine';
import type { SyncTransport } from './SyncTransport';

const WRITE_DEBOUNCE_MS = 1000;
const MAX_RECORD_RETRY_DELAY_MS = 5 * 60_000;
const MAX_ASSET_RETRY_DELAY_MS = 30 * 60_000;

export type SyncRunnerDependencies = SyncEngineDependencies &
  AssetTransferDependencies;

export interface RunnerState {
  isRunning: boolean;
  progress: SyncProgress | null;
  /** Why the last run of each task failed, or null. */
  recordError: unknown;
  assetError: unknown;
}

/**
 * Decides when records and images move over one transport. They are separate
 * tasks, so that a large image does not delay an edit.
 */
export class SyncRunner {
  private state: RunnerState = {
    isRunning: false,
    progress: null,
    recordError: null,
    assetError: null,
  };
  private readonly controller = new AbortController();
  private readonly engine: SyncEngine;
  private readonly assetTransfer: AssetTransfer;
  private readonly recordTask = new BackgroundTask(
    () => this.runRecordTask(),
    MAX_RECORD_RETRY_DELAY_MS,
  );
  private readonly assetTask = new BackgroundTask(
    () => this.runAssetTask(),
    MAX_ASSET_RETRY_DELAY_MS,
  );
  private unsubscribeFromUpdates: (() => void) | null = null;
  private shouldRetryRejections = false;
  private shouldTransferAssets = false;

  constructor(
    private readonly dependencies: SyncRunnerDependencies,
    private readonly transport: SyncTransport,
    /** Must not reject. */
    private readonly onStateChange: () => Promise<void>,
  ) {
    const connection = { transport, signal: this.controller.signal };
    this.engine = new SyncEngine(dependencies, connection);
    this.assetTransfer = new AssetTransfer(dependencies, connection);
  }

  getState(): RunnerState {
    return this.state;
  }

  /** With `true` it syncs at once, and again after writes, updates and failures. */
  setAutomatic(isAutomatic: boolean): void {
    this.recordTask.setAutomatic(isAutomatic);
    this.assetTask.setAutomatic(isAutomatic);
    this.unsubscribeFromUpdates?.();
    this.unsubscribeFromUpdates = null;
    if (isAutomatic) {
      this.syncAll();
      this.unsubscribeFromUpdates = this.transport.subscribeToUpdates(() =>
        this.recordTask.requestRun(),
      );
    }
  }

  /** Unlike a run after a write or an update, this retries rejected items and looks for missing images. */
  syncAll(): Promise<void> {
    this.shouldRetryRejections = true;
    this.shouldTransferAssets = true;
    this.state = { ...this.state, recordError: null, assetError: null };
    return this.recordTask.runNow();
  }

  schedulePush(): void {
    this.recordTask.scheduleRun(WRITE_DEBOUNCE_MS);
  }

  transferAssets(): Promise<void> {
    return this.assetTask.runNow();
  }

  /** Ends the runner permanently, and discards the responses in flight. */
  closeConnection(): void {
    this.setAutomatic(false);
    this.controller.abort();
  }

  private async runRecordTask(): Promise<boolean> {
    await this.updateState({ isRunning: true });
    let recordError: unknown = null;
    try {
      await this.syncRecords();
    } catch (error) {
      recordError = error;
    }
    await this.updateState({ isRunning: false, progress: null, recordError });
    return recordError === null;
  }

  private async syncRecords(): Promise<void> {
    if (this.shouldRetryRejections) {
      this.shouldRetryRejections = false;
      await this.dependencies.dataStore.runWrite(({ sql, changes }) => {
        changes.syncLists.add('rejections');
        return new SyncQueueRepository(sql).clearRejections();
      });
    }

    let progress = { uploadedCount: 0, downloadedCount: 0 };
    let hasMore = true;
    while (hasMore) {
      const page = await this.engine.syncPage();
      hasMore = page.hasMore;
      this.shouldTransferAssets ||= page.hasAssets;
      progress = {
        uploadedCount: progress.uploadedCount + page.uploadedCount,
        downloadedCount: progress.downloadedCount + page.downloadedCount,
      };
      if (page.hasBacklog) {
        await this.updateState({ progress, recordError: null });
      }
    }

    if (this.shouldTransferAssets) {
      this.shouldTransferAssets = false;
      this.assetTask.requestRun();
    }
  }

  private async runAssetTask(): Promise<boolean> {
    try {
      await this.assetTransfer.uploadPendingAssets();
      const isComplete = await this.assetTransfer.downloadMissingAssets(
        new Set(this.engine.listMissingAssetKeys()),
      );
      await this.updateState({ assetError: null });
      return isComplete;
    } catch (assetError) {
      this.shouldTransferAssets = true;
      await this.updateState({ assetError });
      return false;
    }
  }

  private async updateState(update: Partial<RunnerState>): Promise<void> {
    const error = update.recordError ?? update.assetError;
    if (error && !(error instanceof UserFacingError)) {
      // The status shows a generic message for it, which hides the cause.
      console.error(error);
    }
    this.state = { ...this.state, ...update };
    await this.onStateChange();
  }
}
