import { useState } from 'react';
import { getErrorMessage } from '../components';
import { FreeLimitError } from '../models/errors';
import {
  OperationCancelledError,
  type ActiveOperation,
  type OperationOptions,
  type Progress,
} from '../models/operations';
import { describeError } from '../store/describeError';
import { useOperationRunner } from './useOperationRunner';

const UNKNOWN_PROGRESS: Progress = { completedCount: 0, totalCount: 0 };

export interface InlineOperationState {
  /** Set while an operation runs. */
  progress: (Progress & { label: string; onCancel?: () => void }) | null;
  errorMessage: string | null;
}

interface InlineOperation extends InlineOperationState {
  setErrorMessage: (message: string | null) => void;
  startOperation: (
    label: string,
    operation: (options: OperationOptions) => Promise<void>,
  ) => void;
}

/** Runs a long operation whose progress and failure show inside the screen or sheet that started it. */
export function useInlineOperation(): InlineOperation {
  const [activeOperation, setActiveOperation] =
    useState<ActiveOperation | null>(null);
  const runOperation = useOperationRunner(setActiveOperation);
  const [progressLabel, setProgressLabel] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  return {
    progress:
      progressLabel === null
        ? null
        : { ...(activeOperation ?? UNKNOWN_PROGRESS), label: progressLabel },
    errorMessage,
    setErrorMessage,
    startOperation: (label, operation) => {
      runOperation(label, async options => {
        setProgressLabel(label);
        setErrorMessage(null);
        try {
          await operation(options);
        } catch (error) {
          // `runOperation` opens Upgrade or shows a snackbar. Other messages stay on the screen.
          if (
            error instanceof FreeLimitError ||
            error instanceof OperationCancelledError
          ) {
            throw error;
          }
          setErrorMessage(getErrorMessage(describeError(error)));
        } finally {
          setProgressLabel(null);
        }
      });
    },
  };
}
