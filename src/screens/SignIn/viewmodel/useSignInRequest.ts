import { useState } from 'react';
import { ApiError } from '../../../api/ApiError';
import { useSubmission } from '../../../components';
import { useServices } from '../../../hooks/useServices';
import { useSignInNavigation } from './useSignInNavigation';

interface SignInRequest {
  isPending: boolean;
  errorMessage: string | undefined;
  /** True after a network or server failure, where the same input may succeed later. */
  canRetry: boolean;
  clearError: () => void;
  /** Leaves sign-in if `sendRequest` starts a session. */
  submitRequest: (sendRequest: () => Promise<void>) => void;
}

export function useSignInRequest(): SignInRequest {
  const { accountService } = useServices();
  const { completeSignIn } = useSignInNavigation();
  const { isSubmitting, errorMessage, setErrorMessage, submitAction } =
    useSubmission();
  const [isApiFailure, setIsApiFailure] = useState(false);

  async function runRequest(sendRequest: () => Promise<void>): Promise<void> {
    try {
      await sendRequest();
    } catch (error) {
      setIsApiFailure(error instanceof ApiError);
      throw error;
    }
    if (accountService.getState().status === 'signedIn') {
      completeSignIn();
    }
  }

  return {
    isPending: isSubmitting,
    errorMessage,
    canRetry: errorMessage !== undefined && isApiFailure,
    clearError: () => setErrorMessage(undefined),
    submitRequest: sendRequest => submitAction(() => runRequest(sendRequest)),
  };
}
