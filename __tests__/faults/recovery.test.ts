import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { createMemoryDocument } from '../../dev/node/MemoryDocumentPicker';
import { Database, openDatabase } from '../../src/database/Database';
import { applyMigrations } from '../../src/database/applyMigrations';
import { MIGRATIONS } from '../../src/database/migrations';
import { shareRecoveryCopy } from '../../src/services/backup/shareRecoveryCopy';
import { createServices } from '../../src/services/createServices';
import { createFillableDatabase } from '../support/createFillableDatabase';
import { createTestContext } from '../support/createTestContext';
import { createTestSqlDriver } from '../support/createTestSqlDriver';
import { createImage } from '../support/exportFiles';
import { PNG_BYTES } from '../support/sampleImage';

test('a damaged database is reported as damaged', async () => {
  const { platform, selectRows } = await createTestContext();
  await selectRows('PRAGMA writable_schema = ON');
  // The page of a table with row ids is invalid for one without.
  await selectRows(
    `UPDATE sqlite_master SET rootpage = (SELECT rootpage FROM sqlite_master WHERE name = 'objects')
      WHERE name = 'preferences'`,
  );
  const sqlDriver = createTestSqlDriver(platform.sqlDriver.exportDatabase());

  const result = createServices({ ...platform, sqlDriver });

  await expect(result).rejects.toMatchObject({
    messageKey: 'storage.device.damaged',
  });
});

test.each([0, 7, 20])(
  'a migration that fails after %d statements can be retried with its data',
  async statementCount => {
    const { disk, sqlDriver } = createFillableDatabase();
    await new Database(await sqlDriver.openConnection()).runTransaction(
      async sql => {
        await applyMigrations(sql, MIGRATIONS.slice(0, 1));
        await sql.executeStatement("INSERT INTO preferences VALUES ('a', 'b')");
      },
    );
    disk.remainingWriteCount = statementCount;
    await expect(openDatabase(sqlDriver)).rejects.toMatchObject({
      reason: 'full',
    });
    disk.remainingWriteCount = Infinity;

    const database = await openDatabase(sqlDriver);

    expect(
      await database.runExclusive(sql =>
        sql.selectRows('SELECT * FROM preferences'),
      ),
    ).toEqual([{ key: 'a', value: 'b' }]);
  },
);

// No test can run the Java, and without this handler Android deletes the file.
test('the SQLite patch replaces the error handler of Android', () => {
  const { version } = require('react-native-sqlite-storage/package.json');

  const patch = readFileSync(
    `patches/react-native-sqlite-storage+${version}.patch`,
    'utf8',
  );

  expect(patch).toContain('null, openFlags, corruptDatabase -> {});');
});

test('a recovery copy holds the database and the images unchanged', async () => {
  const databaseBytes = Buffer.alloc(300_000, 'clay pots');
  const listFiles = async () => [
    createMemoryDocument('asterism.db', databaseBytes),
  ];
  const context = await createTestContext({
    platform: { databaseFiles: { listFiles } },
  });
  const { body } = await createImage(context);

  await shareRecoveryCopy(context.platform);

  const files = unzipSync(
    await context.platform.fileStorage.readFile(
      'cache/shared/Asterism-recovery.zip',
    ),
  );
  expect(databaseBytes.equals(files['asterism.db'])).toBe(true);
  expect(files[`assets/${body.assetKey}.image`]).toEqual(PNG_BYTES);
});
