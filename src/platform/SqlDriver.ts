export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

/** A driver of a database file runs these outside a transaction, each time it opens the file. */
export const CONNECTION_PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  // In pages of 4 KB. Consecutive bulk writes change the same index pages, which one checkpoint copies once.
  'PRAGMA wal_autocheckpoint = 5000',
  // 16 MB. A transaction that outgrows the cache writes its pages several times.
  'PRAGMA cache_size = -16000',
  // A multi-row statement journals each page that it changes, by default to a file.
  'PRAGMA temp_store = MEMORY',
];

export interface SqlConnection {
  /** Executes one statement. Rejects with an `Error` when SQLite reports a failure. */
  executeSql(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
}

export interface SqlDriver {
  /** Opens the app's database, and creates it if it does not exist. */
  openConnection(): Promise<SqlConnection>;
}
