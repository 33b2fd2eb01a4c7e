/**
 * Returns `liveIds` in the order of `rowIds`. Sync can deliver a row that `rowIds`
 * lacks. Such rows come last, in id order, which is the order of their creation.
 */
export function orderRowIds(
  rowIds: readonly string[],
  liveIds: Iterable<string>,
): string[] {
  const unlistedIds = new Set(liveIds);
  const listedIds = rowIds.filter(id => unlistedIds.delete(id));
  return listedIds.concat([...unlistedIds].sort());
}

/** Returns `rowIds`, followed by the live rows that it lacks. */
export function completeRowIds(
  rowIds: readonly string[],
  liveIds: readonly string[],
): string[] {
  return [...new Set(rowIds.concat(orderRowIds(rowIds, liveIds)))];
}

/** Puts the live rows in the order of `orderedIds`. A deleted row keeps its index, for a restore. */
export function applyRowOrder(
  rowIds: readonly string[],
  orderedIds: readonly string[],
): string[] {
  const liveIds = new Set(orderedIds);
  let liveIndex = 0;
  return completeRowIds(rowIds, orderedIds).map(id =>
    liveIds.has(id) ? orderedIds[liveIndex++] : id,
  );
}
