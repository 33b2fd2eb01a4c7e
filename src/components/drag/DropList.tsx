import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { DraggableItem } from './DraggableItem';
import { ListGap } from './ListGap';
import { styles } from './styles/DropList.styles';
import { useDropZone } from './useDropZone';

export interface DropListItemInfo<Item> {
  item: Item;
  index: number;
  /** True for the copy under the pointer, which must take no ref or focus. */
  isLifted: boolean;
}

export interface DropListProps<Item> {
  id: string;
  items: readonly Item[];
  renderItem: (info: DropListItemInfo<Item>) => ReactNode;
  /** Points below each item, including the last. */
  itemSpacing?: number;
  /** The item whose text is being edited, where a long press selects text. */
  editingItemId?: string | null;
  /** Shown in the gap while this list is the target of an item from another zone. */
  gapContent?: ReactNode;
}

/** A vertical list whose items can be dragged within the enclosing `DragArea`. */
export function DropList<Item extends { id: string }>({
  id,
  items,
  renderItem,
  itemSpacing = 0,
  editingItemId,
  gapContent,
}: DropListProps<Item>): ReactElement {
  const [heightsById] = useState(() => new Map<string, number>());
  const zone = useDropZone({
    id,
    kind: 'list',
    itemOrderKey: items.map(item => item.id).join(),
    getItemHeights: () =>
      items.map(item => (heightsById.get(item.id) ?? 0) + itemSpacing),
    // `items` can shrink between activation on the UI thread and this call.
    renderLiftedItem: index =>
      index < items.length &&
      renderItem({ item: items[index], index, isLifted: true }),
  });

  const renderGap = (nextItemIndex: number): ReactElement => (
    <ListGap
      zone={zone}
      nextItemIndex={nextItemIndex}
      itemSpacing={itemSpacing}
    >
      {gapContent}
    </ListGap>
  );

  return (
    <View ref={zone.ref} collapsable={false}>
      {items.map((item, index) => (
        <Fragment key={item.id}>
          {renderGap(index)}
          <DraggableItem
            zone={zone}
            index={index}
            isLongPressEnabled={item.id !== editingItemId}
            style={{ marginBottom: itemSpacing }}
            draggedStyle={styles.draggedItem}
            onLayout={event =>
              heightsById.set(item.id, event.nativeEvent.layout.height)
            }
          >
            {renderItem({ item, index, isLifted: false })}
          </DraggableItem>
        </Fragment>
      ))}
      {renderGap(items.length)}
    </View>
  );
}
