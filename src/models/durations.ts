export const MILLISECONDS_PER_SECOND = 1000;
export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_HOUR = 3_600_000;

interface DurationParts {
  hours: number;
  minutes: number;
  seconds: number;
}

/** Rounds down. `hours` can exceed 24. */
export function splitDuration(durationMs: number): DurationParts {
  return {
    hours: Math.floor(durationMs / MILLISECONDS_PER_HOUR),
    minutes: Math.floor(durationMs / MILLISECONDS_PER_MINUTE) % 60,
    seconds: Math.floor(durationMs / MILLISECONDS_PER_SECOND) % 60,
  };
}

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "1:24" */
export function formatHoursAndMinutes(durationMs: number): string {
  const { hours, minutes } = splitDuration(durationMs);
  return `${hours}:${padDigits(minutes)}`;
}

/** "1:24:08" */
export function formatClockDuration(durationMs: number): string {
  const { seconds } = splitDuration(durationMs);
  return `${formatHoursAndMinutes(durationMs)}:${padDigits(seconds)}`;
}

export function truncateToMinute(time: number): number {
  return Math.floor(time / MILLISECONDS_PER_MINUTE) * MILLISECONDS_PER_MINUTE;
}
