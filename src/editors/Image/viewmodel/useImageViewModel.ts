import { useState } from 'react';
import { Keyboard } from 'react-native';
import {
  usePickImage,
  type ImagePicking,
} from '../../../cards/images/usePickImage';
import { useShareImage } from '../../../cards/images/useShareImage';
import { useStoredImageUri } from '../../../cards/images/useStoredImageUri';
import { useActionRunner } from '../../../hooks/useActionRunner';
import type { ImageBody } from '../../../models/objectTypes/image';
import {
  getCropOptions,
  type CropPreset,
} from '../../../services/assets/cropOptions';
import type { StoredImage } from '../../../services/assets/storePickedImage';
import type { EditorProps } from '../../EditorProps';

interface ImageViewModel
  extends Pick<ImagePicking, 'accessDialog' | 'isPicking'> {
  /** False for an image from another device, until sync has fetched it. */
  isFileStored: boolean;
  isChoosingCrop: boolean;
  toggleCropChoice: () => void;
  chooseImage: () => void;
  cropToPreset: (assetKey: string, preset: CropPreset) => void;
  shareImage: (assetKey: string) => void;
}

export function useImageViewModel({
  object,
  session,
}: EditorProps<ImageBody>): ImageViewModel {
  const { pickImage, cropImage, isPicking, accessDialog } = usePickImage();
  const runAction = useActionRunner();
  const shareImage = useShareImage();
  const isFileStored = useStoredImageUri(object.body.assetKey) !== null;
  const [isCropSelected, setIsCropSelected] = useState(false);

  async function saveImage(image: StoredImage): Promise<void> {
    await session.runTransaction((transaction, current) =>
      transaction.saveObjects([{ ...current, body: image }]),
    );
    setIsCropSelected(false);
  }

  return {
    accessDialog,
    isPicking,
    isFileStored,
    isChoosingCrop: isCropSelected && isFileStored,
    toggleCropChoice: () => setIsCropSelected(!isCropSelected),
    chooseImage: () => {
      Keyboard.dismiss();
      pickImage(saveImage);
    },
    cropToPreset: (assetKey, preset) =>
      cropImage(assetKey, getCropOptions(object.body, preset), saveImage),
    shareImage: assetKey => runAction(() => shareImage(assetKey, object.title)),
  };
}
