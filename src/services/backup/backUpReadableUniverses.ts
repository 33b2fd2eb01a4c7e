import { Database } from '../../database/Database';
import type { Universe } from '../../models/records';
import type { FilePath } from '../../platform/FileStorage';
import type { Platform } from '../../platform/Platform';
import { UniverseRepository } from '../../repositories/UniverseRepository';
import { AssetService } from '../assets/AssetService';
import { EditingService } from '../editing/EditingService';
import { ExportService } from '../export/ExportService';
import { DataStore } from '../objects/DataStore';

const BACKUP_PATH = 'cache/exports/recovery';

export interface RecoveryResult {
  backupCount: number;
  /** Empty when not even the list of universes can be read. */
  unreadableNames: string[];
}

interface RecoverySource {
  exportService: ExportService;
  universes: Universe[];
}

/** Runs no migration and writes nothing, so it needs no device id. */
async function openSource(platform: Platform): Promise<RecoverySource> {
  const { clock, fileStorage, idGenerator, sqlDriver } = platform;
  const database = new Database(await sqlDriver.openConnection());
  const dataStore = new DataStore({
    database,
    clock,
    idGenerator,
    deviceId: '',
  });
  const editingService = new EditingService(dataStore, clock, idGenerator);
  const assetService = new AssetService(
    dataStore,
    fileStorage,
    idGenerator,
    editingService,
  );
  return {
    exportService: new ExportService({
      assetService,
      dataStore,
      editingService,
      platform,
    }),
    universes: await dataStore.runRead(sql =>
      new UniverseRepository(sql).listVisibleUniverses(),
    ),
  };
}

function reportReadError(error: unknown): null {
  console.error(error);
  return null;
}

/** For a database that fails at start-up. The file at `path` is deleted once `visitBackup` has settled. */
export async function backUpReadableUniverses(
  platform: Platform,
  visitBackup: (universeName: string, path: FilePath) => Promise<void>,
): Promise<RecoveryResult> {
  const { fileStorage } = platform;
  const result: RecoveryResult = { backupCount: 0, unreadableNames: [] };
  const source = await openSource(platform).catch(reportReadError);
  if (source === null) {
    return result;
  }
  for (const { id: universeId, name } of source.universes) {
    try {
      await source.exportService.runExport(
        { subject: { kind: 'universe', universeId }, format: 'backup' },
        {},
        ({ path }) => fileStorage.moveFile(path, BACKUP_PATH),
      );
    } catch (error) {
      reportReadError(error);
      result.unreadableNames.push(name);
      continue;
    }
    try {
      await visitBackup(name, BACKUP_PATH);
    } finally {
      await fileStorage.deleteFile(BACKUP_PATH);
    }
    result.backupCount += 1;
  }
  return result;
}
