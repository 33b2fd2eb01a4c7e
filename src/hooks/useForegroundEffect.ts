import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Database operations run one at a time, so the visible screen's reads must be queued first. */
export const DEFERRED_WORK_DELAY_MS = 2000;

/** Calls `callback` `delayMs` after mounting and after each return to the foreground. Memoize `callback`. */
export function useForegroundEffect(
  callback: () => void,
  delayMs: number = 0,
): void {
  useEffect(() => {
    let timer = setTimeout(callback, delayMs);
    const subscription = AppState.addEventListener('change', state => {
      clearTimeout(timer);
      if (state === 'active') {
        timer = setTimeout(callback, delayMs);
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [callback, delayMs]);
}
