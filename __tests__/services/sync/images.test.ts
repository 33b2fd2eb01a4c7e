import { createSyncContext } from '../../support/createSyncContext';
import { PNG_BYTES } from '../../support/sampleImage';
import { addImage, syncWithImages } from '../../support/syncedImages';

/** The phone has added an image to the note, and has not synced. */
async function createImageContext() {
  const context = await createSyncContext();
  const assetKey = await addImage(context.phone, context.note.id);
  return { ...context, assetKey };
}

afterEach(() => jest.useRealTimers());

test('an image reaches the other device in the background', async () => {
  const { phone, tablet, assetKey } = await createImageContext();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

  tablet.syncService.startAutomaticSync();
  phone.syncService.startAutomaticSync();
  await jest.advanceTimersByTimeAsync(1000);

  expect(await tablet.assetService.readAsset(assetKey)).toEqual(
    new Uint8Array(PNG_BYTES),
  );
});

test('a download is announced in a change set', async () => {
  const { phone, tablet, assetKey } = await createImageContext();
  await syncWithImages(phone);
  const announcedKeys = [];
  tablet.dataStore.subscribeToChanges(({ assetKeys }) =>
    announcedKeys.push(...assetKeys),
  );

  await syncWithImages(tablet);

  expect(announcedKeys).toEqual([assetKey]);
});

test('a waiting upload survives a restart', async () => {
  const { phone } = await createImageContext();
  await phone.syncNow();

  await phone.restartApp();

  expect(phone.syncService.getStatus().pendingCount).toBe(1);
});

test('an image over the quota is listed as rejected', async () => {
  const { account, phone, assetKey } = await createImageContext();
  await phone.syncNow();
  account.recordStore.isOverQuota = true;

  await phone.syncService.transferAssets();

  expect(await phone.syncService.listRejections()).toEqual([
    { id: assetKey, kind: 'image', title: '', reason: 'quotaExceeded' },
  ]);
});

test('a rejected image is no longer listed once its object drops it', async () => {
  const { account, phone, note } = await createImageContext();
  await phone.syncNow();
  account.recordStore.isOverQuota = true;
  await phone.syncService.transferAssets();
  account.recordStore.isOverQuota = false;

  await phone.objectService.updateObject(note.id, object => ({
    ...object,
    fields: {},
  }));
  await phone.syncNow();

  expect(await phone.syncService.countUnsyncedChanges()).toBe(0);
});

test('an image that only a conflict uses is downloaded and retained', async () => {
  const { phone, tablet, note, assetKey } = await createImageContext();
  await tablet.renameObject(note.id, 'Later');
  await syncWithImages(phone);
  await syncWithImages(tablet);

  await tablet.assetService.deleteUnusedAssets();

  expect(await tablet.assetService.listStoredKeys()).toEqual([assetKey]);
});
