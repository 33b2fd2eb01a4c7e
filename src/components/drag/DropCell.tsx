import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../useStyles';
import { useActiveDrag } from './contexts';
import { DraggableItem } from './DraggableItem';
import { DropIndicator } from './DropIndicator';
import { createStyles } from './styles/DropCell.styles';
import { useDropZone } from './useDropZone';

interface DropCellProps {
  id: string;
  /** Identifies the content. Null marks an empty cell, which only takes drops. */
  itemId: string | null;
  /** Sizes the cell. Padding and decoration belong to `children`. */
  style?: StyleProp<ViewStyle>;
  /** Shown over the cell while it is the target of an item from another zone. */
  renderTargetContent?: (sourceZoneId: string) => ReactNode;
  children?: ReactNode;
}

/** A zone of the enclosing `DragArea` that holds at most one item. */
export function DropCell({
  id,
  itemId,
  style,
  renderTargetContent,
  children,
}: DropCellProps): ReactElement {
  const styles = useStyles(createStyles);
  const zone = useDropZone({
    id,
    kind: 'cell',
    itemOrderKey: itemId ?? '',
    getItemHeights: () => [],
    renderLiftedItem: () => children,
  });
  const drag = useActiveDrag(zone);

  return (
    <View ref={zone.ref} collapsable={false} style={style}>
      <DraggableItem
        zone={zone}
        index={0}
        isLongPressEnabled={itemId !== null}
        style={styles.item}
        draggedStyle={styles.draggedItem}
      >
        {children}
      </DraggableItem>
      {drag && (
        <DropIndicator zoneId={id} index={0} style={styles.indicator}>
          {drag.start.source.zoneId !== id &&
            renderTargetContent?.(drag.start.source.zoneId)}
        </DropIndicator>
      )}
    </View>
  );
}
