import { useLayoutEffect, useMemo } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import {
  containsPoint,
  findFrameAt,
  subtractPoints,
  type Frame,
  type Point,
  type Size,
} from '../../models/geometry';
import {
  findHandleAt,
  moveFrame,
  resizeFrame,
  type Corner,
} from './frameEditing';
import type { ViewportTool } from './touchTracking';
import type { ViewportController } from './useViewport';

export interface FrameItem extends Frame {
  id: string;
}

interface FrameToolOptions {
  viewport: ViewportController;
  /** Later items are on top. */
  items: readonly FrameItem[];
  selectedId: string | null;
  gridSize: number;
  /** Must be a constant. */
  minSize: Size;
  /** Called when a drag starts on an item. */
  onSelect: (id: string) => void;
  /** Called once, when the drag ends. */
  onChange: (id: string, frame: Frame) => void;
}

export interface FrameTool {
  tool: ViewportTool;
  /** The selected item's frame. It follows the finger during a drag. */
  selectedFrame: SharedValue<FrameItem | null>;
  isDragging: DerivedValue<boolean>;
}

interface FrameDrag {
  item: FrameItem;
  start: Point;
  /** Null for a move. */
  corner: Corner | null;
}

/** Moves any item, and resizes the selected one by its corners, without a React render. */
export function useFrameTool({
  viewport: { transform },
  items,
  selectedId,
  gridSize,
  minSize,
  onSelect,
  onChange,
}: FrameToolOptions): FrameTool {
  const frames = useSharedValue<FrameItem[]>([]);
  const selectedFrame = useSharedValue<FrameItem | null>(null);
  const drag = useSharedValue<FrameDrag | null>(null);
  const isDragging = useDerivedValue(() => drag.get() !== null);
  const reportSelection = useLatestCallback(onSelect);
  const reportChange = useLatestCallback(({ id, ...frame }: FrameItem) =>
    onChange(id, frame),
  );
  const itemFrames = useMemo(
    () => items.map(({ id, x, y, w, h }) => ({ id, x, y, w, h })),
    [items],
  );

  useLayoutEffect(() => {
    frames.set(itemFrames);
    if (drag.get() === null) {
      selectedFrame.set(itemFrames.find(({ id }) => id === selectedId) ?? null);
    }
  }, [drag, frames, itemFrames, selectedFrame, selectedId]);

  const tool = useMemo(
    (): ViewportTool => ({
      onStart: start => {
        'worklet';
        const selected = selectedFrame.get();
        const corner =
          selected && findHandleAt(selected, start, transform.get().scale);
        // The selected item takes the drag even where another item covers it.
        const item =
          selected && (corner || containsPoint(selected, start))
            ? selected
            : findFrameAt(frames.get(), start);
        if (item === undefined) {
          return false;
        }
        drag.set({ item, start, corner });
        selectedFrame.set(item);
        scheduleOnRN(reportSelection, item.id);
        return true;
      },
      onMove: point => {
        'worklet';
        const currentDrag = drag.get();
        if (currentDrag === null) {
          return;
        }
        const { item, start, corner } = currentDrag;
        const translation = subtractPoints(point, start);
        const frame = corner
          ? resizeFrame(item, corner, translation, gridSize, minSize)
          : moveFrame(item, translation, gridSize);
        selectedFrame.set({ id: item.id, ...frame });
      },
      onEnd: isCanceled => {
        'worklet';
        const frame = selectedFrame.get();
        if (isCanceled) {
          selectedFrame.set(drag.get()?.item ?? null);
        } else if (frame !== null) {
          scheduleOnRN(reportChange, frame);
        }
        drag.set(null);
      },
    }),
    [
      drag,
      frames,
      gridSize,
      minSize,
      reportChange,
      reportSelection,
      selectedFrame,
      transform,
    ],
  );

  return { tool, selectedFrame, isDragging };
}
