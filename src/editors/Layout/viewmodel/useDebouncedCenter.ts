import { useEffect, useRef, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLatestCallback } from '../../../components/drag/useLatestCallback';
import type { ViewportController } from '../../../components/viewport';
import type { Point } from '../../../models/geometry';

const DEBOUNCE_DELAY_MS = 150;

/** The canvas point at the viewport's centre when it last stopped moving. Null before its first layout. */
export function useDebouncedCenter({
  transform,
  size,
  getVisibleCenter,
}: ViewportController): Point | null {
  const [center, setCenter] = useState<Point | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const updateCenter = useLatestCallback(() =>
    setCenter(size && getVisibleCenter()),
  );
  const restartTimer = useLatestCallback(() => {
    clearTimeout(timer.current);
    timer.current = setTimeout(updateCenter, DEBOUNCE_DELAY_MS);
  });

  useAnimatedReaction(
    () => transform.get(),
    () => scheduleOnRN(restartTimer),
  );
  useEffect(() => () => clearTimeout(timer.current), []);

  return center;
}
