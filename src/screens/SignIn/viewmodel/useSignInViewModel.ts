import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAccount } from '../../../hooks/useAccount';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useServices';
import { useSignInNavigation } from './useSignInNavigation';
import { useSignInRequest } from './useSignInRequest';

interface SignInViewModel {
  variant: 'standard' | 'expired';
  email: string;
  /** What is wrong with `email`. */
  validationMessage: string | undefined;
  /** Why a valid request failed. */
  errorMessage: string | undefined;
  isSending: boolean;
  changeEmail: (email: string) => void;
  sendCode: () => void;
  skipSignIn: () => void;
}

export function useSignInViewModel(): SignInViewModel {
  const { accountService } = useServices();
  const account = useAccount();
  const navigation = useNavigation();
  const { openScreen } = useAppNavigation();
  const { closeSignIn } = useSignInNavigation();
  const runAction = useActionRunner();
  const request = useSignInRequest();
  const [wasExpired] = useState(account.status === 'expired');
  const [email, setEmail] = useState(
    account.pendingEmail ?? account.email ?? '',
  );

  async function requestCode(): Promise<void> {
    await accountService.requestCode(email);
    // The user may have left during a slow request.
    if (navigation.isFocused()) {
      openScreen('SignInCode', { email: email.trim() });
    }
  }

  return {
    variant: wasExpired ? 'expired' : 'standard',
    email,
    validationMessage: request.canRetry ? undefined : request.errorMessage,
    errorMessage: request.canRetry ? request.errorMessage : undefined,
    isSending: request.isPending,
    changeEmail: text => {
      setEmail(text);
      request.clearError();
    },
    sendCode: () => request.submitRequest(requestCode),
    skipSignIn: async () => {
      // Local data must stay reachable even if the choice cannot be stored.
      await runAction(() => accountService.skipSignIn());
      if (navigation.isFocused()) {
        closeSignIn();
      }
    },
  };
}
