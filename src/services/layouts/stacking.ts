import { intersectsFrame } from '../../models/geometry';
import { moveItem } from '../../models/moveItem';
import type { LayoutBody, LayoutItem } from '../../models/objectTypes/layout';

export const STACKING_MOVES = ['front', 'forward', 'backward', 'back'] as const;
export type StackingMove = (typeof STACKING_MOVES)[number];

/**
 * Returns the item that each move takes `item` past, or undefined when there is
 * none. A single step passes an overlapping item, so that its effect is visible.
 */
export function getStackingTargets(
  items: readonly LayoutItem[],
  item: LayoutItem,
): Record<StackingMove, LayoutItem | undefined> {
  const index = items.indexOf(item);
  const itemsBelow = items.slice(0, index).reverse();
  const itemsAbove = items.slice(index + 1);
  return {
    front: itemsAbove.at(-1),
    forward: itemsAbove.find(other => intersectsFrame(other, item)),
    backward: itemsBelow.find(other => intersectsFrame(other, item)),
    back: itemsBelow.at(-1),
  };
}

/** Moves an item to the other side of the target in the stacking order. */
export function restackItem(
  body: LayoutBody,
  itemId: string,
  targetId: string,
): LayoutBody {
  const fromIndex = body.items.findIndex(({ id }) => id === itemId);
  const toIndex = body.items.findIndex(({ id }) => id === targetId);
  return fromIndex === -1 || toIndex === -1
    ? body
    : { items: moveItem(body.items, fromIndex, toIndex) };
}
