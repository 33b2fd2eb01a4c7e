/*
 * A container stores the ids of deleted members too, and hides them when it is
 * read. These functions edit the stored list, so a restored member reappears
 * between the same neighbours.
 */

/** Skips the ids that are members already. */
export function appendMemberIds(
  memberIds: readonly string[],
  addedIds: readonly string[],
): string[] {
  return [...new Set([...memberIds, ...addedIds])];
}

export function removeMemberIds(
  memberIds: readonly string[],
  removedIds: readonly string[],
): string[] {
  const removedIdSet = new Set(removedIds);
  return memberIds.filter(id => !removedIdSet.has(id));
}

/** Moves or inserts `insertedIds` after `previousId`, or at the start when it is not a member. */
export function insertMemberIds(
  memberIds: readonly string[],
  insertedIds: readonly string[],
  previousId: string | null,
): string[] {
  const otherIds = removeMemberIds(memberIds, insertedIds);
  const index = previousId === null ? 0 : otherIds.indexOf(previousId) + 1;
  return [
    ...otherIds.slice(0, index),
    ...new Set(insertedIds),
    ...otherIds.slice(index),
  ];
}

/** Returns the `previousId` that puts `movedId` at `toIndex` among `visibleMembers`. */
export function findPreviousId(
  visibleMembers: readonly { id: string }[],
  movedId: string,
  toIndex: number,
): string | null {
  const otherMembers = visibleMembers.filter(({ id }) => id !== movedId);
  return otherMembers.slice(0, toIndex).at(-1)?.id ?? null;
}
