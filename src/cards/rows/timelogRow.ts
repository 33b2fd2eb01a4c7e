import { formatDuration } from '../../i18n/formatDuration';
import { TimerButton } from '../timer/TimerButton';
import type { RowDefinition } from './RowDefinition';

export const timelogRow: RowDefinition = {
  formatSummary: (
    { summary: { itemCount = 0, durationMs = 0, runningSince } },
    { t },
  ) =>
    runningSince === undefined
      ? t('timelog.summary', {
          count: itemCount,
          duration: formatDuration(durationMs),
        })
      : t('timelog.running'),
  Control: TimerButton,
};
