import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const MAX_POLL_COUNT = 3000;

export async function waitUntil(isSatisfied: () => boolean | Promise<boolean>) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    if (await isSatisfied()) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition stayed false: pollCount=${MAX_POLL_COUNT}`);
}
