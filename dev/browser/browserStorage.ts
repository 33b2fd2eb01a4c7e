import { deleteDB, openDB, type DBSchema, type IDBPDatabase } from 'idb';
import type { SqlValue } from '../../src/platform/SqlDriver';

export interface SqlStatement {
  sql: string;
  parameters: SqlValue[];
}

interface BrowserStorageSchema extends DBSchema {
  files: { key: string; value: Uint8Array };
  secrets: { key: string; value: string };
  sqlSnapshot: { key: 'latest'; value: Uint8Array };
  /** One entry per transaction that was committed after the snapshot. */
  sqlJournal: { key: number; value: SqlStatement[] };
}

/** The IndexedDB database that holds everything a phone would store on disk. */
export type BrowserStorage = IDBPDatabase<BrowserStorageSchema>;

const STORAGE_NAME = 'asterism-preview';

export async function openBrowserStorage(): Promise<BrowserStorage> {
  const storage = await openDB<BrowserStorageSchema>(STORAGE_NAME, 1, {
    upgrade(database) {
      database.createObjectStore('files');
      database.createObjectStore('secrets');
      database.createObjectStore('sqlSnapshot');
      database.createObjectStore('sqlJournal', { autoIncrement: true });
    },
  });
  // An open connection would block `eraseBrowserStorage`.
  storage.addEventListener('versionchange', () => storage.close());
  return storage;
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
