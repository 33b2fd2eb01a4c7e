import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SectionHeader } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { CalendarImportRow } from './CalendarImportRow';
import { ImportRow } from './ImportRow';
import { TrashRow } from './TrashRow';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();

  return (
    <>
      <SectionHeader label={t('settings.dataSection')} />
      <RowGroup inset="icon">
        <CalendarImportRow />
        <ImportRow />
        <ListRow
          icon="tray-arrow-up"
          title={t('fileExport.title')}
          value={t('fileExport.settingsValue')}
          hasChevron
          onPress={() => openScreen('Export')}
        />
        <ListRow
          icon="backup-restore"
          title={t('restore.title')}
          hasChevron
          onPress={() => openScreen('Restore')}
        />
        <TrashRow />
      </RowGroup>
    </>
  );
}
