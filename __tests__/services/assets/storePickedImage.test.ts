import {
  storePickedImage,
  storePickedImages,
} from '../../../src/services/assets/storePickedImage';
import { createTestContext } from '../../support/createTestContext';
import { PNG_BYTES } from '../../support/sampleImage';

function createImage(size = PNG_BYTES.length) {
  return {
    width: 4,
    height: 3,
    size,
    readBytes: jest.fn(async () => PNG_BYTES),
    deleteCopy: jest.fn(async () => {}),
  };
}

test('passes the stored asset to the caller', async () => {
  const { assetService } = await createTestContext();
  const saveImage = jest.fn();

  await storePickedImage(assetService, createImage(), saveImage);

  const [assetKey] = await assetService.listStoredKeys();
  expect(saveImage).toHaveBeenCalledWith({ assetKey, width: 4, height: 3 });
});

test('rejects an image over 20 MB without reading it', async () => {
  const { assetService } = await createTestContext();
  const image = createImage(20 * 1024 * 1024 + 1);

  await expect(
    storePickedImage(assetService, image, jest.fn()),
  ).rejects.toMatchObject({ messageKey: 'assets.imageTooLarge' });

  expect(image.readBytes).not.toHaveBeenCalled();
});

test('leaves no file when the object cannot be saved', async () => {
  const { assetService } = await createTestContext();
  const image = createImage();
  const saveImage = jest.fn().mockRejectedValue(new Error('Disk full'));

  await expect(
    storePickedImage(assetService, image, saveImage),
  ).rejects.toThrow('Disk full');

  expect(await assetService.listStoredKeys()).toEqual([]);
  expect(image.deleteCopy).toHaveBeenCalled();
});

test('stores the rest of a selection before it reports an oversized image', async () => {
  const { assetService } = await createTestContext();
  const images = [createImage(21_000_000), createImage()];
  const saveImage = jest.fn();

  await expect(
    storePickedImages(assetService, images, saveImage),
  ).rejects.toMatchObject({ messageKey: 'assets.imageTooLarge' });

  expect(saveImage).toHaveBeenCalledTimes(1);
});
