import type { StepFailureReport } from '../models/automations/runs';

/** While enabled, it also reports unhandled errors and each call of `console.error`. */
export interface CrashReporter {
  /** A reporter starts disabled, and discards what happens while it is disabled. */
  setEnabled(isEnabled: boolean): void;
  reportStepFailure(report: StepFailureReport): void;
}

/** For a build without a crash reporting service. */
export const noopCrashReporter: CrashReporter = {
  setEnabled: () => {},
  reportStepFailure: () => {},
};
