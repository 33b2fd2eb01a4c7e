import { useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ViewportTool } from '../../../components/viewport';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import { findFrameAt, type Point } from '../../../models/geometry';
import type { Shape } from '../../../models/objectTypes/diagram';

interface DraftConnector {
  from: Shape;
  /** The shape under the finger, unless that is `from`. */
  to: Shape | null;
  point: Point;
}

export interface ConnectTool {
  tool: ViewportTool;
  draft: SharedValue<DraftConnector | null>;
}

export function useConnectTool(
  shapes: readonly Shape[],
  onConnect: (fromId: string, toId: string) => void,
): ConnectTool {
  const draft = useSharedValue<DraftConnector | null>(null);
  const reportConnection = useLatestCallback(onConnect);

  const tool = useMemo(
    (): ViewportTool => ({
      onStart: point => {
        'worklet';
        const from = findFrameAt(shapes, point);
        draft.set(from ? { from, to: null, point } : null);
        return from !== undefined;
      },
      onMove: point => {
        'worklet';
        const from = draft.get()?.from;
        const shape = findFrameAt(shapes, point);
        if (from) {
          draft.set({
            from,
            to: shape && shape.id !== from.id ? shape : null,
            point,
          });
        }
      },
      onEnd: isCanceled => {
        'worklet';
        const ends = draft.get();
        if (!isCanceled && ends?.to) {
          scheduleOnRN(reportConnection, ends.from.id, ends.to.id);
        }
        draft.set(null);
      },
    }),
    [draft, reportConnection, shapes],
  );

  return { tool, draft };
}
