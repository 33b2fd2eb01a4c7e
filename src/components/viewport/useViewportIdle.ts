import { useEffect, useRef } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import type { ViewportController } from './useViewport';

const DEBOUNCE_DELAY_MS = 150;

/** Calls `onIdle` after mounting, and each time the viewport has stopped moving. */
export function useViewportIdle(
  { transform }: ViewportController,
  onIdle: () => void,
): void {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const reportIdle = useLatestCallback(onIdle);
  const restartTimer = useLatestCallback(() => {
    clearTimeout(timer.current);
    timer.current = setTimeout(reportIdle, DEBOUNCE_DELAY_MS);
  });

  useAnimatedReaction(
    () => transform.get(),
    () => scheduleOnRN(restartTimer),
  );
  useEffect(() => () => clearTimeout(timer.current), []);
}
