import { useTranslation } from 'react-i18next';
import type { IconAction } from '../../components/IconButton';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useShareFile } from '../../hooks/useShareFile';
import { useMenuAction } from './useMenuAction';

/** Resolves to null when the user cancels. */
type CreatePng = () => Uint8Array | Promise<Uint8Array | null>;

/** Adds the export action to the header's menu, and returns it. A null `createPng` disables it. */
export function usePngExport(
  title: string,
  createPng: CreatePng | null,
): IconAction {
  const { t } = useTranslation();
  const runAction = useActionRunner();
  const shareFile = useShareFile();

  async function sharePng(): Promise<void> {
    const bytes = await createPng?.();
    if (bytes) {
      await shareFile({
        title,
        extension: 'png',
        mimeType: 'image/png',
        bytes,
      });
    }
  }

  const action: IconAction = {
    icon: 'export-variant',
    label: t('canvas.exportPng'),
    disabled: createPng === null,
    onPress: () => runAction(sharePng),
  };
  useMenuAction(action);
  return action;
}
