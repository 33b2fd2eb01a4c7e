import { useNow } from '../../hooks/useNow';
import {
  formatClockDuration,
  MILLISECONDS_PER_SECOND,
} from '../../models/durations';

/** Bare text for an `AppText`. It owns its timer, so a tick renders nothing else. */
export function ElapsedTime({ startTime }: { startTime: number }): string {
  const now = useNow(MILLISECONDS_PER_SECOND, startTime);
  return formatClockDuration(Math.max(0, now - startTime));
}
