import { useState } from 'react';
import type { ModalProps } from '../../components';
import { useActionRunner } from '../../hooks/useActionRunner';
import { usePlatform } from '../../hooks/usePlatform';
import { useServices } from '../../hooks/useServices';
import {
  PhotoAccessDeniedError,
  type CropOptions,
  type PickedImage,
} from '../../platform/ImagePicker';
import {
  storePickedImages,
  type SaveImage,
} from '../../services/assets/storePickedImage';

export interface ImagePicking {
  pickImage: (saveImage: SaveImage) => Promise<void>;
  /** Calls `saveImage` for each selected image, in order. */
  pickImages: (saveImage: SaveImage) => Promise<void>;
  /** The result is a new asset. */
  cropImage: (
    assetKey: string,
    options: CropOptions,
    saveImage: SaveImage,
  ) => Promise<void>;
  isPicking: boolean;
  /** The props of the `PhotoAccessDialog` that the caller renders. */
  accessDialog: ModalProps;
}

/** A failure shows in a snackbar, unless `shouldReject` leaves it to the caller. */
export function usePickImage({ shouldReject = false } = {}): ImagePicking {
  const { imagePicker } = usePlatform();
  const { assetService } = useServices();
  const runAction = useActionRunner();
  const [isPicking, setIsPicking] = useState(false);
  const [isAccessDenied, setIsAccessDenied] = useState(false);

  async function importImages(
    requestImages: () => Promise<(PickedImage | null)[]>,
    saveImage: SaveImage,
  ): Promise<void> {
    async function storeImages(): Promise<void> {
      setIsPicking(true);
      try {
        const images = (await requestImages()).filter(image => image !== null);
        await storePickedImages(assetService, images, saveImage);
      } catch (error) {
        if (!(error instanceof PhotoAccessDeniedError)) {
          throw error;
        }
        setIsAccessDenied(true);
      } finally {
        setIsPicking(false);
      }
    }

    await (shouldReject ? storeImages() : runAction(storeImages));
  }

  return {
    pickImage: saveImage =>
      importImages(async () => [await imagePicker.pickImage()], saveImage),
    pickImages: saveImage =>
      importImages(() => imagePicker.pickImages(), saveImage),
    cropImage: (assetKey, options, saveImage) =>
      importImages(async () => {
        const uri = await assetService.getAssetUri(assetKey);
        return [await imagePicker.cropImage(uri, options)];
      }, saveImage),
    isPicking,
    accessDialog: {
      isVisible: isAccessDenied,
      onClose: () => setIsAccessDenied(false),
    },
  };
}
