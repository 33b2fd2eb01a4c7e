/** A mounted item, or a spacer for the unmounted items from `index` on. */
export type ListSegment =
  | { kind: 'item'; index: number }
  | { kind: 'spacer'; index: number; height: number };

/** Points from the top of a list. */
export interface MountedRange {
  start: number;
  end: number;
}

/** Mounts the items that overlap `range` or are in `pinnedIndexes`. */
export function listSegments(
  itemHeights: readonly number[],
  range: MountedRange,
  pinnedIndexes: readonly number[],
): ListSegment[] {
  const segments: ListSegment[] = [];
  let offset = 0;

  itemHeights.forEach((height, index) => {
    const isInRange = offset + height >= range.start && offset <= range.end;
    const lastSegment = segments.at(-1);
    if (isInRange || pinnedIndexes.includes(index)) {
      segments.push({ kind: 'item', index });
    } else if (lastSegment?.kind === 'spacer') {
      lastSegment.height += height;
    } else {
      segments.push({ kind: 'spacer', index, height });
    }
    offset += height;
  });
  return segments;
}
