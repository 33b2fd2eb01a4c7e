import { truncateBytes } from '../../../../dev/node/MemoryExternalStorage';
import { createDirectoryContext } from '../../../support/createDirectoryContext';
import { PNG_BYTES } from '../../../support/sampleImage';
import { addImage, syncWithImages } from '../../../support/syncedImages';

const IMAGE_BYTES = new Uint8Array(PNG_BYTES);

/** The phone has written the note's image to the directory. */
async function createImageContext() {
  const context = await createDirectoryContext();
  const assetKey = await addImage(context.phone, context.note.id);
  await syncWithImages(context.phone);
  return { ...context, assetKey, fileKey: context.getNewestKey() };
}

test('an image reaches the other device', async () => {
  const { tablet, assetKey } = await createImageContext();

  await syncWithImages(tablet);

  expect(await tablet.assetService.readAsset(assetKey)).toEqual(IMAGE_BYTES);
});

test('a partly copied image is stored only once it is complete', async () => {
  const { tablet, files, assetKey, fileKey } = await createImageContext();
  files.set(fileKey, truncateBytes(IMAGE_BYTES));
  await syncWithImages(tablet);

  files.set(fileKey, IMAGE_BYTES);
  await syncWithImages(tablet);

  expect(await tablet.assetService.readAsset(assetKey)).toEqual(IMAGE_BYTES);
});

test('any device that holds a missing image writes it again', async () => {
  const { tablet, files, fileKey } = await createImageContext();
  await syncWithImages(tablet);
  files.delete(fileKey);

  await syncWithImages(tablet);

  expect(files.get(fileKey)).toEqual(IMAGE_BYTES);
});

test('a partial file of an interrupted upload is replaced', async () => {
  const { phone, files, fileKey } = await createImageContext();
  files.delete(fileKey);
  await phone.syncNow();
  files.set(fileKey, truncateBytes(IMAGE_BYTES));
  await phone.restartApp();

  await syncWithImages(phone);

  expect(files.get(fileKey)).toEqual(IMAGE_BYTES);
});
