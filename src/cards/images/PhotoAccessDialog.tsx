import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, type ModalProps } from '../../components';
import { usePlatform } from '../../hooks/usePlatform';

export function PhotoAccessDialog(modalProps: ModalProps): ReactElement {
  const { t } = useTranslation();
  const { imagePicker } = usePlatform();

  return (
    <ConfirmDialog
      {...modalProps}
      icon="image-lock-outline"
      title={t('assets.access.title')}
      message={t('assets.access.message')}
      confirmLabel={t('assets.access.openSettings')}
      onConfirm={() => imagePicker.openPermissionSettings()}
    />
  );
}
