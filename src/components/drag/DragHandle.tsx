import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedRef } from 'react-native-reanimated';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useStyles } from '../useStyles';
import { DragSourceContext, type DragSource } from './contexts';
import { createStyles } from './styles/DragHandle.styles';
import { useDragGesture } from './useDragGesture';
import {
  createMoveAccessibilityProps,
  type MoveAction,
} from './useMoveActions';

interface HandleDetectorProps {
  source: DragSource;
  children: ReactNode;
}

function HandleDetector({
  source,
  children,
}: HandleDetectorProps): ReactElement {
  const touchTargetRef = useAnimatedRef<View>();
  const gesture = useDragGesture({
    source,
    touchTargetRef,
    activation: 'move',
  });

  return (
    <GestureDetector gesture={gesture}>
      <View ref={touchTargetRef} collapsable={false}>
        {children}
      </View>
    </GestureDetector>
  );
}

interface DragHandleProps {
  itemLabel: string;
  moveActions: MoveAction[];
  onPress: () => void;
}

/** Drags the enclosing item without a long press. */
export function DragHandle({
  itemLabel,
  moveActions,
  onPress,
}: DragHandleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const source = useContext(DragSourceContext);

  // The lifted copy of an item has no source.
  if (!source) {
    return (
      <View style={styles.handle}>
        <Icon name="drag-horizontal-variant" color="primary" />
      </View>
    );
  }

  return (
    <HandleDetector source={source}>
      <Touchable
        aria-label={t('drag.handle', { label: itemLabel })}
        {...createMoveAccessibilityProps(moveActions)}
        style={styles.handle}
        disabled={moveActions.length === 0}
        onPress={onPress}
      >
        <Icon name="drag-horizontal-variant" color="iconMuted" />
      </Touchable>
    </HandleDetector>
  );
}
