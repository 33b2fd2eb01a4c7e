/** Returns a copy of `items` in which the item at `fromIndex` is at `toIndex`. */
export function moveItem<Item>(
  items: readonly Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  if (!(fromIndex in items && toIndex in items)) {
    throw new RangeError(
      `Index out of range: fromIndex=${fromIndex}, toIndex=${toIndex}, length=${items.length}`,
    );
  }
  const reorderedItems = items.filter((_item, index) => index !== fromIndex);
  reorderedItems.splice(toIndex, 0, items[fromIndex]);
  return reorderedItems;
}
