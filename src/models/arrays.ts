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
