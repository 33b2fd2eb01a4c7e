import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { getLocalDay } from '../../../models/dates';
import type { TimelogSession } from '../../../models/objectTypes/timelog';

/** The function returns "13:30 to 16:05", "08:17 to now" or "23:00 to 6 Mar, 01:00". */
export function useSessionTimesFormatter(): (
  session: TimelogSession,
) => string {
  const { t } = useTranslation();
  const { formatTime, formatDayAndTime } = useFormatters();

  function formatEnd({ start, end }: TimelogSession): string {
    if (end === undefined) {
      return t('timelog.now');
    }
    return getLocalDay(start) === getLocalDay(end)
      ? formatTime(end)
      : formatDayAndTime(end);
  }

  return session =>
    t('timelog.span', {
      start: formatTime(session.start),
      end: formatEnd(session),
    });
}
