import type { ParseKeys } from 'i18next';
import type { FreeLimitViolation } from '../errors';
import type { ObjectItem, StepValue } from './values';

export const RUN_TIMEOUT_MS = 60_000;
/** The number of runs retained for each automation. */
export const MAX_RUN_LOG_COUNT = 100;

export interface StepResult {
  stepId: string;
  kind: string;
  /** `stopped` is a condition that ended the run successfully. Later steps are `skipped`. */
  status: 'ok' | 'stopped' | 'failed' | 'skipped';
  /** One line, such as "Session 1 h 24 min". */
  summary: string;
  /** The one object that the step added the run's output to. */
  addedTo?: ObjectItem;
}

export interface RunFailure {
  /** Counts from 1. */
  stepNumber: number;
  message: string;
  /** Identifies the error, so that a screen can offer its remedy. */
  messageKey: ParseKeys;
  /** Set when the step would have passed a free limit. */
  violation: FreeLimitViolation | null;
}

/** Run logs stay on the device that ran the automation. */
export interface RunLog {
  id: string;
  automationId: string;
  startedAt: number;
  status: 'ok' | 'failed';
  /** The text of the last value, or "Step 1 failed: Clipboard empty". A stored log has only its start. */
  output: string;
  durationMs: number;
  steps: StepResult[];
  failure: RunFailure | null;
}

export interface RunLogPage {
  items: RunLog[];
  nextCursor: number | null;
}

export interface RunResult extends RunLog {
  automationName: string;
  /** The value of the last completed step. */
  value: StepValue;
  /** False for a successful run of a snoozed automation. */
  shouldShowResult: boolean;
}

/** For crash reports. It holds none of the user's content. */
export interface StepFailureReport {
  stepKind: string;
  errorType: string;
}
