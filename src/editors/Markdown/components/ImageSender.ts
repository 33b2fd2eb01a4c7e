import { useEffect } from 'react';
import { useLatestCallback } from '../../../components/drag/useLatestCallback';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useServices } from '../../../hooks/useServices';
import { createImageDataUrl } from '../../../services/assets/imageValidation';
import { useGetAssetUriQuery } from '../../../store/assetsApi';
import type { HostMessage } from '../../../webviews/markdown/protocol';

interface ImageSenderProps {
  assetKey: string;
  sendMessage: (message: HostMessage) => void;
}

/** Sends a stored image to the page, which cannot read files: now, or once sync has fetched it. */
export function ImageSender({ assetKey, sendMessage }: ImageSenderProps): null {
  const { assetService } = useServices();
  const runAction = useActionRunner();
  const isStored = Boolean(useGetAssetUriQuery(assetKey).currentData);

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
