import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountsCard, SectionHeader } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePreference } from '../../../hooks/usePreference';
import { calendarReportPreference } from '../../../models/calendarImport';

export function LastChanges(): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { value: report } = usePreference(calendarReportPreference);

  if (report === null) {
    return null;
  }
  return (
    <>
      <SectionHeader
        label={t('calendarImport.lastChanges')}
        detail={formatRelativeTime(report.lastRunAt)}
      />
      <CountsCard
        counts={[
          { label: t('calendarImport.added'), count: report.addedCount },
          { label: t('calendarImport.changed'), count: report.changedCount },
          { label: t('calendarImport.removed'), count: report.removedCount },
        ]}
      />
    </>
  );
}
