// The library's own JavaScript runs here, with its patch, over a mocked native module.
const mockNativeModule = {
  open: jest.fn(),
  backgroundExecuteSqlBatch: jest.fn(),
};

jest.mock('react-native', () => ({
  NativeModules: { SQLite: mockNativeModule },
}));

const { open, backgroundExecuteSqlBatch: executeBatch } = mockNativeModule;

let sqlDriver;

beforeEach(() => {
  // The library caches open databases in module state.
  jest.resetModules();
  jest.resetAllMocks();
  sqlDriver =
    require('../../src/platform/native/nativeSqlDriver').nativeSqlDriver;
  open.mockImplementation((_options, onSuccess) => onSuccess());
  mockStatementResult('success', {});
});

// The library sends `SELECT 1` before each statement, in the same batch.
function createBatchHandler(type, result) {
  return (_batch, onSuccess) =>
    onSuccess([
      { type: 'success', result: {} },
      { type, result },
    ]);
}

function mockStatementResult(type, result) {
  executeBatch.mockImplementation(createBatchHandler(type, result));
}

function getExecutedStatements() {
  return executeBatch.mock.calls.map(([batch]) => batch.executes[1]);
}

test('opens the database in a directory that iOS backs up', async () => {
  await sqlDriver.openConnection();

  expect(open.mock.calls[0][0]).toMatchObject({
    name: 'asterism.db',
    dblocation: 'libs',
  });
});

test('rejects when the database cannot be opened', async () => {
  open.mockImplementation((_options, _onSuccess, onError) =>
    onError('Unable to open DB'),
  );

  await expect(sqlDriver.openConnection()).rejects.toThrow(
    'Could not open database',
  );
});

test('rolls back a transaction that a JavaScript reload left open', async () => {
  await sqlDriver.openConnection();

  expect(getExecutedStatements()[0].sql).toBe('ROLLBACK');
});

test('enables write-ahead logging outside any transaction', async () => {
  await sqlDriver.openConnection();

  expect(getExecutedStatements()[1].sql).toBe('PRAGMA journal_mode = WAL');
});

test('opens when there is no transaction to roll back', async () => {
  executeBatch.mockImplementationOnce(
    createBatchHandler('error', { message: 'no transaction is active' }),
  );

  await expect(sqlDriver.openConnection()).resolves.toHaveProperty(
    'executeSql',
  );
});

test('returns the rows of a query', async () => {
  const connection = await sqlDriver.openConnection();
  mockStatementResult('success', { rows: [{ id: 1 }, { id: 2 }] });

  expect(await connection.executeSql('SELECT id FROM items', [])).toEqual([
    { id: 1 },
    { id: 2 },
  ]);
});

test('returns no rows for a write', async () => {
  const connection = await sqlDriver.openConnection();

  expect(await connection.executeSql('DELETE FROM items', [])).toEqual([]);
});

test('sends the parameters with a statement that starts at its keyword', async () => {
  const connection = await sqlDriver.openConnection();

  await connection.executeSql('\n  INSERT INTO items VALUES (?, ?, ?)', [
    'a',
    1,
    null,
  ]);

  expect(getExecutedStatements().at(-1)).toMatchObject({
    sql: 'INSERT INTO items VALUES (?, ?, ?)',
    params: ['a', 1, null],
  });
});

test('rejects a failed statement with an Error', async () => {
  const connection = await sqlDriver.openConnection();
  mockStatementResult('error', { message: 'no such table: items' });

  const result = connection.executeSql('SELECT id FROM items', []);

  await expect(result).rejects.toStrictEqual(new Error('no such table: items'));
});

test('rejects when the whole native batch fails', async () => {
  const connection = await sqlDriver.openConnection();
  executeBatch.mockImplementation((_batch, _onSuccess, onError) =>
    onError('database has been closed'),
  );

  await expect(connection.executeSql('SELECT 1', [])).rejects.toThrow(
    'database has been closed',
  );
});
