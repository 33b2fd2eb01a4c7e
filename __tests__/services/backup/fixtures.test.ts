import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync } from 'fflate';
import { describeUniverse } from '../../../dev/fixtures/describeUniverse';
import { createEmptyTestContext } from '../../support/createTestContext';
import { createTestSqlDriver } from '../../support/createTestSqlDriver';
import { restoreFile } from '../../support/exportFiles';

// `npm run generate:fixtures` writes the directory of the current version.
const RELEASES_DIRECTORY = join(__dirname, '../../fixtures/releases');
const SCHEMA_QUERY =
  "SELECT name, sql FROM sqlite_master WHERE name NOT LIKE 'sqlite_%' ORDER BY name";

describe.each(readdirSync(RELEASES_DIRECTORY))('version %s', version => {
  function readFixture(name) {
    return readFileSync(join(RELEASES_DIRECTORY, version, name));
  }

  async function openStorage() {
    const { 'database.sqlite': database, ...files } = unzipSync(
      new Uint8Array(readFixture('storage.zip')),
    );
    const context = await createEmptyTestContext({
      platform: { sqlDriver: createTestSqlDriver(database) },
    });
    for (const [path, bytes] of Object.entries(files)) {
      await context.platform.fileStorage.writeFile(path, bytes);
    }
    return context;
  }

  const expectedContent = JSON.parse(String(readFixture('expected.json')));

  test('the stored database opens with all its records and images', async () => {
    const { services, universeService } = await openStorage();
    const [studio] = await universeService.listUniverses();

    expect(await describeUniverse(services, studio.id)).toMatchObject(
      expectedContent,
    );
  });

  test('the stored database migrates to the schema of a new one', async () => {
    const stored = await openStorage();
    const emptyContext = await createEmptyTestContext();

    expect(await stored.selectRows(SCHEMA_QUERY)).toEqual(
      await emptyContext.selectRows(SCHEMA_QUERY),
    );
  });

  test('the backup restores with all its records and images', async () => {
    const context = await createEmptyTestContext({ entitlement: 'full' });

    const { universe } = await restoreFile(context, readFixture('backup.zip'));

    expect(await describeUniverse(context.services, universe.id)).toMatchObject(
      expectedContent,
    );
  });
});
