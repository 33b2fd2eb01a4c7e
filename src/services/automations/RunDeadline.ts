import { RUN_TIMEOUT_MS } from '../../models/automations/runs';
import { MILLISECONDS_PER_SECOND } from '../../models/durations';
import { UserFacingError } from '../../models/errors';
import type { Clock } from '../../platform/Clock';

class RunTimeoutError extends UserFacingError {
  constructor() {
    super(
      `Run timed out: timeoutMs=${RUN_TIMEOUT_MS}`,
      'steps.errors.timeout',
      {
        seconds: RUN_TIMEOUT_MS / MILLISECONDS_PER_SECOND,
      },
    );
  }
}

/** The timeout of one run. It starts on construction. */
export class RunDeadline {
  private readonly clock: Clock;
  private readonly endTime: number;
  private readonly controller = new AbortController();
  private readonly timer = setTimeout(
    () => this.controller.abort(),
    RUN_TIMEOUT_MS,
  );
  private readonly expiration = new Promise<void>(resolve =>
    this.signal.addEventListener('abort', () => resolve()),
  );

  constructor(clock: Clock) {
    this.clock = clock;
    this.endTime = clock.getTime() + RUN_TIMEOUT_MS;
  }

  get signal(): AbortSignal {
    return this.controller.signal;
  }

  /** Reads the clock too, because a timer is late while the app is busy or suspended. */
  assertNotExpired(): void {
    if (this.signal.aborted || this.clock.getTime() >= this.endTime) {
      throw new RunTimeoutError();
    }
  }

  /** Rejects with `RunTimeoutError` at the timeout, although `operation` continues. */
  waitFor<Result>(operation: Promise<Result>): Promise<Result> {
    const timeout = this.expiration.then(() =>
      Promise.reject(new RunTimeoutError()),
    );
    return Promise.race([timeout, operation]);
  }

  cancelTimer(): void {
    clearTimeout(this.timer);
  }
}
