import { UserFacingError } from '../../src/models/errors';
import {
  PhotoAccessDeniedError,
  type ImagePicker,
  type PickedImage,
} from '../../src/platform/ImagePicker';
import { chooseFiles } from './chooseFiles';
import { showCropDialog } from './showCropDialog';

let isPhotoAccessGranted = true;

export function hasPhotoAccess(): boolean {
  return isPhotoAccessGranted;
}

export function setPhotoAccess(isGranted: boolean): void {
  isPhotoAccessGranted = isGranted;
}

export const browserImagePicker: ImagePicker = {
  async pickImage() {
    const [image = null] = await chooseImages({ multiple: false });
    return image;
  },

  pickImages: () => chooseImages({ multiple: true }),

  async cropImage(uri, options) {
    const source = new Image();
    source.src = uri;
    await source.decode();
    const frame = await showCropDialog(source, options);
    if (frame === null) {
      return null;
    }
    const canvas = new OffscreenCanvas(
      Math.max(1, Math.round(frame.w)),
      Math.max(1, Math.round(frame.h)),
    );
    canvas
      .getContext('2d')
      ?.drawImage(source, -Math.floor(frame.x), -Math.floor(frame.y));
    return createPickedImage(
      await canvas.convertToBlob({ type: 'image/jpeg' }),
    );
  },

  /** Acts as a user who grants the permission in the system's settings. */
  openPermissionSettings: async () => setPhotoAccess(true),
};

async function chooseImages(options: {
  multiple: boolean;
}): Promise<PickedImage[]> {
  if (!isPhotoAccessGranted) {
    throw new PhotoAccessDeniedError();
  }
  const files = await chooseFiles({ ...options, accept: 'image/*' });
  return Promise.all(files.map(createPickedImage));
}

async function createPickedImage(blob: Blob): Promise<PickedImage> {
  const { width, height } = await createImageBitmap(blob).catch(() => {
    throw new UserFacingError(
      `Image cannot be decoded: type=${blob.type}`,
      'assets.unsupportedImage',
    );
  });
  return {
    width,
    height,
    size: blob.size,
    readBytes: async () => new Uint8Array(await blob.arrayBuffer()),
    // The browser reads the original file, so there is no copy.
    deleteCopy: async () => {},
  };
}
