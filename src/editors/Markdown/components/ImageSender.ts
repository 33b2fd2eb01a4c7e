import { useEffect } from 'react';
import { useStoredImageUri } from '../../../cards/images/useStoredImageUri';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import { useServices } from '../../../hooks/useServices';
import { createImageDataUrl } from '../../../services/assets/imageValidation';
import type { HostMessage } from '../../../webviews/markdown/protocol';

interface ImageSenderProps {
  assetKey: string;
  sendMessage: (message: HostMessage) => void;
}

/** Sends a stored image to the page, which cannot read files: now, or once sync has fetched it. */
export function ImageSender({ assetKey, sendMessage }: ImageSenderProps): null {
  const { assetService } = useServices();
  const runAction = useActionRunner();
  const isStored = useStoredImageUri(assetKey) !== null;

  const sendImage = useLatestCallback(() =>
    runAction(async () => {
      const dataUrl = createImageDataUrl(
        await assetService.readAsset(assetKey),
      );
      sendMessage({ type: 'setImage', assetKey, dataUrl });
    }),
  );

  useEffect(() => {
    if (isStored) {
      sendImage();
    }
  }, [isStored, sendImage]);

  return null;
}
