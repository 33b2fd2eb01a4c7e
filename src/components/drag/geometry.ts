// A worklet captures the functions that it calls when it is defined, so callees
// precede their callers in this directory.
import { addPoints, clampNumber } from '../../models/geometry';
import type {
  DragLayout,
  DropPosition,
  Point,
  Rect,
  ScrollOffsets,
  ViewLayout,
  ZoneLayout,
} from './types';

/** Points from a cell within which it accepts a drop. Covers grid spacing. */
const CELL_HIT_SLOP = 16;

export function isSamePosition(a: DropPosition, b: DropPosition): boolean {
  'worklet';
  return a.zoneId === b.zoneId && a.index === b.index;
}

/** Returns the distance on each axis, which is 0 within the extent of `rect`. */
function getDistanceToRect(point: Point, rect: Rect): Point {
  'worklet';
  return {
    x: Math.max(rect.x - point.x, 0, point.x - rect.x - rect.width),
    y: Math.max(rect.y - point.y, 0, point.y - rect.y - rect.height),
  };
}

/** Returns `view.rect`, moved by the scrolling since the start of the drag. */
export function getCurrentRect(view: ViewLayout, offsets: ScrollOffsets): Rect {
  'worklet';
  const rect = { ...view.rect };
  for (const { id, axis, initialOffset } of view.scrollViews) {
    rect[axis] -= offsets[id] - initialOffset;
  }
  return rect;
}

/**
 * Horizontal distance takes precedence, so that the space below a short list
 * belongs to that list and not to a longer one beside it.
 */
export function findNearestZone(
  zones: ZoneLayout[],
  pointer: Point,
  offsets: ScrollOffsets,
): ZoneLayout {
  'worklet';
  const candidates = zones.map(zone => ({
    zone,
    distance: getDistanceToRect(pointer, getCurrentRect(zone, offsets)),
  }));
  candidates.sort(
    (a, b) => a.distance.x - b.distance.x || a.distance.y - b.distance.y,
  );
  return candidates[0].zone;
}

/** Returns the dragged item's y within `zone` for each possible target index. */
function listSlotOffsets(zone: ZoneLayout, source: DropPosition): number[] {
  'worklet';
  const slotOffsets = [0];
  zone.itemHeights.forEach((height, index) => {
    if (!isSamePosition({ zoneId: zone.id, index }, source)) {
      slotOffsets.push(slotOffsets[slotOffsets.length - 1] + height);
    }
  });
  return slotOffsets;
}

/** Returns the page origin of the item while it follows the pointer. */
export function getDraggedOrigin(
  layout: DragLayout,
  translation: Point,
  offsets: ScrollOffsets,
): Point {
  'worklet';
  const { itemRect } = layout;
  const origin = addPoints(itemRect, translation);
  if (layout.variant === 'card') {
    return origin;
  }
  const area = getCurrentRect(layout.area, offsets);
  const maxY = area.y + area.height - itemRect.height;
  return { x: itemRect.x, y: clampNumber(origin.y, area.y, maxY) };
}

/** Returns the page origin of the item once it is dropped at `target`. */
export function getDroppedOrigin(
  layout: DragLayout,
  target: DropPosition,
  offsets: ScrollOffsets,
): Point {
  'worklet';
  const [zone] = layout.zones.filter(({ id }) => id === target.zoneId);
  const slotOffset = listSlotOffsets(zone, layout.source)[target.index];
  return addPoints(getCurrentRect(zone, offsets), { x: 0, y: slotOffset });
}

/** Returns `layout.source` when no zone accepts the item. */
export function findDropTarget(
  layout: DragLayout,
  translation: Point,
  offsets: ScrollOffsets,
): DropPosition {
  'worklet';
  const pointer = addPoints(layout.pointer, translation);
  const zone = findNearestZone(layout.zones, pointer, offsets);
  const zoneRect = getCurrentRect(zone, offsets);

  if (zone.kind === 'cell') {
    const distance = getDistanceToRect(pointer, zoneRect);
    const isOverCell = Math.max(distance.x, distance.y) <= CELL_HIT_SLOP;
    return isOverCell ? { zoneId: zone.id, index: 0 } : layout.source;
  }

  const itemOffset = layout.itemRect.y + translation.y - zoneRect.y;
  const distances = listSlotOffsets(zone, layout.source).map(slotOffset =>
    Math.abs(slotOffset - itemOffset),
  );
  return { zoneId: zone.id, index: distances.indexOf(Math.min(...distances)) };
}
