import SQLite, {
  type SQLError,
  type SQLiteDatabase,
} from 'react-native-sqlite-storage';
import {
  CONNECTION_PRAGMAS,
  type SqlDriver,
  type SqlRow,
  type SqlValue,
} from '../SqlDriver';

export const DATABASE_NAME = 'asterism.db';

// This adapter uses the library's callback API. In promise mode, `openDatabase`
// resolves before the database is open and drops a failure.
export const nativeSqlDriver: SqlDriver = {
  async openConnection() {
    const database = await openDatabase();
    // The native connection outlives a JavaScript reload, possibly inside a
    // transaction. Without one, ROLLBACK fails, which is the usual case.
    await executeSql(database, 'ROLLBACK', []).catch(() => {});
    // The library enables WAL only on iOS. The pragma leaves Android's pool at
    // one connection, and Android resets the mode each time it opens the file.
    for (const pragma of CONNECTION_PRAGMAS) {
      await executeSql(database, pragma, []);
    }
    return {
      executeSql: (sql, parameters) => executeSql(database, sql, parameters),
    };
  },
};

function openDatabase(): Promise<SQLiteDatabase> {
  return new Promise((resolve, reject) => {
    // On iOS, device backups include `Library` and exclude the default location.
    SQLite.openDatabase(
      { name: DATABASE_NAME, location: 'Library' },
      resolve,
      error => reject(convertError(error)),
    );
  });
}

function executeSql(
  database: SQLiteDatabase,
  sql: string,
  parameters: readonly SqlValue[],
): Promise<SqlRow[]> {
  return new Promise((resolve, reject) => {
    database.executeSql(
      // Android selects typed binding by the statement's first word.
      sql.trim(),
      [...parameters],
      (result: SQLite.ResultSet) => resolve(result.rows.raw()),
      (error: SQLError) => reject(convertError(error)),
    );
  });
}

/** The library reports failures as plain objects. */
function convertError(error: SQLError): Error {
  return new Error(error.message);
}

declare module 'react-native-sqlite-storage' {
  interface SQLiteDatabase {
    // The published types give both callbacks a leading transaction parameter,
    // which the library passes only to statements inside `transaction`.
    executeSql(
      statement: string,
      parameters: SqlValue[],
      onSuccess: (result: ResultSet) => void,
      onError: (error: SQLError) => void,
    ): void;
  }
}
