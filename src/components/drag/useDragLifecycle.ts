import { useCallback, useMemo, useRef, useState } from 'react';
import type { View } from 'react-native';
import { useAnimatedRef, useSharedValue } from 'react-native-reanimated';
import type { ActiveDrag, DragController, ZoneRegistration } from './contexts';
import type { DragStart, Gap, GestureState } from './types';

interface DragLifecycle {
  controller: DragController;
  activeDrag: ActiveDrag | null;
  /** Has no effect when the drag with `dragId` has already ended. */
  endDrag: (dragId: number) => void;
}

export function useDragLifecycle(): DragLifecycle {
  const [zonesById] = useState(() => new Map<string, ZoneRegistration>());
  const [activeDrag, setActiveDrag] = useState<ActiveDrag | null>(null);
  const currentDragId = useRef(0);
  const areaRef = useAnimatedRef<View>();
  const gesture = useSharedValue<GestureState | null>(null);
  const gaps = useSharedValue<Gap[]>([]);

  const endDrag = useCallback(
    (dragId: number): void => {
      if (dragId === currentDragId.current) {
        currentDragId.current += 1;
        gesture.set(null);
        setActiveDrag(null);
      }
    },
    [gesture],
  );

  const controller = useMemo((): DragController => {
    const startDrag = (start: DragStart): void => {
      const { zoneId, index } = start.source;
      setActiveDrag({
        id: currentDragId.current,
        start,
        zones: [...zonesById.values()],
        liftedItem: zonesById.get(zoneId)?.renderLiftedItem(index),
      });
    };
    const registerZone = (zone: ZoneRegistration): (() => void) => {
      zonesById.set(zone.id, zone);
      return () => {
        zonesById.delete(zone.id);
        // Either the drop was applied, or the drag's indices are now stale.
        endDrag(currentDragId.current);
      };
    };
    return { areaRef, gesture, gaps, startDrag, registerZone };
  }, [areaRef, endDrag, gaps, gesture, zonesById]);

  return { controller, activeDrag, endDrag };
}
