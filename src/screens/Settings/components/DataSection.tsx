import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, SectionHeader } from '../../../components';
import { CalendarImportRow } from './CalendarImportRow';
import { ImportRow } from './ImportRow';
import { TrashRow } from './TrashRow';

export function DataSection(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader label={t('settings.dataSection')} />
      <RowGroup inset="icon">
        <CalendarImportRow />
        <ImportRow />
        <TrashRow />
      </RowGroup>
    </>
  );
}
