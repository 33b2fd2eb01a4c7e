export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkSize: number,
): Item[][] {
  const chunks: Item[][] = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    chunks.push(items.slice(index, index + chunkSize));
  }
  return chunks;
}

export function indexById<Item extends { id: string }>(
  items: readonly Item[],
): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

export function addToGroup<Key, Item>(
  groups: Map<Key, Item[]>,
  key: Key,
  item: Item,
): void {
  const group = groups.get(key) ?? [];
  group.push(item);
  groups.set(key, group);
}

/** The groups, and the items of each, keep the order of `items`. */
export function groupByKey<Key, Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    addToGroup(groups, getKey(item), item);
  }
  return groups;
}

/** Replaces the item that has the same id, or appends `item`. */
export function upsertById<Item extends { id: string }>(
  items: readonly Item[],
  item: Item,
): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map(current => (current.id === item.id ? item : current))
    : [...items, item];
}

/** Removes `element`, or appends it if it is absent. */
export function toggleElement<Element>(
  elements: readonly Element[],
  element: Element,
): Element[] {
  return elements.includes(element)
    ? elements.filter(candidate => candidate !== element)
    : [...elements, element];
}
