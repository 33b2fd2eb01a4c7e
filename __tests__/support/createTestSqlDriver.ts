import {
  createAndroidSqlDriver,
  type ClosableSqlDriver,
} from '../../dev/node/androidSqlDriver';

const openDrivers: ClosableSqlDriver[] = [];

function closeDatabases() {
  openDrivers.splice(0).forEach(driver => driver.closeDatabase());
}

// All databases of a Jest worker share one fixed-size SQLite heap.
beforeEach(closeDatabases);
afterAll(closeDatabases);

/** A SQLite 3.22 database, empty by default, that is closed after the test. */
export function createTestSqlDriver(fileBytes?: Uint8Array) {
  const sqlDriver = createAndroidSqlDriver(fileBytes);
  openDrivers.push(sqlDriver);
  return sqlDriver;
}
