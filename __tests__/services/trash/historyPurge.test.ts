import { VersionRepository } from '../../../src/repositories/VersionRepository';
import { createTrashContext } from '../../support/createTrashContext';
import { PNG_BYTES } from '../../support/sampleImage';

/** A live record with one earlier version, which alone uses an image. */
async function createHistoryContext() {
  const context = await createTrashContext();
  const record = await context.createObject('record', 'Logo');
  await context.assetService.runWithNewAssets(async storeImage => {
    const fields = { photo: { assetKey: await storeImage(PNG_BYTES) } };
    await context.dataStore.runWrite(({ sql, currentTime }) =>
      new VersionRepository(sql).insertVersions(
        [{ ...record, fields }],
        'edit',
        currentTime,
      ),
    );
  });
  return { ...context, record };
}

test('emptying Trash keeps the versions of a live object', async () => {
  const context = await createHistoryContext();

  await context.trashService.emptyTrash();

  expect(await context.countRows('object_versions')).toBe(1);
});

test('emptying Trash deletes the versions of a deleted object', async () => {
  const context = await createHistoryContext();
  await context.trashService.deleteObjects([context.record.id]);

  await context.trashService.emptyTrash();

  expect(await context.countRows('object_versions')).toBe(0);
});

test('keeps an image that only a version uses', async () => {
  const context = await createHistoryContext();
  context.advanceDays(29);

  await context.trashService.purgeExpiredData();

  expect(await context.assetService.listStoredKeys()).toHaveLength(1);
});

test('purges a version older than 30 days, with its image', async () => {
  const context = await createHistoryContext();
  context.advanceDays(31);

  await context.trashService.purgeExpiredData();

  expect(await context.countRows('object_versions')).toBe(0);
  expect(await context.assetService.listStoredKeys()).toEqual([]);
});
