import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonAction, IconName, TileColor } from '../../../components';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useServices';
import { useSignInNavigation } from './useSignInNavigation';
import { useSignInRequest } from './useSignInRequest';

interface LinkStatus {
  icon: IconName;
  color: TileColor;
  title: string;
  message: string;
  /** Null while the link is being verified. */
  action: ButtonAction | null;
}

interface SignInLinkViewModel extends LinkStatus {
  goBack: () => void;
}

export function useSignInLinkViewModel(linkToken: string): SignInLinkViewModel {
  const { t } = useTranslation();
  const { accountService } = useServices();
  const { status, email } = useAccount();
  const { goBack } = useAppNavigation();
  const { openEmailForm } = useSignInNavigation();
  const { errorMessage, canRetry, submitRequest } = useSignInRequest();
  const [wasSignedIn] = useState(status === 'signedIn');

  function verifyLink(): void {
    submitRequest(() => accountService.verifyLink(linkToken));
  }

  const startVerification = useEffectEvent(verifyLink);
  useEffect(() => {
    if (!wasSignedIn) {
      startVerification();
    }
  }, [wasSignedIn]);

  function getLinkStatus(): LinkStatus {
    if (wasSignedIn) {
      return {
        icon: 'account-check-outline',
        color: 'success',
        title: t('signIn.link.signedInTitle'),
        message: t('signIn.link.signedInMessage', { email: email ?? '' }),
        action: { label: t('common.done'), onPress: goBack },
      };
    }
    if (errorMessage === undefined) {
      return {
        icon: 'link-variant',
        color: 'primary',
        title: t('signIn.link.pendingTitle'),
        message: t('signIn.link.pendingMessage'),
        action: null,
      };
    }
    return {
      icon: 'link-variant-off',
      color: 'warning',
      title: t('signIn.link.failedTitle'),
      message: errorMessage,
      action: canRetry
        ? { label: t('common.retry'), onPress: verifyLink }
        : { label: t('signIn.link.requestCode'), onPress: openEmailForm },
    };
  }

  return { ...getLinkStatus(), goBack };
}
