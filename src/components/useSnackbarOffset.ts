import { createContext, useContext, useEffect } from 'react';
import { useIsScreenFocused } from './useIsScreenFocused';

/** Adds `delta` points to the snackbar's distance from the bottom of the window. */
export const SnackbarOffsetContext = createContext<
  ((delta: number) => void) | null
>(null);

/** Raises the snackbar by `height` points while the calling component's screen is focused. */
export function useSnackbarOffset(height: number): void {
  const adjustOffset = useContext(SnackbarOffsetContext);
  const delta = useIsScreenFocused() ? Math.round(height) : 0;

  useEffect(() => {
    adjustOffset?.(delta);
    return () => adjustOffset?.(-delta);
  }, [adjustOffset, delta]);
}
