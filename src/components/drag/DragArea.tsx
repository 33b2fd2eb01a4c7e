import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { ActiveDragContext, DragControllerContext } from './contexts';
import { isSamePosition } from './geometry';
import { LiftedItem } from './LiftedItem';
import type { DragVariant, DropEvent } from './types';
import { useDragLifecycle } from './useDragLifecycle';

interface DragAreaProps {
  /**
   * Called when an item is dropped at a new position. The item stays at the
   * target until the zones' items change or the returned promise settles.
   */
  onDrop: (event: DropEvent) => void | Promise<unknown>;
  variant?: DragVariant;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Encloses the `DropList` and `DropCell` zones that exchange items. */
export function DragArea({
  onDrop,
  variant = 'card',
  style,
  children,
}: DragAreaProps): ReactElement {
  const { controller, activeDrag, endDrag } = useDragLifecycle();

  const finishDrag = useLatestCallback(
    async (dragId: number, event: DropEvent): Promise<void> => {
      try {
        if (
          dragId === activeDrag?.id &&
          !isSamePosition(event.source, event.target)
        ) {
          await onDrop(event);
        }
      } finally {
        endDrag(dragId);
      }
    },
  );

  return (
    <DragControllerContext value={controller}>
      <View ref={controller.areaRef} collapsable={false} style={style}>
        <ActiveDragContext value={activeDrag}>{children}</ActiveDragContext>
        {activeDrag && (
          <LiftedItem
            key={activeDrag.id}
            drag={activeDrag}
            variant={variant}
            onFinish={finishDrag}
          />
        )}
      </View>
    </DragControllerContext>
  );
}
