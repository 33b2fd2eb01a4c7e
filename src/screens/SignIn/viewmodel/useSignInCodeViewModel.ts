import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar, type ButtonAction } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePlatform } from '../../../hooks/usePlatform';
import { useServices } from '../../../hooks/useServices';
import { SIGN_IN_CODE_LENGTH } from '../../../models/account';
import { extractCode } from '../../../models/signInCode';
import { useSignInRequest } from './useSignInRequest';

interface SignInCodeViewModel {
  code: string;
  sentAt: number;
  errorMessage: string | undefined;
  retryAction: ButtonAction | undefined;
  isCodeRejected: boolean;
  isResending: boolean;
  isVerifying: boolean;
  changeCode: (text: string) => void;
  resendCode: () => void;
  goBack: () => void;
}

export function useSignInCodeViewModel(email: string): SignInCodeViewModel {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { accountService } = useServices();
  const { goBack } = useAppNavigation();
  const { showSnackbar } = useSnackbar();
  const verification = useSignInRequest();
  const resend = useSignInRequest();
  const [typedCode, setTypedCode] = useState('');
  const [sentAt, setSentAt] = useState(() => clock.getTime());
  const isCodeRejected =
    verification.errorMessage !== undefined && !verification.canRetry;
  const code = isCodeRejected ? '' : typedCode;

  function verifyCode(completeCode: string): void {
    verification.submitRequest(() => accountService.verifyCode(completeCode));
  }

  function changeCode(text: string): void {
    const nextCode = extractCode(code, text);
    if (verification.isPending || nextCode === code) {
      return;
    }
    setTypedCode(nextCode);
    verification.clearError();
    resend.clearError();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      verifyCode(nextCode);
    }
  }

  async function requestNewCode(): Promise<void> {
    setTypedCode('');
    verification.clearError();
    await accountService.requestCode(email);
    setSentAt(clock.getTime());
    showSnackbar({ message: t('signIn.code.resent') });
  }

  return {
    code,
    sentAt,
    errorMessage: verification.errorMessage ?? resend.errorMessage,
    retryAction: verification.canRetry
      ? { label: t('common.retry'), onPress: () => verifyCode(code) }
      : undefined,
    isCodeRejected,
    isResending: resend.isPending,
    isVerifying: verification.isPending,
    changeCode,
    resendCode: () => resend.submitRequest(requestNewCode),
    goBack,
  };
}
