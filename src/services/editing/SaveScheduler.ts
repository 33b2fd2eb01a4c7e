export const SAVE_DEBOUNCE_MS = 400;
export const MAX_SAVE_DELAY_MS = 2000;

type Timer = ReturnType<typeof setTimeout> | undefined;

/** Saves the first change of a typing burst at once, and debounces the rest. */
export class SaveScheduler {
  private readonly saveDraft: () => void;
  private burstKey: string | undefined;
  private debounceTimer: Timer;
  private maxDelayTimer: Timer;

  constructor(saveDraft: () => void) {
    this.saveDraft = saveDraft;
  }

  /** A change without `burstKey` is not typing, and never waits. */
  scheduleSave(burstKey?: string): void {
    if (burstKey === undefined || burstKey !== this.burstKey) {
      this.endBurst();
    }
    if (burstKey !== undefined) {
      this.burstKey = burstKey;
      clearTimeout(this.debounceTimer);
      this.debounceTimer = setTimeout(() => this.endBurst(), SAVE_DEBOUNCE_MS);
      this.maxDelayTimer ??= setTimeout(
        () => this.endBurst(),
        MAX_SAVE_DELAY_MS,
      );
    }
  }

  cancelSave(): void {
    clearTimeout(this.debounceTimer);
    clearTimeout(this.maxDelayTimer);
    this.maxDelayTimer = undefined;
    this.burstKey = undefined;
  }

  private endBurst(): void {
    this.cancelSave();
    this.saveDraft();
  }
}
