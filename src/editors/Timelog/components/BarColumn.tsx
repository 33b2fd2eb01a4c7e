import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable, useStyles } from '../../../components';
import { formatHoursAndMinutes } from '../../../models/durations';
import { createStyles } from '../styles/BarChart.styles';
import type { ChartBar } from '../viewmodel/useChartBars';
import { ChartLabel } from './ChartLabel';

interface BarColumnProps {
  bar: ChartBar;
  barHeight: number;
  hasValue: boolean;
  onPress?: () => void;
}

/** The labels and touch target that lie over one bar. */
export function BarColumn({
  bar: { axisLabel, description, durationMs, isCurrent },
  barHeight,
  hasValue,
  onPress,
}: BarColumnProps): ReactElement {
  const styles = useStyles(createStyles);
  const labels = (
    <>
      {hasValue && (
        <View style={[styles.label, { bottom: barHeight }]}>
          <ChartLabel
            text={formatHoursAndMinutes(durationMs)}
            isEmphasized={isCurrent}
          />
        </View>
      )}
      {axisLabel !== null && (
        <View style={[styles.label, styles.axisLabel]}>
          <ChartLabel text={axisLabel} isEmphasized={isCurrent} />
        </View>
      )}
    </>
  );

  return onPress ? (
    <Touchable
      feedback="fade"
      aria-label={description}
      onPress={onPress}
      style={styles.column}
    >
      {labels}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={description} style={styles.column}>
      {labels}
    </View>
  );
}
