const INITIAL_RETRY_DELAY_MS = 2000;

/** Doubles with each failure. The jitter keeps devices from returning to a recovering server together. */
export function getRetryDelay(
  failureCount: number,
  maxDelayMs: number,
): number {
  const delayMs = Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    maxDelayMs,
  );
  return delayMs * (0.5 + Math.random() / 2);
}
