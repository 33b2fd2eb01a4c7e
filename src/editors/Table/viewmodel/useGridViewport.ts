import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  computeGridLayout,
  getRevealingOffset,
  type ColumnFrame,
  type GridLayout,
} from './gridLayout';
import type { TableViewModel } from './useTableViewModel';

/** The mounted range moves in steps of this many points, so scrolling does not render on each frame. */
const SCROLL_STEP = 160;
const ROW_OVERSCAN = 480;
const COLUMN_OVERSCAN = 320;
/** Keeps the resize handle of the selected column on screen. */
const HANDLE_CLEARANCE = 22;

interface ScrollAxis {
  ref: AnimatedRef<Animated.ScrollView>;
  offset: SharedValue<number>;
  /** `offset`, rounded to the nearest step. */
  steppedOffset: number;
  onScroll: ReturnType<typeof useAnimatedScrollHandler>;
}

export interface GridViewport {
  layout: GridLayout;
  horizontal: ScrollAxis;
  vertical: ScrollAxis;
  /** The rows from `startIndex` up to `endIndex` are mounted, with these scrolling columns. */
  startIndex: number;
  endIndex: number;
  scrollingFrames: ColumnFrame[];
  onLayout: (event: LayoutChangeEvent) => void;
}

function useScrollAxis(axis: 'x' | 'y'): ScrollAxis {
  const ref = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  const [stepCount, setStepCount] = useState(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const nextStepCount = Math.round(contentOffset[axis] / SCROLL_STEP);
    if (nextStepCount !== Math.round(offset.value / SCROLL_STEP)) {
      scheduleOnRN(setStepCount, nextStepCount);
    }
    offset.value = contentOffset[axis];
  });
  return { ref, offset, steppedOffset: stepCount * SCROLL_STEP, onScroll };
}

/** Scrolls a range into view when it changes, and when the keyboard shrinks the viewport. */
function useRevealedRange(
  { ref, offset }: ScrollAxis,
  axis: 'x' | 'y',
  viewportLength: number,
  start: number | undefined,
  length: number,
): void {
  useEffect(() => {
    if (start !== undefined && viewportLength > 0) {
      ref.current?.scrollTo({
        [axis]: getRevealingOffset(offset.get(), viewportLength, start, length),
        animated: false,
      });
    }
  }, [axis, length, offset, ref, start, viewportLength]);
}

export function useGridViewport({
  columns,
  rows,
  selection,
  selectedCell,
}: TableViewModel): GridViewport {
  const { width, height, fontScale } = useWindowDimensions();
  const [size, setSize] = useState({ width, height: 0 });
  const horizontal = useScrollAxis('x');
  const vertical = useScrollAxis('y');
  const layout = useMemo(
    () => computeGridLayout(columns, size.width, fontScale),
    [columns, size.width, fontScale],
  );
  const { rowHeight } = layout;
  const paneWidth = size.width - layout.frozenWidth;

  const minLeft = horizontal.steppedOffset - COLUMN_OVERSCAN;
  const maxRight = horizontal.steppedOffset + paneWidth + COLUMN_OVERSCAN;
  const startColumn =
    1 +
    layout.frames.slice(1).filter(frame => frame.left + frame.width <= minLeft)
      .length;
  const endColumn = layout.frames.filter(frame => frame.left < maxRight).length;
  const scrollingFrames = useMemo(
    () => layout.frames.slice(startColumn, endColumn),
    [layout, startColumn, endColumn],
  );

  const selectedFrame = layout.frames
    .slice(1)
    .find(frame => frame.column.id === selection?.columnId);
  useRevealedRange(
    horizontal,
    'x',
    paneWidth,
    selectedFrame?.left,
    (selectedFrame?.width ?? 0) + HANDLE_CLEARANCE,
  );
  useRevealedRange(
    vertical,
    'y',
    size.height,
    selectedCell ? selectedCell.rowIndex * rowHeight : undefined,
    rowHeight,
  );

  // A filter can shorten the content before the scroll view reports its new offset.
  const top = Math.min(
    vertical.steppedOffset,
    Math.max(0, rows.length * rowHeight - size.height),
  );
  return {
    layout,
    horizontal,
    vertical,
    startIndex: Math.max(0, Math.floor((top - ROW_OVERSCAN) / rowHeight)),
    endIndex: Math.ceil((top + height + ROW_OVERSCAN) / rowHeight),
    scrollingFrames,
    onLayout: event => setSize(event.nativeEvent.layout),
  };
}
