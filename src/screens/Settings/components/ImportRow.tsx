import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function ImportRow(): ReactElement {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();

  return (
    <ListRow
      icon="tray-arrow-down"
      title={t('fileImport.title')}
      hasChevron
      onPress={() => openScreen('Import')}
    />
  );
}
