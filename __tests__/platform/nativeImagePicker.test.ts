import ImageCropPicker from 'react-native-image-crop-picker';
import { UserFacingError } from '../../src/models/errors';
import { PhotoAccessDeniedError } from '../../src/platform/ImagePicker';
import { nativeFileStorage } from '../../src/platform/native/nativeFileStorage';
import { nativeImagePicker } from '../../src/platform/native/nativeImagePicker';
import { deleteAllFiles } from './support/mockNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/mockNativeFs'),
);
jest.mock('react-native', () => ({ Linking: {} }));
jest.mock('react-native-image-crop-picker', () => ({
  openPicker: jest.fn(),
  openCropper: jest.fn(),
}));

afterEach(deleteAllFiles);

async function pickFile(filePath) {
  await nativeFileStorage.writeFile(filePath, Uint8Array.of(1, 2, 3));
  const path = await nativeFileStorage.getFileUri(filePath);
  ImageCropPicker.openPicker.mockResolvedValueOnce({ path, size: 3 });
  return nativeImagePicker.pickImage();
}

test('reads the bytes of the picked image', async () => {
  const image = await pickFile('cache/photo.jpg');

  expect(await image.readBytes()).toEqual(Uint8Array.of(1, 2, 3));
});

test('picks without recompressing', async () => {
  await pickFile('cache/photo.jpg');

  expect(ImageCropPicker.openPicker).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    compressImageQuality: 1,
  });
});

test.each([
  ['deletes a temporary copy', 'cache/photo.jpg', false],
  ['never deletes an original photo', 'documents/photo.jpg', true],
])('%s', async (_name, filePath, isRetained) => {
  const image = await pickFile(filePath);

  await image.deleteCopy();

  expect(await nativeFileStorage.hasFile(filePath)).toBe(isRetained);
});

test('passes integer dimensions to the cropper', async () => {
  ImageCropPicker.openCropper.mockResolvedValueOnce({ path: '/cropped.jpg' });

  await nativeImagePicker.cropImage('file:///photo.image', {
    width: 1000,
    height: 562.5,
    isAspectRatioLocked: true,
  });

  expect(ImageCropPicker.openCropper).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    path: 'file:///photo.image',
    width: 1000,
    height: 563,
    freeStyleCropEnabled: false,
  });
});

test('returns null when the user cancels', async () => {
  ImageCropPicker.openPicker.mockRejectedValueOnce({
    code: 'E_PICKER_CANCELLED',
  });

  expect(await nativeImagePicker.pickImage()).toBeNull();
});

test('returns null when the user cancels cropping', async () => {
  ImageCropPicker.openCropper.mockRejectedValueOnce({
    code: 'E_PICKER_CANCELLED',
  });

  const image = await nativeImagePicker.cropImage('file:///photo.image', {
    width: 100,
    height: 100,
    isAspectRatioLocked: false,
  });

  expect(image).toBeNull();
});

test.each([
  ['E_NO_LIBRARY_PERMISSION', PhotoAccessDeniedError],
  ['E_NO_IMAGE_DATA_FOUND', UserFacingError],
  ['E_LOW_MEMORY_ERROR', 'Image picker failed: code=E_LOW_MEMORY_ERROR'],
  ['E_NO_CAMERA_PERMISSION', 'code=E_NO_CAMERA_PERMISSION'],
  ['E_CROPPER_IMAGE_NOT_FOUND', 'code=E_CROPPER_IMAGE_NOT_FOUND'],
  ['E_CANNOT_SAVE_IMAGE', 'code=E_CANNOT_SAVE_IMAGE'],
])('converts the failure %s', async (code, expectedError) => {
  ImageCropPicker.openPicker.mockRejectedValueOnce({ code });

  await expect(nativeImagePicker.pickImage()).rejects.toThrow(expectedError);
});

test('returns each image of a multiple selection', async () => {
  ImageCropPicker.openPicker.mockResolvedValueOnce([{ size: 1 }, { size: 2 }]);

  expect(await nativeImagePicker.pickImages()).toMatchObject([
    { size: 1 },
    { size: 2 },
  ]);
});

test('returns no images when the user cancels a multiple selection', async () => {
  ImageCropPicker.openPicker.mockRejectedValueOnce({
    code: 'E_PICKER_CANCELLED',
  });

  expect(await nativeImagePicker.pickImages()).toEqual([]);
});
