import type { TableColumn } from '../../../models/objectTypes/table';

export const ADD_COLUMN_WIDTH = 52;
const MIN_ROW_HEIGHT = 44;
const LINE_HEIGHT = 20;
const ROW_PADDING = 16;
/** The frozen column leaves at least half of the window to the others. */
const MAX_FROZEN_FRACTION = 0.5;

/** All lengths are in points. */
export interface ColumnFrame {
  column: TableColumn;
  /** From the left of the column's own pane: the frozen one, or the scrolling content. */
  left: number;
  width: number;
}

export interface GridLayout {
  rowHeight: number;
  /** Columns widen by this factor with the text size. */
  scale: number;
  /** One per column. */
  frames: ColumnFrame[];
  frozenFrames: ColumnFrame[];
  frozenWidth: number;
  scrollingWidth: number;
}

export function computeGridLayout(
  columns: readonly TableColumn[],
  windowWidth: number,
  fontScale: number,
): GridLayout {
  const scale = Math.max(1, fontScale);
  const [titleColumn, ...otherColumns] = columns;
  const frozenWidth = Math.round(
    Math.min(titleColumn.width * scale, windowWidth * MAX_FROZEN_FRACTION),
  );
  const frozenFrames = [{ column: titleColumn, left: 0, width: frozenWidth }];
  const frames = [...frozenFrames];
  let left = 0;
  for (const column of otherColumns) {
    const width = Math.round(column.width * scale);
    frames.push({ column, left, width });
    left += width;
  }
  return {
    rowHeight: Math.max(
      MIN_ROW_HEIGHT,
      Math.ceil(LINE_HEIGHT * scale) + ROW_PADDING,
    ),
    scale,
    frames,
    frozenFrames,
    frozenWidth,
    scrollingWidth: Math.max(
      left + ADD_COLUMN_WIDTH,
      windowWidth - frozenWidth,
    ),
  };
}

/** Returns the scroll offset nearest to `offset` that shows the range. Its start wins when it does not fit. */
export function getRevealingOffset(
  offset: number,
  viewportLength: number,
  start: number,
  length: number,
): number {
  return Math.min(start, Math.max(offset, start + length - viewportLength));
}
