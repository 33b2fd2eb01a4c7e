import type { ApiClient } from '../../api/ApiClient';
import { splitIntoChunks } from '../../models/arrays';
import type { ChangeSet } from '../../models/ChangeSet';
import { ObservableValue } from '../../models/ObservableValue';
import {
  syncModePreference,
  type Rejection,
  type SyncMode,
} from '../../models/sync';
import type { NetworkStatus } from '../../platform/NetworkStatus';
import { PreferenceRepository } from '../../repositories/PreferenceRepository';
import { RevisionRepository } from '../../repositories/RevisionRepository';
import { UnsupportedRecordRepository } from '../../repositories/UnsupportedRecordRepository';
import type { AccountService } from '../account/AccountService';
import { CloudTransport } from './CloudTransport';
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

  async setMode(mode: SyncMode): Promise<void> {
    try {
      await this.dependencies.dataStore.runWrite(async transaction => {
        const storedMode = await new PreferenceRepository(
          transaction.sql,
        ).getValue(syncModePreference);
        if (mode !== storedMode) {
          this.runner?.closeConnection();
          await transaction.savePreference(syncModePreference, mode);
          await resetSyncState(transaction);
        }
      });
      this.mode = mode;
    } finally {
      await this.replaceRunner();
    }
  }

  /** Lists the first of the status's `rejectedCount` items. */
  listRejections(): Promise<Rejection[]> {
    return this.dependencies.dataStore.runRead(listRejections);
  }

  /** Counts what may exist only on this device. Unlike the status, it also counts while signed out. */
  async countUnsyncedChanges(): Promise<number> {
    const stored = await this.dependencies.dataStore.runRead(readStoredStatus);
    return stored.waitingCount + stored.rejectedCount;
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

  private createTransport(): SyncTransport | null {
    const { accountService, apiClient } = this.dependencies;
    const session = accountService.getSession();
    return this.mode === 'cloud' && session !== null
      ? new CloudTransport(apiClient, session)
      : null;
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
    const { networkStatus } = this.dependencies;
    this.runner?.setAutomatic(this.isStarted && networkStatus.isOnline());
    return this.refreshStatus();
  }

  private async handleCommit(changes: ChangeSet): Promise<void> {
    const hasRecords = changes.recordKinds.size > 0;
    if (hasRecords || changes.syncLists.size > 0) {
      await this.refreshStatus();
    }
    if (hasRecords && this.getStatus().waitingCount > 0) {
      this.runner?.schedulePush();
    }
  }

  private async refreshStatus(): Promise<void> {
    const { dataStore, networkStatus } = this.dependencies;
    const { mode, runner } = this;
    if (runner === null) {
      this.status.setValue(createInactiveStatus(mode));
      return;
    }
    try {
      const stored = await dataStore.runRead(readStoredStatus);
      if (runner === this.runner) {
        const isOnline = networkStatus.isOnline();
        this.status.setValue(
          createActiveStatus({
            mode,
            isOnline,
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
