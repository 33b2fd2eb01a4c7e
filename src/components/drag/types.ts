import type { Point } from '../../models/geometry';

export type { Point };

export interface Rect extends Point {
  width: number;
  height: number;
}

export type Axis = keyof Point;

/** A `row` moves vertically within its area. A `card` moves freely. */
export type DragVariant = 'row' | 'card';

export interface DropPosition {
  /** The `id` of a `DropList` or `DropCell`. */
  zoneId: string;
  /** Always 0 in a cell. */
  index: number;
}

export interface DropEvent {
  source: DropPosition;
  /** `target.index` is the item's index after the move. */
  target: DropPosition;
}

export interface GestureState {
  ownerId: string;
  phase: 'dragging' | 'released' | 'canceled';
  translation: Point;
}

export interface ScrollViewLayout {
  id: string;
  axis: Axis;
  rect: Rect;
  initialOffset: number;
}

/** Current content offsets, by scroll view id. */
export type ScrollOffsets = Record<string, number>;

export interface ScrollState {
  offsets: ScrollOffsets;
  /** By scroll view id. A list's content grows when a gap opens in it. */
  contentLengths: Record<string, number>;
}

export interface ViewLayout {
  rect: Rect;
  /** The scroll views that enclose the view. */
  scrollViews: ScrollViewLayout[];
}

export interface ZoneLayout extends ViewLayout {
  id: string;
  kind: 'list' | 'cell';
  /** Each height includes the spacing below the item. */
  itemHeights: number[];
}

export interface DragStart {
  source: DropPosition;
  itemRect: Rect;
  originInArea: Point;
  pointer: Point;
}

/** Page coordinates at the start of a drag. */
export interface DragLayout extends DragStart {
  variant: DragVariant;
  area: ViewLayout;
  zones: ZoneLayout[];
}

export interface Gap extends DropPosition {
  /** 0 is closed and 1 is fully open. */
  fraction: number;
}

export interface DragFrame {
  /** The lifted item's origin, relative to the area. */
  origin: Point;
  /** 0 is at rest and 1 is fully lifted. */
  lift: number;
  gaps: Gap[];
  /** Null until the gesture ends. */
  dropTarget: DropPosition | null;
  isFinished: boolean;
}
