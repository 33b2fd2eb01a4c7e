import {
  OperationCancelledError,
  reportProgress,
  yieldToEventLoop,
  type OperationOptions,
} from '../../models/operations';
import type { Clock } from '../../platform/Clock';

const TIME_SLICE_MS = 50;

/** Counts the steps of a long operation, and lets the screen render and cancel between them. */
export class ProgressTracker {
  private readonly clock: Clock;
  private readonly options: OperationOptions;
  private completedCount = 0;
  private totalCount = 0;
  private sliceStartTime: number;

  constructor(clock: Clock, options: OperationOptions) {
    this.clock = clock;
    this.options = options;
    this.sliceStartTime = clock.getTime();
  }

  setTotalCount(totalCount: number): void {
    this.totalCount = totalCount;
    this.reportCounts();
  }

  /** Throws `OperationCancelledError` once the signal is aborted. */
  completeStep(stepCount = 1): Promise<void> {
    this.completedCount += stepCount;
    return this.yieldToEventLoop();
  }

  /** For use inside a long step. It yields only when the time slice is used up. */
  async yieldToEventLoop(): Promise<void> {
    if (this.clock.getTime() - this.sliceStartTime >= TIME_SLICE_MS) {
      this.reportCounts();
      await yieldToEventLoop();
      this.sliceStartTime = this.clock.getTime();
    }
    if (this.options.signal?.aborted) {
      throw new OperationCancelledError();
    }
  }

  private reportCounts(): void {
    const { completedCount, totalCount } = this;
    reportProgress(this.options, { completedCount, totalCount });
  }
}
