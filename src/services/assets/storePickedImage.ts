import type { PickedImage } from '../../platform/ImagePicker';
import type { AssetService } from './AssetService';
import { assertImageSize } from './imageValidation';

export interface StoredImage {
  assetKey: string;
  /** In pixels. */
  width: number;
  height: number;
}

/** Resolves once an object that uses the image is committed. A rejection deletes the asset. */
export type SaveImage = (image: StoredImage) => Promise<unknown>;

export async function storePickedImage(
  assetService: AssetService,
  image: PickedImage,
  saveImage: SaveImage,
): Promise<void> {
  const { width, height, size } = image;
  try {
    // An oversized file is rejected before it is read into memory.
    assertImageSize(size);
    await assetService.runWithNewAssets(async storeImage => {
      const assetKey = await storeImage(await image.readBytes());
      await saveImage({ assetKey, width, height });
    });
  } finally {
    await image.deleteCopy();
  }
}

/** Stores one image at a time, to bound memory. A failure does not stop the rest; the first is thrown at the end. */
export async function storePickedImages(
  assetService: AssetService,
  images: readonly PickedImage[],
  saveImage: SaveImage,
): Promise<void> {
  const errors: unknown[] = [];
  for (const image of images) {
    await storePickedImage(assetService, image, saveImage).catch(error =>
      errors.push(error),
    );
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
