import { createTestContext } from '../../support/createTestContext';
import { openSession } from '../../support/editingSessions';
import { PNG_BYTES } from '../../support/sampleImage';

async function createSessionContext() {
  const context = await createTestContext();
  const { assetService } = context;
  const location = await context.createObject('location', 'Kyoto');
  const assetKey = await assetService.runWithNewAssets(storeImage =>
    storeImage(PNG_BYTES),
  );
  return {
    ...(await openSession(context, { objectId: location.id })),
    assetService,
    assetKey,
  };
}

async function removeImageInSession() {
  const context = await createSessionContext();
  context.session.setField('Photo', { assetKey: context.assetKey });
  context.session.setField('Photo', null);
  await context.session.flushDraft();
  return context;
}

test('retains an image that only an undo step holds', async () => {
  const { assetService, assetKey } = await removeImageInSession();

  await assetService.deleteUnusedAssets();

  expect(await assetService.listStoredKeys()).toEqual([assetKey]);
});

test('deletes the image of an undo step after its session has closed', async () => {
  const { assetService, closeSession } = await removeImageInSession();
  await closeSession();

  await assetService.deleteUnusedAssets();

  expect(await assetService.listStoredKeys()).toEqual([]);
});

test('retains the image of a draft that cannot be saved', async () => {
  const { session, assetService, assetKey } = await createSessionContext();
  session.updateObject(object => ({
    ...object,
    fields: { lat: 91, Photo: { assetKey } },
  }));

  await assetService.deleteUnusedAssets();

  expect(await assetService.listStoredKeys()).toEqual([assetKey]);
});
