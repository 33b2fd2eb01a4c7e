import {
  centerFrame,
  containsPoint,
  getDistance,
  interpolatePoints,
  type Frame,
  type Point,
  type Size,
} from '../../models/geometry';
import type { GraphNode } from '../../models/graph';

const NODE_DIAMETER = 52;
const MAX_TITLE_WIDTH = 124;
const MAX_LABEL_WIDTH = 132;
const CENTER_WIDTH = 164;
/** The centre card without its title. */
const CENTER_BASE_HEIGHT = 68;
const TITLE_FONT_SIZE = 14;
const TITLE_LINE_HEIGHT = 20;
const CAPTION_FONT_SIZE = 12;
const CAPTION_LINE_HEIGHT = 16;
const TITLE_GAP = 4;
const LABEL_PADDING = 14;
const LABEL_HEIGHT = 22;
const EXIT_SEARCH_STEP = 2;

/** From here on, Unicode has mostly full-width characters. */
const FIRST_WIDE_CODE_POINT = 0x2e80;
const NARROW_CHARACTER_EMS = 0.54;

export interface TitledNode extends GraphNode {
  title: string;
}

export interface PlacedNode extends TitledNode {
  center: Point;
  /** The circle, or the centre's card. */
  shapeFrame: Frame;
  titleFrame: Frame;
  titleLineCount: number;
}

/** Text cannot be measured synchronously. Views truncate what exceeds the estimate. */
function estimateTextWidth(text: string, fontSize: number): number {
  return Array.from(text).reduce(
    (width, character) =>
      width +
      fontSize *
        (character.charCodeAt(0) < FIRST_WIDE_CODE_POINT
          ? NARROW_CHARACTER_EMS
          : 1),
    0,
  );
}

export function estimateLabelSize(label: string): Size {
  const width = estimateTextWidth(label, CAPTION_FONT_SIZE) + LABEL_PADDING;
  return { w: Math.min(MAX_LABEL_WIDTH, width), h: LABEL_HEIGHT };
}

/** The title goes on the side that faces away from the graph's centre. */
export function placeNode(node: TitledNode, center: Point): PlacedNode {
  const textWidth =
    estimateTextWidth(node.title, TITLE_FONT_SIZE) + LABEL_PADDING;
  if (node.parentId === null) {
    const titleLineCount = textWidth > CENTER_WIDTH ? 2 : 1;
    const frame = centerFrame(
      {
        w: CENTER_WIDTH,
        h: CENTER_BASE_HEIGHT + titleLineCount * TITLE_LINE_HEIGHT,
      },
      center,
    );
    return {
      ...node,
      center,
      shapeFrame: frame,
      titleFrame: frame,
      titleLineCount,
    };
  }

  const titleLineCount = textWidth > MAX_TITLE_WIDTH ? 2 : 1;
  const titleSize = {
    w: node.universeName
      ? MAX_TITLE_WIDTH
      : Math.min(MAX_TITLE_WIDTH, textWidth),
    h:
      titleLineCount * TITLE_LINE_HEIGHT +
      (node.universeName ? CAPTION_LINE_HEIGHT : 0),
  };
  const titleOffset = (NODE_DIAMETER + titleSize.h) / 2 + TITLE_GAP;
  const isAbove = center.y < -NODE_DIAMETER / 2;
  return {
    ...node,
    center,
    titleLineCount,
    shapeFrame: centerFrame({ w: NODE_DIAMETER, h: NODE_DIAMETER }, center),
    titleFrame: centerFrame(titleSize, {
      x: center.x,
      y: center.y + (isAbove ? -titleOffset : titleOffset),
    }),
  };
}

/** Returns where a line from the node's centre to `target` has left both its shape and its title. */
export function findExitPoint(
  { center, titleFrame }: PlacedNode,
  target: Point,
): Point {
  const length = getDistance(center, target);
  for (
    let distance = Math.min(length, MAX_TITLE_WIDTH);
    distance > NODE_DIAMETER / 2;
    distance -= EXIT_SEARCH_STEP
  ) {
    const point = interpolatePoints(center, target, distance / length);
    if (containsPoint(titleFrame, point)) {
      return point;
    }
  }
  return interpolatePoints(center, target, NODE_DIAMETER / 2 / length);
}

export function findNodeAt(
  nodes: PlacedNode[],
  point: Point,
  tolerance: number,
): PlacedNode | undefined {
  return nodes.find(
    ({ center, shapeFrame, titleFrame }) =>
      containsPoint(shapeFrame, point) ||
      containsPoint(titleFrame, point) ||
      getDistance(center, point) <= tolerance,
  );
}
