import {
  CachesDirectoryPath,
  ExternalCachesDirectoryPath,
  ExternalDirectoryPath,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { Linking } from 'react-native';
import ImageCropPicker, { type Image } from 'react-native-image-crop-picker';
import { UserFacingError } from '../../models/errors';
import {
  PhotoAccessDeniedError,
  type ImagePicker,
  type PickedImage,
} from '../ImagePicker';
import { deleteFileIfExists, readBytes } from './binaryFiles';

/** The app's own directories that the library writes to. The external ones exist only on Android. */
const OUTPUT_DIRECTORIES = [
  CachesDirectoryPath,
  ExternalCachesDirectoryPath,
  ExternalDirectoryPath,
  TemporaryDirectoryPath,
];

const PICKER_OPTIONS = {
  mediaType: 'photo',
  // By default iOS recompresses at 0.8, and reports the size of the result.
  compressImageQuality: 1,
} as const;

/** The library copies every selected photo before it resolves. Its default limit is 5. */
const MAX_SELECTION_COUNT = 30;

export const nativeImagePicker: ImagePicker = {
  pickImage: () => resolveImage(ImageCropPicker.openPicker(PICKER_OPTIONS)),
  async pickImages() {
    const images = await resolveRequest(
      ImageCropPicker.openPicker({
        ...PICKER_OPTIONS,
        multiple: true,
        maxFiles: MAX_SELECTION_COUNT,
      }),
    );
    return (images ?? []).map(createPickedImage);
  },
  cropImage: (uri, { width, height, isAspectRatioLocked }) =>
    resolveImage(
      ImageCropPicker.openCropper({
        mediaType: 'photo',
        path: uri,
        // Without both, iOS scales the result to 200 pixels. Android reads integers.
        width: Math.round(width),
        height: Math.round(height),
        freeStyleCropEnabled: !isAspectRatioLocked,
      }),
    ),
  openPermissionSettings: () => Linking.openSettings(),
};

function createPickedImage({ path, width, height, size }: Image): PickedImage {
  return {
    width,
    height,
    size,
    readBytes: () => readBytes(path, 0, size),
    async deleteCopy() {
      if (isTemporaryFile(path)) {
        await deleteFileIfExists(path);
      }
    },
  };
}

/** On Android the library can return the path of the user's original photo. */
function isTemporaryFile(path: string): boolean {
  // iOS reports the temporary directory with or without its `/private` prefix.
  const normalizePath = (value: string): string =>
    value.replace(/^(file:\/\/)?(\/private)?/, '');
  return OUTPUT_DIRECTORIES.some(
    directory =>
      directory && normalizePath(path).startsWith(normalizePath(directory)),
  );
}

async function resolveImage(
  request: Promise<Image>,
): Promise<PickedImage | null> {
  const image = await resolveRequest(request);
  return image && createPickedImage(image);
}

/** Resolves null when the user cancels. */
async function resolveRequest<Result>(
  request: Promise<Result>,
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    const { code } = error as { code?: string };
    if (code === 'E_PICKER_CANCELLED') {
      return null;
    }
    if (code === 'E_NO_LIBRARY_PERMISSION') {
      throw new PhotoAccessDeniedError();
    }
    const message = `Image picker failed: code=${code}`;
    throw code === 'E_NO_IMAGE_DATA_FOUND'
      ? new UserFacingError(message, 'assets.unsupportedImage')
      : new Error(message);
  }
}
