import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from './usePlatform';

/**
 * Returns the time in milliseconds since the epoch. It is updated at each multiple
 * of `intervalMs` after `originTime`, so a clock neither drifts nor skips a second.
 */
export function useNow(
  intervalMs: number = 60_000,
  originTime: number = 0,
): number {
  const { clock } = usePlatform();
  const [now, setNow] = useState(() => clock.getTime());

  useEffect(() => {
    function scheduleUpdate(): ReturnType<typeof setTimeout> {
      const phaseMs = (clock.getTime() - originTime) % intervalMs;
      return setTimeout(updateNow, intervalMs - phaseMs);
    }

    function updateNow(): void {
      setNow(clock.getTime());
      clearTimeout(timer);
      timer = scheduleUpdate();
    }

    let timer = scheduleUpdate();
    // Timers are suspended while the app is in the background.
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, intervalMs, originTime]);

  return now;
}
