import { Image, Keyboard } from 'react-native';
import { usePickImage } from '../../../../cards/images/usePickImage';
import { useShareImage } from '../../../../cards/images/useShareImage';
import { useSubmission, type ModalProps } from '../../../../components';
import { useLatestCallback } from '../../../../hooks/useLatestCallback';
import type { ImageValue } from '../../../../models/fields';

interface ImageValueActions {
  accessDialog: ModalProps;
  /** A field can be inside a sheet, which would hide a snackbar. */
  errorMessage: string | undefined;
  chooseImage: () => void;
  cropImage: (assetKey: string, uri: string) => void;
  shareImage: (assetKey: string, title: string) => void;
}

export function useImageValue(
  onChange: (value: ImageValue) => void,
): ImageValueActions {
  const { errorMessage, submitAction } = useSubmission();
  const { pickImage, cropImage, accessDialog } = usePickImage({
    shouldReject: true,
  });
  const shareImage = useShareImage();
  // The object can change while the picker is open, which makes an earlier `onChange` stale.
  const saveImage = useLatestCallback(async ({ assetKey }: ImageValue) =>
    onChange({ assetKey }),
  );

  return {
    accessDialog,
    errorMessage,
    chooseImage: () => {
      Keyboard.dismiss();
      submitAction(() => pickImage(saveImage));
    },
    cropImage: (assetKey, uri) =>
      submitAction(async () => {
        const size = await readImageSize(uri);
        await cropImage(
          assetKey,
          { ...size, isAspectRatioLocked: false },
          saveImage,
        );
      }),
    shareImage: (assetKey, title) =>
      submitAction(() => shareImage(assetKey, title)),
  };
}

/** A field stores only the asset key. */
function readImageSize(
  uri: string,
): Promise<{ width: number; height: number }> {
  return new Promise((resolve, reject) => {
    Image.getSize(uri, (width, height) => resolve({ width, height }), reject);
  });
}
