import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { createMemoryDocument } from '../../dev/node/MemoryDocumentPicker';
import { Database, openDatabase } from '../../src/database/Database';
import { applyMigrations } from '../../src/database/applyMigrations';
import { MIGRATIONS } from '../../src/database/migrations';
import { shareRecoveryCopy } from '../../src/services/backup/shareRecoveryCopy';
import { createServices } from '../../src/services/createServices';
import { createFillableDatabase } from '../support/createFillableDatabase';
import { createTestContext } from '../support/createTestContext';
import { createTestSqlDriver } from '../support/createTestSqlDriver';
import { createImage, planRestore, restoreFile } from '../support/exportFiles';
import { PNG_BYTES } from '../support/sampleImage';

afterEach(() => jest.restoreAllMocks());

async function createRecoveryCopy(platform) {
  await shareRecoveryCopy(platform);
  return platform.fileStorage.readFile('cache/shared/Asterism-recovery.zip');
}

/** Returns a platform whose database has the context's data, with `tableName` unreadable. */
async function damageTable({ platform, selectRows }, tableName: string) {
  await selectRows('PRAGMA writable_schema = ON');
  // The page of a table with row ids is invalid for one without.
  await selectRows(
    `UPDATE sqlite_master SET rootpage = (SELECT rootpage FROM sqlite_master WHERE name = 'objects')
      WHERE name = ?`,
    [tableName],
  );
  const sqlDriver = createTestSqlDriver(platform.sqlDriver.exportDatabase());
  return { ...platform, sqlDriver };
}

test('a damaged database is reported as damaged', async () => {
  const platform = await damageTable(await createTestContext(), 'preferences');

  const result = createServices(platform);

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

  const files = unzipSync(await createRecoveryCopy(context.platform));

  expect(databaseBytes.equals(files['asterism.db'])).toBe(true);
  expect(files[`assets/${body.assetKey}.image`]).toEqual(PNG_BYTES);
});

test('a backup in the recovery copy of a damaged database can be restored', async () => {
  const context = await createTestContext();
  const { body } = await createImage(context);
  const platform = await damageTable(context, 'preferences');
  const files = unzipSync(await createRecoveryCopy(platform));
  const newDevice = await createTestContext();

  await restoreFile(newDevice, files['Backups/Studio.zip']);

  expect(await newDevice.selectRows('SELECT title FROM objects')).toEqual([
    { title: 'Kiln' },
  ]);
  expect(await newDevice.assetService.readAsset(body.assetKey)).toEqual(
    PNG_BYTES,
  );
});

test('a recovery copy names the universe that it could not back up', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const context = await createTestContext();
  await context.createUniverse('Home');
  await context.createObject('note', 'Glazes');
  await context.selectRows("UPDATE objects SET fields = '{'");

  const files = unzipSync(await createRecoveryCopy(context.platform));

  expect(Object.keys(files)).toEqual([
    'Backups/Home.zip',
    'How to restore.txt',
  ]);
  expect(strFromU8(files['How to restore.txt'])).toContain(
    'Left out as unreadable: Studio.',
  );
});

test('a recovery copy says when the database cannot be read at all', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { platform } = await createTestContext();
  const openConnection = () =>
    Promise.reject(new Error('file is not a database'));

  const summary = await shareRecoveryCopy({
    ...platform,
    sqlDriver: { openConnection },
  });

  expect(summary).toMatchObject({
    isComplete: false,
    title: 'No universe could be read',
  });
});

test('Restore explains a recovery copy', async () => {
  const context = await createTestContext();

  const result = planRestore(
    context,
    await createRecoveryCopy(context.platform),
  );

  await expect(result).rejects.toMatchObject({
    messageKey: 'restore.errors.recoveryCopy',
  });
});
