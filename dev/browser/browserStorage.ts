import { deleteDB, openDB, type DBSchema, type IDBPDatabase } from 'idb';
import type { SqlValue } from '../../src/platform/SqlDriver';

export interface SqlStatement {
  sql: string;
  parameters: SqlValue[];
}

interface BrowserStorageSchema extends DBSchema {
  files: { key: string; value: Uint8Array };
  secrets: { key: string; value: string };
  /** A Blob, because Chromium refuses a byte array the size of a database of 100,000 objects. */
  sqlSnapshot: { key: 'latest'; value: Blob };
  /** One entry per transaction that was committed after the snapshot. */
  sqlJournal: { key: number; value: SqlStatement[] };
}

/** The IndexedDB database that holds everything a phone would store on disk. */
export type BrowserStorage = IDBPDatabase<BrowserStorageSchema>;

export const STORAGE_NAME = 'asterism-preview';

export const STORE_DEFINITIONS = [
  { name: 'files', autoIncrement: false },
  { name: 'secrets', autoIncrement: false },
  { name: 'sqlSnapshot', autoIncrement: false },
  { name: 'sqlJournal', autoIncrement: true },
] as const;

export async function openBrowserStorage(): Promise<BrowserStorage> {
  const storage = await openDB<BrowserStorageSchema>(STORAGE_NAME, 1, {
    upgrade(database) {
      for (const { name, autoIncrement } of STORE_DEFINITIONS) {
        database.createObjectStore(name, { autoIncrement });
      }
    },
  });
  // An open connection would block `eraseBrowserStorage`.
  storage.addEventListener('versionchange', () => storage.close());
  return storage;
}

/** Returns no bytes before the first start. */
export async function readSnapshot(
  storage: BrowserStorage,
): Promise<Uint8Array> {
  const snapshot = await storage.get('sqlSnapshot', 'latest');
  return new Uint8Array(await new Response(snapshot).arrayBuffer());
}

/** Deletes all data. A running app loses its connection and must be reloaded. */
export async function eraseBrowserStorage(): Promise<void> {
  await deleteDB(STORAGE_NAME);
}

/**
 * Resolves when no other tab uses the storage, and holds the lock until this page
 * unloads. Two tabs would append conflicting transactions to the SQL journal.
 */
export function acquireStorageLock(): Promise<void> {
  return new Promise(resolve => {
    navigator.locks.request(STORAGE_NAME, () => {
      resolve();
      return new Promise(() => {});
    });
  });
}
