import {
  hashContent,
  listStaleTables,
} from '../../bench/faults/kill/invariants';
import { importVault, SCENARIOS } from '../../bench/faults/kill/scenarios';
import { openDevice } from '../../bench/faults/openDevice';
import { createFillableDatabase } from '../support/createFillableDatabase';
import { createTestSqlDriver } from '../support/createTestSqlDriver';

test.each([
  ['edits', 10],
  ['edits', 45],
  ['import', 8],
  ['restore', 15],
])(
  '%s: a failure after %d statements leaves the acknowledged writes only',
  async (name, statementCount) => {
    const { disk, sqlDriver } = createFillableDatabase();
    const device = await openDevice({ sqlDriver }, 1);
    await SCENARIOS[name].storeInitialData(device);
    const writes = SCENARIOS[name].runOperation(device);
    let acknowledgedHash;
    disk.remainingWriteCount = statementCount;

    await expect(async () => {
      do {
        acknowledgedHash = await hashContent(device);
      } while (!(await writes.next()).done);
    }).rejects.toMatchObject({ reason: 'full' });

    disk.remainingWriteCount = Infinity;
    expect(await hashContent(device)).toBe(acknowledgedHash);
    expect(await listStaleTables(device)).toEqual([]);
  },
);

test('the rebuild check names a stale table', async () => {
  const device = await openDevice({ sqlDriver: createTestSqlDriver() }, 1);
  await importVault(device);

  await device.dataStore.runRead(sql =>
    sql.executeStatement('DELETE FROM title_search WHERE docid = 1'),
  );

  expect(await listStaleTables(device)).toEqual(['title_search']);
});
