import { splitDuration } from '../models/durations';
import { i18n } from '.';

/** "16 h 59 min", "2 h", "45 min", or "5 s" below a minute. */
export function formatDuration(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  if (hours > 0) {
    return minutes > 0
      ? i18n.t('timelog.duration.hoursAndMinutes', { hours, minutes })
      : i18n.t('timelog.duration.hours', { hours });
  }
  return minutes === 0 && seconds > 0
    ? i18n.t('timelog.duration.seconds', { seconds })
    : i18n.t('timelog.duration.minutes', { minutes });
}
