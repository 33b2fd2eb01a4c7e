import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePlatform } from '../../../hooks/usePlatform';
import { formatDuration } from '../../../i18n/formatDuration';
import type {
  Bucket,
  BucketUnit,
  PeriodTotals,
} from '../../../services/timelogs/periodTotals';

/** Up to this count, each bar has the width for its own label and value. */
const MAX_WIDE_BAR_COUNT = 7;
const AXIS_LABEL_COUNT = 4;

export interface ChartBar extends Bucket {
  /** Null for the bars between two axis labels. */
  axisLabel: string | null;
  description: string;
  isCurrent: boolean;
}

interface ChartBars {
  bars: ChartBar[];
  hasWideBars: boolean;
}

export function useChartBars(
  { buckets, bucketUnit }: PeriodTotals,
  now: number,
): ChartBars {
  const { t } = useTranslation();
  const { formatDate, formatDay, formatTime } = useFormatters();
  const { deviceLocale } = usePlatform();
  const hasWideBars = buckets.length <= MAX_WIDE_BAR_COUNT;
  const labelInterval = hasWideBars
    ? 1
    : Math.round(buckets.length / AXIS_LABEL_COUNT);
  const nameFormatters: Record<BucketUnit, (time: number) => string> = {
    hour: formatTime,
    day: formatDay,
    month: time => formatDate(time, { month: 'short', year: 'numeric' }),
    year: time => formatDate(time, { year: 'numeric' }),
  };
  const formatName = nameFormatters[bucketUnit];

  function formatAxisLabel(time: number, isCurrent: boolean): string {
    // Four labels of the form "12:00 PM" overlap at a width of 320 points.
    if (bucketUnit === 'hour' && !deviceLocale.uses24HourClock()) {
      return formatDate(time, { hour: 'numeric', hour12: true });
    }
    if (hasWideBars && bucketUnit === 'day') {
      return isCurrent
        ? t('time.today')
        : formatDate(time, { weekday: 'short' });
    }
    // `formatDay` adds the year to a day of another year, and those labels overlap.
    if (bucketUnit === 'day') {
      return formatDate(time, { day: 'numeric', month: 'short' });
    }
    return hasWideBars && bucketUnit === 'month'
      ? formatDate(time, { month: 'short' })
      : formatName(time);
  }

  const bars = buckets.map((bucket, index) => {
    const isCurrent = bucket.start <= now && now < bucket.end;
    return {
      ...bucket,
      isCurrent,
      axisLabel:
        index % labelInterval === 0
          ? formatAxisLabel(bucket.start, isCurrent)
          : null,
      description: t('timelog.bar', {
        label: formatName(bucket.start),
        duration: formatDuration(bucket.durationMs),
      }),
    };
  });
  return { bars, hasWideBars };
}
