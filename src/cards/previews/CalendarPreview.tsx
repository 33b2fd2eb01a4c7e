import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { addDays, getLocalDay } from '../../models/dates';
import { useListCalendarEventsQuery } from '../../store/calendarApi';
import {
  PreviewContent,
  PreviewLine,
  PreviewPlaceholder,
} from './PreviewParts';
import { MAX_PREVIEW_LINES, type PreviewProps } from './PreviewProps';

const UPCOMING_DAY_COUNT = 30;

export function CalendarPreview({ object }: PreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const { now, formatRelativeDay } = useFormatters();
  const today = getLocalDay(now);
  const { currentData: events, isError } = useListCalendarEventsQuery({
    calendarId: object.id,
    firstDay: today,
    lastDay: addDays(today, UPCOMING_DAY_COUNT),
  });

  if (events === undefined) {
    return isError ? (
      <PreviewPlaceholder message={t('common.loadError.title')} />
    ) : null;
  }
  if (events.length === 0) {
    return (
      <PreviewPlaceholder
        message={t('calendar.noUpcoming', { dayCount: UPCOMING_DAY_COUNT })}
      />
    );
  }
  return (
    <PreviewContent>
      {events.slice(0, MAX_PREVIEW_LINES).map(({ id, title, range }) => (
        <PreviewLine
          key={id}
          label={title || t('objects.untitled')}
          value={formatRelativeDay(range.start)}
        />
      ))}
    </PreviewContent>
  );
}
