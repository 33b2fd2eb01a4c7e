import {
  createTestContext,
  START_TIME,
  type TestContext,
} from '../../support/createTestContext';
import { PNG_BYTES } from '../../support/sampleImage';

function createRecordWithImage({ assetService, createObject }: TestContext) {
  return assetService.runWithNewAssets(async storeImage => {
    const photo = { assetKey: await storeImage(PNG_BYTES) };
    return createObject('record', 'Lamp', { fields: { photo } });
  });
}

test('reads a stored image by its asset key', async () => {
  const { assetService } = await createTestContext();

  const assetKey = await assetService.runWithNewAssets(storeImage =>
    storeImage(PNG_BYTES),
  );

  expect(await assetService.readAsset(assetKey)).toEqual(PNG_BYTES);
});

test('stores an image of exactly 20 MB', async () => {
  const { assetService } = await createTestContext();
  const bytes = new Uint8Array(20 * 1024 * 1024);
  bytes.set(PNG_BYTES);

  const assetKey = await assetService.runWithNewAssets(storeImage =>
    storeImage(bytes),
  );

  expect(await assetService.listStoredKeys()).toEqual([assetKey]);
});

test.each([
  ['assets.unsupportedImage', new TextEncoder().encode('<svg></svg>')],
  ['assets.imageTooLarge', new Uint8Array(20 * 1024 * 1024 + 1)],
])('rejects an invalid image with %s', async (messageKey, bytes) => {
  const { assetService } = await createTestContext();

  const result = assetService.runWithNewAssets(storeImage => storeImage(bytes));

  await expect(result).rejects.toMatchObject({ messageKey });
});

test('deletes an asset that no object uses', async () => {
  const { assetService } = await createTestContext();
  await assetService.runWithNewAssets(storeImage => storeImage(PNG_BYTES));

  await assetService.deleteUnusedAssets();

  expect(await assetService.listStoredKeys()).toEqual([]);
});

test('retains the asset of an object in Trash', async () => {
  const context = await createTestContext();
  const record = await createRecordWithImage(context);
  await context.objectService.updateObject(record.id, object => ({
    ...object,
    deletedAt: START_TIME,
  }));

  await context.assetService.deleteUnusedAssets();

  expect(await context.assetService.listStoredKeys()).toHaveLength(1);
});

test('retains an asset whose operation is still running', async () => {
  const { assetService } = await createTestContext();

  await assetService.runWithNewAssets(async storeImage => {
    await storeImage(PNG_BYTES);
    await assetService.deleteUnusedAssets();
  });

  expect(await assetService.listStoredKeys()).toHaveLength(1);
});
