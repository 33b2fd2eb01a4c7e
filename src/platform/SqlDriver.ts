export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /** Executes one statement. Rejects with an `Error` when SQLite reports a failure. */
  executeSql(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
}

export interface SqlDriver {
  /** Opens the app's database, and creates it if it does not exist. */
  openConnection(): Promise<SqlConnection>;
}
