import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import type { SqlDriver } from '../../src/platform/SqlDriver';
import { readSnapshot, type BrowserStorage } from './browserStorage';
import {
  executeStatement,
  JournalingSqlConnection,
} from './JournalingSqlConnection';

/**
 * SQLite in WebAssembly, persisted as a snapshot plus a journal of later writes.
 * With a journal, the cost of a commit does not grow with the database.
 */
export function createBrowserSqlDriver(storage: BrowserStorage): SqlDriver {
  return {
    async openConnection() {
      const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
      const database = new sqlJs.Database(await readSnapshot(storage));
      await checkpointJournal(database, storage);
      return new JournalingSqlConnection(database, statements =>
        storage.add('sqlJournal', statements),
      );
    },
  };
}

/** Replays the journal into `database`, then replaces it with a new snapshot. */
async function checkpointJournal(
  database: Database,
  storage: BrowserStorage,
): Promise<void> {
  const statements = (await storage.getAll('sqlJournal')).flat();
  statements.forEach(statement => executeStatement(database, statement));

  const snapshot = new Blob([database.export() as Uint8Array<ArrayBuffer>]);
  const transaction = storage.transaction(
    ['sqlSnapshot', 'sqlJournal'],
    'readwrite',
  );
  await Promise.all([
    transaction.objectStore('sqlSnapshot').put(snapshot, 'latest'),
    transaction.objectStore('sqlJournal').clear(),
    transaction.done,
  ]);
}
