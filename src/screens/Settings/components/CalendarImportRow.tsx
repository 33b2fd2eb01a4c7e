import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, getErrorMessage, ListRow } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCalendarImportOutcome } from '../../../hooks/useCalendarImportOutcome';
import { usePreference } from '../../../hooks/usePreference';
import { calendarImportPreference } from '../../../models/calendarImport';
import { FreeLimitError } from '../../../models/errors';

export function CalendarImportRow(): ReactElement {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const { value: settings, isLoading } = usePreference(
    calendarImportPreference,
  );
  const outcome = useCalendarImportOutcome();

  function describeSources(): string {
    const count = settings.sourceCalendars.length;
    if (count === 0 || settings.targetCalendarId === null) {
      return t('calendarImport.off');
    }
    return count === 1
      ? settings.sourceCalendars[0].title
      : t('objectTypes.calendar.count', { count });
  }

  return (
    <ListRow
      icon="calendar-import-outline"
      title={t('calendarImport.title')}
      subtitle={
        outcome.status === 'failed' && (
          <AppText variant="captionMedium" color="warning">
            {outcome.error instanceof FreeLimitError
              ? t('calendarImport.errors.freeLimit')
              : getErrorMessage(outcome.error)}
          </AppText>
        )
      }
      value={
        isLoading || outcome.status === 'failed' ? undefined : describeSources()
      }
      hasChevron
      onPress={() => openScreen('CalendarImport')}
    />
  );
}
