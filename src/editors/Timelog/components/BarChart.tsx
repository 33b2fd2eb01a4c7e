import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useStyles, useTheme } from '../../../components';
import { getLocalDay } from '../../../models/dates';
import {
  formatHoursAndMinutes,
  MILLISECONDS_PER_HOUR,
} from '../../../models/durations';
import type { PeriodTotals } from '../../../services/timelogs/periodTotals';
import { createStyles, PLOT_HEIGHT } from '../styles/BarChart.styles';
import { useChartBars } from '../viewmodel/useChartBars';
import { BarColumn } from './BarColumn';
import { ChartLabel } from './ChartLabel';

/** The share of its column's width that a bar fills. */
const BAR_WIDTH_RATIO = 0.62;
const MIN_BAR_HEIGHT = 2;
const MUTED_BAR_OPACITY = 0.55;

interface BarChartProps {
  totals: PeriodTotals;
  now: number;
  onSelectDay: (day: string) => void;
}

/** One hour, or an even number of hours, so that the middle grid line has a round value. */
function roundUpScale(durationMs: number): number {
  const hours = durationMs / MILLISECONDS_PER_HOUR;
  return (hours <= 1 ? 1 : 2 * Math.ceil(hours / 2)) * MILLISECONDS_PER_HOUR;
}

/** Wide bars carry their values. Narrow bars are read against grid lines. */
export function BarChart({
  totals,
  now,
  onSelectDay,
}: BarChartProps): ReactElement {
  const { radius, typeColors } = useTheme();
  const styles = useStyles(createStyles);
  const { bars, hasWideBars } = useChartBars(totals, now);
  const maxDurationMs = Math.max(
    MILLISECONDS_PER_HOUR,
    ...bars.map(bar => bar.durationMs),
  );
  const scaleMs = hasWideBars ? maxDurationMs : roundUpScale(maxDurationMs);
  const gridDurations = hasWideBars ? [] : [scaleMs / 2, scaleMs];
  const columnPercent = 100 / bars.length;
  const hasCurrentBar = bars.some(bar => bar.isCurrent && bar.durationMs > 0);
  const canSelectDay = hasWideBars && totals.bucketUnit === 'day';

  function getHeight(durationMs: number): number {
    return durationMs === 0
      ? 0
      : Math.max(MIN_BAR_HEIGHT, (durationMs / scaleMs) * PLOT_HEIGHT);
  }

  return (
    <View style={[styles.plot, !hasWideBars && styles.plotBesideAxis]}>
      <View style={styles.baseline} />
      {gridDurations.map(durationMs => (
        <View
          key={durationMs}
          style={[styles.gridLine, { bottom: getHeight(durationMs) }]}
        >
          <View style={styles.gridLabel}>
            <ChartLabel text={formatHoursAndMinutes(durationMs)} />
          </View>
        </View>
      ))}
      <View aria-hidden>
        <Svg width="100%" height={PLOT_HEIGHT}>
          {bars.map(({ start, durationMs, isCurrent }, index) => (
            <Rect
              key={start}
              x={`${(index + (1 - BAR_WIDTH_RATIO) / 2) * columnPercent}%`}
              y={PLOT_HEIGHT - getHeight(durationMs)}
              width={`${BAR_WIDTH_RATIO * columnPercent}%`}
              // The lower corners fall outside the viewport, so only the top is rounded.
              height={getHeight(durationMs) + radius.sm}
              rx={hasWideBars ? radius.sm : radius.sm / 2}
              fill={typeColors.orange.base}
              fillOpacity={hasCurrentBar && !isCurrent ? MUTED_BAR_OPACITY : 1}
            />
          ))}
        </Svg>
      </View>
      <View style={styles.columns}>
        {bars.map(bar => (
          <BarColumn
            key={bar.start}
            bar={bar}
            barHeight={getHeight(bar.durationMs)}
            hasValue={hasWideBars && bar.start <= now}
            onPress={
              canSelectDay && bar.start <= now
                ? () => onSelectDay(getLocalDay(bar.start))
                : undefined
            }
          />
        ))}
      </View>
    </View>
  );
}
