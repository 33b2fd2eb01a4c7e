import { useCallback, useState } from 'react';
import type { QueryResult } from '../../../components';
import { useForegroundEffect } from '../../../hooks/useForegroundEffect';
import { usePlatform } from '../../../hooks/usePlatform';
import type { DeviceCalendarInfo } from '../../../platform/DeviceCalendar';
import { describeError } from '../../../store/describeError';

type DeviceCalendarsQuery = QueryResult<DeviceCalendarInfo[]>;

/** Requires the calendar permission. Reads again on foreground, when the list may have changed. */
export function useDeviceCalendars(): DeviceCalendarsQuery {
  const { deviceCalendar } = usePlatform();
  const [result, setResult] = useState<Omit<DeviceCalendarsQuery, 'refetch'>>(
    {},
  );
  const refetch = useCallback(
    () =>
      deviceCalendar.listCalendars().then(
        data => setResult({ data }),
        error => setResult({ error: describeError(error) }),
      ),
    [deviceCalendar],
  );

  useForegroundEffect(refetch);

  return { ...result, refetch };
}
