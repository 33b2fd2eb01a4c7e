import { i18n } from '../../i18n';
import type { Step } from '../../models/automations/automation';
import type { RunFailure, StepResult } from '../../models/automations/runs';
import { FreeLimitError, UserFacingError } from '../../models/errors';
import { removeNulCharacters } from '../../models/text';

const MAX_STORED_OUTPUT_LENGTH = 10_000;

/** An unexpected `error` is logged, because the general message hides its cause. */
export function createRunFailure(
  error: unknown,
  stepIndex: number,
): RunFailure {
  const stepNumber = stepIndex + 1;
  if (error instanceof UserFacingError) {
    const { messageKey, messageValues } = error;
    return {
      stepNumber,
      message: i18n.t(messageKey, messageValues),
      messageKey,
      violation: error instanceof FreeLimitError ? error.violation : null,
    };
  }
  console.error(error);
  const messageKey = 'shell.unexpectedError';
  return {
    stepNumber,
    message: i18n.t(messageKey),
    messageKey,
    violation: null,
  };
}

/** A message key identifies an expected error, because release builds minify class names. */
export function getErrorType(error: unknown): string {
  if (error instanceof UserFacingError) {
    return error.messageKey;
  }
  return error instanceof Error ? error.name : typeof error;
}

/** Adds the results of the failed step and of the steps that did not run. */
export function completeStepResults(
  steps: readonly Step[],
  results: readonly StepResult[],
  failure: RunFailure | null,
): StepResult[] {
  return steps.map(({ id, kind }, index): StepResult => {
    if (index < results.length) {
      return results[index];
    }
    return failure?.stepNumber === index + 1
      ? { stepId: id, kind, status: 'failed', summary: failure.message }
      : {
          stepId: id,
          kind,
          status: 'skipped',
          summary: i18n.t('steps.summaries.skipped'),
        };
  });
}

export function truncateOutput(output: string): string {
  const text = removeNulCharacters(output);
  if (text.length <= MAX_STORED_OUTPUT_LENGTH) {
    return text;
  }
  // The last element may be half of a surrogate pair.
  const characters = Array.from(text.slice(0, MAX_STORED_OUTPUT_LENGTH));
  return `${characters.slice(0, -1).join('')}…`;
}
