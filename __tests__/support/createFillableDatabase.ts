import { createTestSqlDriver } from './createTestSqlDriver';

const WRITE_PATTERN = /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|ALTER)\s/;

/** A database whose writes fail once `disk.remainingWriteCount` is used up. */
export function createFillableDatabase() {
  const driver = createTestSqlDriver();
  const disk = { remainingWriteCount: Infinity };

  async function executeSql(sql, parameters) {
    if (WRITE_PATTERN.test(sql) && (disk.remainingWriteCount -= 1) < 0) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    return (await driver.openConnection()).executeSql(sql, parameters);
  }

  return { disk, sqlDriver: { openConnection: async () => ({ executeSql }) } };
}
