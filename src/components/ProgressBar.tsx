import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from './styles/ProgressBar.styles';
import { useStyles } from './useStyles';

interface ProgressBarProps {
  /** Read by screen readers only. */
  label: string;
  value: number;
  max: number;
  /** Draws one segment per unit of `max`. */
  isSegmented?: boolean;
}

export function ProgressBar({
  label,
  value,
  max,
  isSegmented,
}: ProgressBarProps): ReactElement {
  const styles = useStyles(createStyles);
  const clampedValue = Math.max(0, Math.min(value, max));
  const percentage = max > 0 ? (clampedValue / max) * 100 : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={clampedValue}
      style={styles.bar}
    >
      {isSegmented ? (
        Array.from({ length: max }, (_, index) => (
          <View
            key={index}
            style={[styles.track, index < clampedValue && styles.fill]}
          />
        ))
      ) : (
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percentage}%` }]} />
        </View>
      )}
    </View>
  );
}
