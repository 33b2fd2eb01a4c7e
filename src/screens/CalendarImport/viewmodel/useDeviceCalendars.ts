import { useCallback, useState } from 'react';
import type { QueryResult } from '../../../components';
import { useForegroundEffect } from '../../../hooks/useForegroundEffect';
import { usePlatform } from '../../../hooks/usePlatform';
import type { DeviceCalendarInfo } from '../../../platform/DeviceCalendar';
import { describeError } from '../../../store/describeError';

type DeviceCalendarsQuery = QueryResult<DeviceCalendarInfo[]>;

/** Reads again on foreground, when the list or the permission may have changed. */
export function useDeviceCalendars(): DeviceCalendarsQuery {
  const { deviceCalendar } = usePlatform();
  const [result, setResult] = useState<Omit<DeviceCalendarsQuery, 'refetch'>>(
    {},
  );
  const refetch = useCallback(async () => {
    try {
      if ((await deviceCalendar.getPermission()) === 'granted') {
        setResult({ data: await deviceCalendar.listCalendars() });
      }
    } catch (error) {
      setResult({ error: describeError(error) });
    }
  }, [deviceCalendar]);

  useForegroundEffect(refetch);

  return { ...result, refetch };
}
