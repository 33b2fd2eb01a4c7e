import { getRetryDelay } from './backoff';

/** Runs an operation one at a time, and retries it with back-off while the task is automatic. */
export class BackgroundTask {
  private isAutomatic = false;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastRun: Promise<void> = Promise.resolve();
  private isRunQueued = false;

  /** `operation` must not reject. It resolves to false when it needs a retry. */
  constructor(
    private readonly operation: () => Promise<boolean>,
    private readonly maxRetryDelayMs: number,
  ) {}

  /** Also resets the back-off. A task that is not automatic runs only through `runNow`. */
  setAutomatic(isAutomatic: boolean): void {
    this.isAutomatic = isAutomatic;
    this.failureCount = 0;
    this.cancelTimer();
  }

  /** Resolves after a run that started after this call. Calls during a run share the next one. */
  runNow(): Promise<void> {
    if (!this.isRunQueued) {
      this.isRunQueued = true;
      this.lastRun = this.lastRun.then(() => this.runOperation());
    }
    return this.lastRun;
  }

  requestRun(): void {
    if (this.isAutomatic) {
      this.runNow();
    }
  }

  /** A run that is already scheduled keeps its time, so writes neither postpone it nor cut a back-off short. */
  scheduleRun(delayMs: number): void {
    if (this.isAutomatic) {
      this.timer ??= setTimeout(() => this.runNow(), delayMs);
    }
  }

  private async runOperation(): Promise<void> {
    this.isRunQueued = false;
    this.cancelTimer();
    if (await this.operation()) {
      this.failureCount = 0;
      return;
    }
    this.failureCount += 1;
    this.cancelTimer();
    this.scheduleRun(getRetryDelay(this.failureCount, this.maxRetryDelayMs));
  }

  private cancelTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}
