import type { ApiClient } from '../../api/ApiClient';
import { splitIntoChunks } from '../../models/arrays';
import type { ChangeSet } from '../../models/ChangeSet';
import type { DirectoryReference } from '../../models/directories';
import { isJsonEqual } from '../../models/json';
import { ObservableValue } from '../../models/ObservableValue';
import {
  syncDirectoryPreference,
  syncModePreference,
  type Rejection,
  type SyncMode,
} from '../../models/sync';
import type { ExternalStorage } from '../../platform/ExternalStorage';
import type { NetworkStatus } from '../../platform/NetworkStatus';
import { PreferenceRepository } from '../../repositories/PreferenceRepository';
import { RevisionRepository } from '../../repositories/RevisionRepository';
import { UnsupportedRecordRepository } from '../../repositories/UnsupportedRecordRepository';
import type { AccountService } from '../account/AccountService';
import { CloudTransport } from './CloudTransport';
import { DirectoryTransport } from './directory/DirectoryTransport';
import { READ_BATCH_SIZE } from './localRecords';
import { applySupportedRecords } from './pulledRecords';
import { listRejections, resetSyncState } from './pushResults';
import { SyncRunner, type SyncRunnerDependencies } from './SyncRunner';
import {
  createActiveStatus,
  createInactiveStatus,
  readStoredStatus,
} from './syncStatus';
import type { SyncTransport } from './SyncTransport';

interface SyncServiceDependencies extends SyncRunnerDependencies {
  accountService: AccountService;
  apiClient: ApiClient;
  externalStorage: ExternalStorage;
  networkStatus: NetworkStatus;
}

/** Chooses the transport from the mode and the session, and publishes the status. */
export class SyncService {
  private mode = syncModePreference.defaultValue;
  private runner: SyncRunner | null = null;
  private isStarted = false;
  private readonly status = new ObservableValue(
    createInactiveStatus(this.mode),
  );

  readonly getStatus = this.status.getValue;
  readonly subscribeToStatus = this.status.subscribeToValue;

  constructor(private readonly dependencies: SyncServiceDependencies) {}

  /** Called once, after the account has loaded. It makes no request. */
  async loadState(): Promise<void> {
    const { accountService, dataStore, networkStatus } = this.dependencies;
    this.mode = await dataStore.runRead(sql =>
      new PreferenceRepository(sql).getValue(syncModePreference),
    );
    accountService.subscribeToSession(() => this.replaceRunner());
    dataStore.subscribeToChanges(changes => this.handleCommit(changes));
    networkStatus.subscribeToChanges(() => this.updateRunner());
    await this.replaceRunner();
  }

  /** Syncs now and keeps syncing. Call it again on foreground, where the socket may have died unnoticed. */
  startAutomaticSync(): void {
    this.isStarted = true;
    this.updateRunner();
  }

  stopAutomaticSync(): void {
    this.isStarted = false;
    this.runner?.setAutomatic(false);
  }

  /** Resolves when the run of records has ended. It never rejects: the status holds the error. */
  async syncNow(): Promise<void> {
    await this.dependencies.editingService.flushPendingWrites();
    await this.runner?.syncAll();
  }

  /** Resolves after one attempt at every waiting upload and missing image. It never rejects. */
  async transferAssets(): Promise<void> {
    await this.runner?.transferAssets();
  }

  setMode(mode: SyncMode): Promise<void> {
    return this.changeDestination(mode);
  }

  /** Also sets the mode to `directory`. */
  setDirectory(directory: DirectoryReference): Promise<void> {
    return this.changeDestination('directory', directory);
  }

  /** Lists the first of the status's `rejectedCount` items. */
  listRejections(): Promise<Rejection[]> {
    return this.dependencies.dataStore.runRead(listRejections);
  }

  /** Counts what may exist only on this device. Unlike the status, it also counts while signed out. */
  async countUnsyncedChanges(): Promise<number> {
    const stored = await this.dependencies.dataStore.runRead(readStoredStatus);
    return stored.pendingCount + stored.rejectedCount;
  }

  /** An unsupported record shows its last readable version, and refuses edits. */
  async isRecordUnsupported(recordId: string): Promise<boolean> {
    const revisions = await this.dependencies.dataStore.runRead(sql =>
      new RevisionRepository(sql).findByIds([recordId]),
    );
    return revisions.some(revision => revision.isUnsupported);
  }

  /** Applies the records that an earlier version of the app could not read. */
  async retryUnsupportedRecords(): Promise<void> {
    const { dataStore } = this.dependencies;
    const recordIds = await dataStore.runRead(sql =>
      new UnsupportedRecordRepository(sql).listIds(),
    );
    for (const batch of splitIntoChunks(recordIds, READ_BATCH_SIZE)) {
      await dataStore.runWrite(transaction =>
        applySupportedRecords(transaction, batch),
      );
    }
  }

  /** A different destination gets every record again. */
  private async changeDestination(
    mode: SyncMode,
    pickedDirectory?: DirectoryReference,
  ): Promise<void> {
    try {
      await this.dependencies.dataStore.runWrite(async transaction => {
        const preferences = new PreferenceRepository(transaction.sql);
        const storedMode = await preferences.getValue(syncModePreference);
        const storedDirectory = await preferences.getValue(
          syncDirectoryPreference,
        );
        const directory = pickedDirectory ?? storedDirectory;
        if (mode !== storedMode || !isJsonEqual(directory, storedDirectory)) {
          this.runner?.closeConnection();
          await transaction.savePreference(syncModePreference, mode);
          await transaction.savePreference(syncDirectoryPreference, directory);
          await resetSyncState(transaction);
        }
      });
      this.mode = mode;
    } finally {
      await this.replaceRunner();
    }
  }

  private createTransport(): SyncTransport | null {
    const { accountService, apiClient, dataStore, externalStorage } =
      this.dependencies;
    const session = accountService.getSession();
    if (session === null || this.mode === 'off') {
      return null;
    }
    return this.mode === 'cloud'
      ? new CloudTransport(apiClient, session)
      : new DirectoryTransport(dataStore, externalStorage);
  }

  /** A directory needs no network. */
  private isReachable(): boolean {
    return (
      this.mode === 'directory' || this.dependencies.networkStatus.isOnline()
    );
  }

  private replaceRunner(): Promise<void> {
    this.runner?.closeConnection();
    const transport = this.createTransport();
    this.runner =
      transport &&
      new SyncRunner(this.dependencies, transport, () => this.refreshStatus());
    return this.updateRunner();
  }

  private updateRunner(): Promise<void> {
    this.runner?.setAutomatic(this.isStarted && this.isReachable());
    return this.refreshStatus();
  }

  private async handleCommit(changes: ChangeSet): Promise<void> {
    const hasRecords = changes.recordKinds.size > 0;
    if (hasRecords || changes.syncLists.size > 0) {
      await this.refreshStatus();
    }
    if (hasRecords && this.getStatus().pendingCount > 0) {
      this.runner?.schedulePush();
    }
  }

  private async refreshStatus(): Promise<void> {
    const { dataStore } = this.dependencies;
    const { mode, runner } = this;
    if (runner === null) {
      this.status.setValue(createInactiveStatus(mode));
      return;
    }
    try {
      const stored = await dataStore.runRead(readStoredStatus);
      if (runner === this.runner) {
        this.status.setValue(
          createActiveStatus({
            mode,
            isReachable: this.isReachable(),
            stored,
            runner: runner.getState(),
          }),
        );
      }
    } catch (error) {
      console.warn('Reading the sync status failed', error);
    }
  }
}
