import { useServices } from '../../hooks/useServices';
import { useShareFile } from '../../hooks/useShareFile';
import { getImageFormat } from '../../services/assets/imageValidation';

/** Shares the stored file unchanged, named after `title`. */
export function useShareImage(): (
  assetKey: string,
  title: string,
) => Promise<void> {
  const { assetService } = useServices();
  const shareFile = useShareFile();

  return async (assetKey, title) => {
    const bytes = await assetService.readAsset(assetKey);
    const format = getImageFormat(bytes);
    await shareFile({
      title,
      extension: format,
      mimeType: `image/${format}`,
      bytes,
    });
  };
}
