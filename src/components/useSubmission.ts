import { useState } from 'react';
import { describeError } from '../store/describeError';
import { getErrorMessage } from './getErrorMessage';

interface Submission {
  isSubmitting: boolean;
  errorMessage: string | undefined;
  setErrorMessage: (message: string | undefined) => void;
  /** Ignored while an earlier action is pending. A rejection becomes `errorMessage`. */
  submitAction: (action: () => unknown) => Promise<void>;
}

export function useSubmission(): Submission {
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function submitAction(action: () => unknown): Promise<void> {
    if (isSubmitting) {
      return;
    }
    setIsSubmitting(true);
    setErrorMessage(undefined);
    try {
      await action();
    } catch (error) {
      setErrorMessage(getErrorMessage(describeError(error)));
    } finally {
      setIsSubmitting(false);
    }
  }

  return { isSubmitting, errorMessage, setErrorMessage, submitAction };
}
