import {
  Fragment,
  useImperativeHandle,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { View } from 'react-native';
import { useActiveDrag } from './contexts';
import { DraggableItem } from './DraggableItem';
import { ListGap } from './ListGap';
import { listSegments, type ListSegment } from './listSegments';
import { styles } from './styles/DropList.styles';
import { useDropZone } from './useDropZone';
import { useListViewport } from './useListViewport';

export interface DropListItemInfo<Item> {
  item: Item;
  index: number;
  /** True for the copy under the pointer, which must take no ref or focus. */
  isLifted: boolean;
}

export interface DropListHandle {
  /** Scrolls to the item, unless it is visible. */
  revealItem: (index: number) => void;
}

export interface DropListProps<Item> {
  ref?: Ref<DropListHandle>;
  id: string;
  items: readonly Item[];
  renderItem: (info: DropListItemInfo<Item>) => ReactNode;
  /** Points below each item, including the last. */
  itemSpacing?: number;
  /** Virtualises the list. An item counts as this many points until it is first mounted. */
  estimatedItemHeight?: number;
  /** The item whose text is being edited, where a long press selects text. */
  editingItemId?: string | null;
  /** Shown in the gap while this list is the target of an item from another zone. */
  gapContent?: ReactNode;
}

/** A vertical list whose items can be dragged within the enclosing `DragArea`. */
export function DropList<Item extends { id: string }>({
  ref,
  id,
  items,
  renderItem,
  itemSpacing = 0,
  estimatedItemHeight = 0,
  editingItemId,
  gapContent,
}: DropListProps<Item>): ReactElement {
  const [heightsById] = useState(() => new Map<string, number>());
  const getItemHeights = (): number[] =>
    items.map(
      item => (heightsById.get(item.id) || estimatedItemHeight) + itemSpacing,
    );
  const zone = useDropZone({
    id,
    kind: 'list',
    itemOrderKey: items.map(item => item.id).join(),
    getItemHeights,
    // `items` can shrink between activation on the UI thread and this call.
    renderLiftedItem: index =>
      index < items.length &&
      renderItem({ item: items[index], index, isLifted: true }),
  });
  const drag = useActiveDrag(zone);
  const { mountedRange, measureList, revealOffset } = useListViewport(
    zone,
    estimatedItemHeight > 0,
  );
  // Unmounting these items would blur the input or cancel the gesture.
  const pinnedIndexes = [
    items.findIndex(item => item.id === editingItemId),
    drag?.start.source.zoneId === id ? drag.start.source.index : -1,
  ];

  useImperativeHandle(ref, () => ({
    revealItem: index => {
      const heights = getItemHeights();
      const top = heights
        .slice(0, index)
        .reduce((sum, height) => sum + height, 0);
      revealOffset(top + heights[index] / 2);
    },
  }));

  const renderGap = (nextItemIndex: number): ReactElement => (
    <ListGap
      zone={zone}
      nextItemIndex={nextItemIndex}
      itemSpacing={itemSpacing}
    >
      {gapContent}
    </ListGap>
  );

  const renderSegment = (segment: ListSegment): ReactElement => {
    const { index } = segment;
    const item = items[index];
    if (segment.kind === 'spacer') {
      return <View key={item.id} style={{ height: segment.height }} />;
    }
    return (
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
    );
  };

  return (
    <View ref={zone.ref} collapsable={false} onLayout={measureList}>
      {listSegments(getItemHeights(), mountedRange, pinnedIndexes).map(
        renderSegment,
      )}
      {renderGap(items.length)}
    </View>
  );
}
