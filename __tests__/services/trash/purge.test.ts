import { START_TIME } from '../../support/createTestContext';
import { createTrashContext } from '../../support/createTrashContext';
import { PNG_BYTES } from '../../support/sampleImage';

describe('after the retention period', () => {
  test.each([
    [29, ['Draft']],
    [30, []],
  ])('on day %d Trash holds %j', async (dayCount, expected) => {
    const context = await createTrashContext();
    await context.createDeletedObject('note', 'Draft');
    context.advanceDays(dayCount);

    await context.trashService.purgeExpiredData();

    expect(await context.listTrashTitles()).toEqual(expected);
  });

  test('counts from when this device stored the deletion', async () => {
    const context = await createTrashContext();
    const note = await context.createObject('note', 'Draft');
    context.advanceDays(40);
    await context.objectService.updateObject(note.id, object => ({
      ...object,
      deletedAt: START_TIME,
    }));

    await context.trashService.purgeExpiredData();

    expect(await context.listTrashTitles()).toEqual(['Draft']);
  });

  test('purges a universe with more objects than one batch', async () => {
    const context = await createTrashContext({ entitlement: 'full' });
    await context.createObjects('note', 501);
    await context.deleteUniverse();
    context.advanceDays(30);

    await context.trashService.purgeExpiredData();

    expect(await context.countRows('objects')).toBe(0);
    expect(await context.countRows('object_bodies')).toBe(0);
    expect(await context.countRows('universes')).toBe(0);
  });

  test('purges a deleted link', async () => {
    const context = await createTrashContext();
    const [source, target] = await context.createObjects('task', 2);
    const link = await context.linkService.createLink(
      source.id,
      target.id,
      'reference',
    );
    await context.linkService.deleteLink(link.id);
    context.advanceDays(30);

    await context.trashService.purgeExpiredData();

    expect(await context.countRows('links')).toBe(0);
  });

  test('retains a custom type that an object in Trash still needs', async () => {
    const context = await createTrashContext();
    await context.createDeletedType('Unused');
    const clientType = await context.createDeletedType('Client');
    context.advanceDays(30);
    await context.createDeletedObject(clientType.id, 'Kiln');

    await context.trashService.purgeExpiredData();

    expect(await context.customTypeService.listAllTypes()).toMatchObject([
      { name: 'Client' },
    ]);
  });

  test('retains a deleted universe that holds a live object', async () => {
    const context = await createTrashContext();
    await context.deleteUniverse();
    await context.createObject('note', 'From another device');
    context.advanceDays(30);

    await context.trashService.purgeExpiredData();

    expect(await context.countRows('universes')).toBe(1);
  });
});

describe('on request', () => {
  test('keeps the revision as a tombstone', async () => {
    const context = await createTrashContext();
    const { id } = await context.createDeletedObject('note', 'Draft');

    await context.trashService.purgeEntry({ kind: 'object', id });

    expect(
      await context.selectRows(
        'SELECT deleted_at, deletion_stored_at, dirty FROM record_revisions WHERE id = ?',
        [id],
      ),
    ).toEqual([{ deleted_at: START_TIME, deletion_stored_at: null, dirty: 1 }]);
  });

  test('replaces the links of a purged object with tombstones', async () => {
    const context = await createTrashContext();
    const [source, target] = await context.createObjects('task', 2);
    await context.linkService.createLink(source.id, target.id, 'reference');
    await context.trashService.deleteObjects([target.id]);

    await context.trashService.purgeEntry({ kind: 'object', id: target.id });

    expect(await context.countRows('links')).toBe(0);
    expect(
      await context.selectRows(
        "SELECT deleted_at FROM record_revisions WHERE kind = 'link'",
      ),
    ).toEqual([{ deleted_at: START_TIME }]);
  });

  test('ignores an object that has been restored', async () => {
    const context = await createTrashContext();
    const { id } = await context.createDeletedObject('note', 'Draft');
    await context.trashService.restoreObjects([id]);

    await context.trashService.purgeEntry({ kind: 'object', id });

    expect(await context.objectService.findObject(id)).toMatchObject({
      title: 'Draft',
    });
  });

  test('purges the earlier deletions of a universe, and no others', async () => {
    const context = await createTrashContext();
    const otherUniverse = await context.createUniverse('Home');
    await context.createDeletedObject('note', 'In Home', {
      universeId: otherUniverse.id,
    });
    await context.createDeletedObject('note', 'In Studio');
    context.advanceDays(1);
    await context.deleteUniverse();

    await context.trashService.purgeEntry({
      kind: 'universe',
      id: context.universe.id,
    });

    expect(await context.selectRows('SELECT title FROM objects')).toEqual([
      { title: 'In Home' },
    ]);
  });

  test('deletes only the images that no other object uses', async () => {
    const context = await createTrashContext();
    const sharedKey = await context.assetService.runWithNewAssets(
      async storeImage => {
        const logo = { assetKey: await storeImage(PNG_BYTES) };
        const photo = { assetKey: await storeImage(PNG_BYTES) };
        await context.createDeletedObject('record', 'Deleted', {
          fields: { logo, photo },
        });
        await context.createObject('record', 'Live', { fields: { logo } });
        return logo.assetKey;
      },
    );

    await context.trashService.emptyTrash();

    expect(await context.assetService.listStoredKeys()).toEqual([sharedKey]);
  });
});
