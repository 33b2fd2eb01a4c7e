import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from './usePlatform';

/** Returns the time in milliseconds since the epoch, updated every `intervalMs`. */
export function useNow(intervalMs: number = 60_000): number {
  const { clock } = usePlatform();
  const [now, setNow] = useState(() => clock.getTime());

  useEffect(() => {
    const updateNow = (): void => setNow(clock.getTime());
    const timer = setInterval(updateNow, intervalMs);
    // Timers are suspended while the app is in the background.
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, intervalMs]);

  return now;
}
