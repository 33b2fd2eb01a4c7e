import { useMemo } from 'react';
import { getFirstDayOfWeek } from '../models/weeks';
import { usePlatform } from './usePlatform';

/** Returns 0 for Sunday to 6 for Saturday. */
export function useFirstDayOfWeek(): number {
  const { deviceLocale } = usePlatform();
  return useMemo(
    () => getFirstDayOfWeek(deviceLocale.getLanguageTag()),
    [deviceLocale],
  );
}
