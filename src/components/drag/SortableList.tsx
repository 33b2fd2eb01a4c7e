import { useState, type ReactElement, type ReactNode } from 'react';
import { ActionSheet } from '../ActionSheet';
import { DragArea } from './DragArea';
import { DragHandle } from './DragHandle';
import {
  DropList,
  type DropListItemInfo,
  type DropListProps,
} from './DropList';
import { useMoveActions, type MoveAction } from './useMoveActions';

export interface SortableItemInfo<Item> extends DropListItemInfo<Item> {
  /** Drags the row, opens its move menu, and carries its accessibility actions. */
  handle: ReactElement;
  /** For a row that has a menu of its own. */
  moveActions: MoveAction[];
}

interface SortableListProps<Item>
  extends Pick<
    DropListProps<Item>,
    'items' | 'itemSpacing' | 'estimatedItemHeight' | 'editingItemId'
  > {
  getItemLabel: (item: Item) => string;
  renderItem: (info: SortableItemInfo<Item>) => ReactNode;
  /** Returns a promise when `items` changes asynchronously. */
  onMove: (fromIndex: number, toIndex: number) => void | Promise<unknown>;
}

/** A list that is reordered by drag. An enclosing `DragScrollView` scrolls it. */
export function SortableList<Item extends { id: string }>({
  items,
  getItemLabel,
  renderItem,
  onMove,
  ...listProps
}: SortableListProps<Item>): ReactElement {
  const listMoveActions = useMoveActions(items.length, onMove);
  // `itemId` outlives `isVisible`, so the menu keeps its content while it closes.
  const [menu, setMenu] = useState({ itemId: '', isVisible: false });
  const menuIndex = items.findIndex(item => item.id === menu.itemId);

  const renderRow = (info: DropListItemInfo<Item>): ReactNode => {
    const moveActions = listMoveActions(info.index);
    const handle = (
      <DragHandle
        itemLabel={getItemLabel(info.item)}
        moveActions={moveActions}
        onPress={() => setMenu({ itemId: info.item.id, isVisible: true })}
      />
    );
    return renderItem({ ...info, handle, moveActions });
  };

  return (
    <DragArea
      variant="row"
      onDrop={({ source, target }) => onMove(source.index, target.index)}
    >
      <DropList {...listProps} id="rows" items={items} renderItem={renderRow} />
      {menuIndex >= 0 && (
        <ActionSheet
          isVisible={menu.isVisible}
          title={getItemLabel(items[menuIndex])}
          actions={listMoveActions(menuIndex)}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </DragArea>
  );
}
