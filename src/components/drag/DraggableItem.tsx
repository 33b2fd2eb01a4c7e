import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedRef } from 'react-native-reanimated';
import {
  DragSourceContext,
  useActiveDrag,
  type ZoneRegistration,
} from './contexts';
import { isSamePosition } from './geometry';
import { styles } from './styles/DraggableItem.styles';
import { useDragGesture } from './useDragGesture';

interface DraggableItemProps extends Pick<ViewProps, 'style' | 'onLayout'> {
  zone: ZoneRegistration;
  index: number;
  isLongPressEnabled: boolean;
  /** Applied while the item is lifted. Unmounting would cancel its gesture. */
  draggedStyle: ViewProps['style'];
  children: ReactNode;
}

export function DraggableItem({
  zone,
  index,
  isLongPressEnabled,
  style,
  draggedStyle,
  onLayout,
  children,
}: DraggableItemProps): ReactElement {
  const itemRef = useAnimatedRef<View>();
  const source = useMemo(
    () => ({ position: { zoneId: zone.id, index }, itemRef }),
    [zone.id, index, itemRef],
  );
  const gesture = useDragGesture({
    source,
    touchTargetRef: itemRef,
    activation: 'longPress',
    isEnabled: isLongPressEnabled,
  });
  const drag = useActiveDrag(zone);
  const isDragged =
    drag !== null && isSamePosition(drag.start.source, source.position);

  return (
    <View
      collapsable={false}
      style={[style, isDragged && draggedStyle]}
      onLayout={onLayout}
    >
      <GestureDetector gesture={gesture}>
        <View
          ref={itemRef}
          collapsable={false}
          testID="draggable-item"
          style={styles.content}
        >
          <DragSourceContext value={source}>{children}</DragSourceContext>
        </View>
      </GestureDetector>
    </View>
  );
}
