import type { ReactElement, ReactNode } from 'react';
import { DragArea } from './DragArea';
import { DragHandle } from './DragHandle';
import {
  DropList,
  type DropListItemInfo,
  type DropListProps,
} from './DropList';
import { useMoveActions, type MoveAction } from './useMoveActions';

export interface SortableItemInfo<Item> extends DropListItemInfo<Item> {
  /** The row's drag handle, which also carries its accessibility actions. */
  handle: ReactElement;
  /** For a row that has a menu of its own. */
  moveActions: MoveAction[];
}

interface SortableListProps<Item>
  extends Pick<DropListProps<Item>, 'items' | 'itemSpacing' | 'editingItemId'> {
  getItemLabel: (item: Item) => string;
  renderItem: (info: SortableItemInfo<Item>) => ReactNode;
  /** Returns a promise when `items` changes asynchronously. */
  onMove: (fromIndex: number, toIndex: number) => void | Promise<unknown>;
}

/** A list that is reordered by drag. An enclosing `DragScrollView` scrolls it. */
export function SortableList<Item extends { id: string }>({
  getItemLabel,
  renderItem,
  onMove,
  ...listProps
}: SortableListProps<Item>): ReactElement {
  const listMoveActions = useMoveActions(listProps.items.length, onMove);

  const renderRow = (info: DropListItemInfo<Item>): ReactNode => {
    const moveActions = listMoveActions(info.index);
    const handle = (
      <DragHandle
        itemLabel={getItemLabel(info.item)}
        moveActions={moveActions}
      />
    );
    return renderItem({ ...info, handle, moveActions });
  };

  return (
    <DragArea
      variant="row"
      onDrop={({ source, target }) => onMove(source.index, target.index)}
    >
      <DropList {...listProps} id="rows" renderItem={renderRow} />
    </DragArea>
  );
}
