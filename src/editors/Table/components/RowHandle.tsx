import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText, Icon, useStyles } from '../../../components';
import {
  createMoveAccessibilityProps,
  useMoveActions,
} from '../../../components/drag';
import { createStyles } from '../styles/Grid.styles';
import type { SelectedCell } from '../viewmodel/selection';
import { useHandleDrag } from '../viewmodel/useHandleDrag';

interface RowHandleProps {
  cell: SelectedCell;
  frame: { left: number; top: number; width: number; height: number };
  rowCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** The selected title cell, which drags its row. `SortableList` would mount every row. */
export function RowHandle({
  cell: { row, rowIndex },
  frame,
  rowCount,
  onMove,
}: RowHandleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const moveActions = useMoveActions(rowCount, onMove)(rowIndex);
  const { gesture, distance } = useHandleDrag({
    axis: 'y',
    minDistance: -frame.top,
    maxDistance: (rowCount - 1 - rowIndex) * frame.height,
    onRelease: finalDistance => {
      const toIndex = rowIndex + Math.round(finalDistance / frame.height);
      if (toIndex !== rowIndex) {
        onMove(rowIndex, toIndex);
      }
    },
  });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: distance.value }],
  }));

  return (
    <Animated.View
      pointerEvents="box-none"
      style={[styles.outline, frame, animatedStyle]}
    >
      <View aria-hidden style={styles.liftedRow}>
        <AppText
          variant="secondaryMedium"
          color="primaryStrong"
          numberOfLines={1}
        >
          {row.title}
        </AppText>
      </View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="button"
          aria-label={t('table.row.reorder')}
          {...createMoveAccessibilityProps(moveActions)}
          style={styles.rowHandle}
        >
          <Icon name="drag-vertical" color="primaryStrong" />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}
