import { applyMigrations } from '../../src/database/applyMigrations';
import { Database } from '../../src/database/Database';
import { createTestSqlDriver } from '../support/createTestSqlDriver';

const CREATE_ITEMS = ['CREATE TABLE items (value INTEGER)'];
const INSERT_ITEM = ['INSERT INTO items VALUES (1)'];

async function createDatabase() {
  const database = new Database(await createTestSqlDriver().openConnection());
  const runMigrations = migrations =>
    database.runTransaction(sql => applyMigrations(sql, migrations));
  const selectRows = (statement, parameters?) =>
    database.runExclusive(sql => sql.selectRows(statement, parameters));
  await runMigrations([CREATE_ITEMS]);
  return { database, runMigrations, selectRows };
}

async function insertAndFail(sql) {
  await sql.executeStatement('INSERT INTO items VALUES (1)');
  throw new Error('Operation failed');
}

describe('the test driver', () => {
  test('runs SQLite 3.22', async () => {
    const { selectRows } = await createDatabase();

    expect(await selectRows('SELECT sqlite_version() AS version')).toEqual([
      { version: '3.22.0' },
    ]);
  });

  test('binds the parameters of a SELECT as strings', async () => {
    const { selectRows } = await createDatabase();

    expect(
      await selectRows('SELECT ? AS first, ? AS second', [5, null]),
    ).toEqual([{ first: '5', second: '' }]);
  });
});

describe('transactions', () => {
  test('rolls back when the operation throws', async () => {
    const { database, selectRows } = await createDatabase();

    await expect(database.runTransaction(insertAndFail)).rejects.toThrow(
      'Operation failed',
    );

    expect(await selectRows('SELECT * FROM items')).toEqual([]);
  });

  test('delays a read until the open transaction has ended', async () => {
    const { database, selectRows } = await createDatabase();

    const [, rows] = await Promise.all([
      database.runTransaction(async sql => {
        await sql.executeStatement('INSERT INTO items VALUES (1)');
        await sql.executeStatement('INSERT INTO items VALUES (2)');
      }),
      selectRows('SELECT * FROM items'),
    ]);

    expect(rows).toEqual([{ value: 1 }, { value: 2 }]);
  });
});

describe('statements past the parameter limit', () => {
  const values = Array.from({ length: 2500 }, (_, index) => index);
  const insertValues = sql =>
    sql.insertRows(
      'INSERT INTO items (value)',
      values.map(value => [value]),
    );

  test('inserts every row', async () => {
    const { database, selectRows } = await createDatabase();

    await database.runTransaction(insertValues);

    expect(await selectRows('SELECT count(*) AS row_count FROM items')).toEqual(
      [{ row_count: 2500 }],
    );
  });

  test('selects by every key', async () => {
    const { database } = await createDatabase();
    await database.runTransaction(insertValues);

    const rows = await database.runExclusive(sql =>
      sql.executeForKeys(
        values,
        keys => `SELECT * FROM items WHERE value IN (${keys})`,
      ),
    );

    expect(rows).toHaveLength(2500);
  });
});

describe('migrations', () => {
  test('applies each migration once', async () => {
    const { runMigrations, selectRows } = await createDatabase();

    await runMigrations([CREATE_ITEMS, INSERT_ITEM]);
    await runMigrations([CREATE_ITEMS, INSERT_ITEM]);

    expect(await selectRows('SELECT * FROM items')).toEqual([{ value: 1 }]);
  });

  test('changes nothing when a later migration fails', async () => {
    const { runMigrations, selectRows } = await createDatabase();

    await expect(
      runMigrations([CREATE_ITEMS, INSERT_ITEM, ['NOT SQL']]),
    ).rejects.toThrow('syntax error');

    expect(await selectRows('SELECT * FROM items')).toEqual([]);
    expect(await selectRows('PRAGMA user_version')).toEqual([
      { user_version: 1 },
    ]);
  });

  test('refuses a database that a newer app wrote', async () => {
    const { runMigrations } = await createDatabase();

    await expect(runMigrations([])).rejects.toMatchObject({
      messageKey: 'storage.newerDatabase',
    });
  });
});
