import {
  centerFrame,
  getCenter,
  getDistance,
  intersectsFrame,
  snapToGrid,
  type Frame,
  type Point,
  type Size,
} from '../../models/geometry';

export const LAYOUT_GRID_SIZE = 4;
const ITEM_GAP = 12;

/** Returns `frames` with the nearest to `point` first. */
export function sortByDistance<Item extends Frame>(
  frames: readonly Item[],
  point: Point,
): Item[] {
  return frames
    .map(frame => ({ frame, distance: getDistance(getCenter(frame), point) }))
    .sort((left, right) => left.distance - right.distance)
    .map(({ frame }) => frame);
}

function listAdjacentFrames({ x, y, w, h }: Frame, size: Size): Frame[] {
  return [
    { x: x + w + ITEM_GAP, y },
    { x, y: y + h + ITEM_GAP },
    { x: x - size.w - ITEM_GAP, y },
    { x, y: y - size.h - ITEM_GAP },
  ].map(position => ({ ...position, w: size.w, h: size.h }));
}

/** Returns a frame of `size` at `center`, or the nearest free one beside an occupied frame. */
export function findFreeFrame(
  occupiedFrames: readonly Frame[],
  size: Size,
  center: Point,
): Frame {
  const { x, y, w, h } = centerFrame(size, center);
  const centeredFrame = {
    x: snapToGrid(x, LAYOUT_GRID_SIZE),
    y: snapToGrid(y, LAYOUT_GRID_SIZE),
    w,
    h,
  };
  const candidates = [
    centeredFrame,
    ...occupiedFrames.flatMap(frame => listAdjacentFrames(frame, size)),
  ];
  const freeFrame = sortByDistance(candidates, center).find(
    candidate =>
      !occupiedFrames.some(frame => intersectsFrame(frame, candidate)),
  );
  return freeFrame ?? centeredFrame;
}
