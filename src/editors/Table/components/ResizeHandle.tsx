import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStyles } from '../../../components';
import { TITLE_COLUMN_ID } from '../../../models/objectTypes/table';
import {
  MAX_COLUMN_WIDTH,
  MIN_COLUMN_WIDTH,
} from '../../../services/tables/columnWrites';
import { createStyles } from '../styles/Grid.styles';
import type { ColumnFrame } from '../viewmodel/gridLayout';
import { useHandleDrag } from '../viewmodel/useHandleDrag';
import type { GridPartProps } from './FrozenBand';

const ACCESSIBILITY_STEP = 24;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const OFF_SCREEN_OFFSET = -100;

/** Sits on the right edge of the selected column. A guide follows the drag, and the width changes on release. */
export function ResizeHandle({
  viewModel: { resizeColumn },
  viewport,
  frame: { column, left, width },
}: GridPartProps & { frame: ColumnFrame }): ReactElement {
  const { frozenWidth, scale } = viewport.layout;
  const scrollOffset = viewport.horizontal.offset;
  const isFrozen = column.id === TITLE_COLUMN_ID;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const widenColumn = (amount: number): void =>
    resizeColumn((width + amount) / scale);
  const { gesture, distance } = useHandleDrag({
    axis: 'x',
    minDistance: MIN_COLUMN_WIDTH * scale - width,
    maxDistance: MAX_COLUMN_WIDTH * scale - width,
    onRelease: widenColumn,
  });
  const positionStyle = useAnimatedStyle(() => {
    const edge = isFrozen
      ? width
      : frozenWidth + left + width - scrollOffset.value;
    return {
      transform: [
        {
          translateX:
            edge < frozenWidth ? OFF_SCREEN_OFFSET : edge + distance.value,
        },
      ],
    };
  });
  const guideStyle = useAnimatedStyle(() => ({
    opacity: distance.value === 0 ? 0 : 1,
  }));

  return (
    <Animated.View
      pointerEvents="box-none"
      style={[styles.resizer, positionStyle]}
    >
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={t('table.column.resizeHandle', { label: column.label })}
          aria-valuemin={MIN_COLUMN_WIDTH}
          aria-valuemax={MAX_COLUMN_WIDTH}
          aria-valuenow={column.width}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            widenColumn(
              nativeEvent.actionName === 'increment'
                ? ACCESSIBILITY_STEP
                : -ACCESSIBILITY_STEP,
            )
          }
          style={styles.resizeTarget}
        >
          <View style={styles.resizeGrip} />
        </View>
      </GestureDetector>
      <Animated.View
        pointerEvents="none"
        style={[styles.resizeGuide, guideStyle]}
      />
    </Animated.View>
  );
}
