import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, Notice, useStyles } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCalendarImportOutcome } from '../../../hooks/useCalendarImportOutcome';
import { useFormatters } from '../../../hooks/useFormatters';
import { hasChangedEvents } from '../../../models/calendarImport';
import { FreeLimitError } from '../../../models/errors';
import { createStyles } from '../styles/CalendarImportScreen.styles';

export function OutcomeNotice(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { openScreen } = useAppNavigation();
  const { formatRelativeTime } = useFormatters();
  const outcome = useCalendarImportOutcome();

  if (outcome.status === 'none') {
    return null;
  }
  if (outcome.status === 'succeeded') {
    const { report } = outcome;
    return (
      <Notice
        tone="success"
        title={t(
          hasChangedEvents(report)
            ? 'calendarImport.finished'
            : 'calendarImport.upToDate',
        )}
        message={t('calendarImport.checked', {
          time: formatRelativeTime(report.lastRunAt),
        })}
        style={styles.notice}
      />
    );
  }
  const { error } = outcome;
  return error instanceof FreeLimitError ? (
    <Notice
      tone="warning"
      title={t('calendarImport.errors.freeLimit')}
      message={getErrorMessage(error)}
      action={{
        label: t('calendarImport.errors.upgrade'),
        onPress: () => openScreen('Upgrade', { violation: error.violation }),
      }}
      style={styles.notice}
    />
  ) : (
    <Notice
      tone="error"
      title={t('calendarImport.errors.title')}
      message={getErrorMessage(error)}
      style={styles.notice}
    />
  );
}
