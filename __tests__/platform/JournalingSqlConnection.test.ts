import initSqlJs from 'sql.js';
import {
  executeStatement,
  JournalingSqlConnection,
} from '../../dev/browser/JournalingSqlConnection';

let sqlJs;
let connection;
let journal;
let saveTransaction;

beforeEach(async () => {
  sqlJs = await initSqlJs();
  journal = [];
  saveTransaction = jest.fn(async statements => journal.push(...statements));
  connection = new JournalingSqlConnection(
    new sqlJs.Database(),
    saveTransaction,
  );
  await executeStatements(['CREATE TABLE items (id INTEGER UNIQUE)']);
});

async function executeStatements(statements) {
  for (const sql of statements) {
    await connection.executeSql(sql, []);
  }
}

function listReplayedItems() {
  const database = new sqlJs.Database();
  journal.forEach(statement => executeStatement(database, statement));
  return executeStatement(database, {
    sql: 'SELECT id FROM items',
    parameters: [],
  });
}

test('the journal reproduces a committed transaction', async () => {
  await executeStatements(['BEGIN', 'INSERT INTO items VALUES (1)', 'COMMIT']);

  expect(listReplayedItems()).toEqual([{ id: 1 }]);
});

test('lets a timer run during a long transaction', async () => {
  const handleTimeout = jest.fn();
  await executeStatements(['BEGIN']);
  const laterTime = performance.now() + 1000;
  jest.spyOn(performance, 'now').mockReturnValueOnce(laterTime);
  setTimeout(handleTimeout);

  await executeStatements(['INSERT INTO items VALUES (1)']);

  expect(handleTimeout).toHaveBeenCalledTimes(1);
});

test('the journal omits a rolled-back transaction', async () => {
  await executeStatements([
    'BEGIN',
    'INSERT INTO items VALUES (1)',
    'ROLLBACK',
  ]);
  await executeStatements(['BEGIN', 'INSERT INTO items VALUES (2)', 'COMMIT']);

  expect(listReplayedItems()).toEqual([{ id: 2 }]);
});

test('the journal includes a write that starts with WITH', async () => {
  await executeStatements([
    'WITH ids AS (SELECT 3) INSERT INTO items SELECT * FROM ids',
  ]);

  expect(listReplayedItems()).toEqual([{ id: 3 }]);
});

test('a read-only transaction saves nothing', async () => {
  saveTransaction.mockClear();

  await executeStatements(['BEGIN', 'SELECT id FROM items', 'COMMIT']);

  expect(saveTransaction).not.toHaveBeenCalled();
});

test('a transaction that cannot be saved can still be rolled back', async () => {
  saveTransaction.mockRejectedValueOnce(new Error('Quota exceeded'));
  const result = executeStatements([
    'BEGIN',
    'INSERT INTO items VALUES (1)',
    'COMMIT',
  ]);
  await expect(result).rejects.toThrow('Quota exceeded');

  await executeStatements(['ROLLBACK']);

  expect(await connection.executeSql('SELECT id FROM items', [])).toEqual([]);
});
