import type { ReactElement } from 'react';
import { Button } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { AccountSwitchDialog } from './components/AccountSwitchDialog';
import { VerificationLayout } from './components/VerificationLayout';
import { VerificationProgress } from './components/VerificationProgress';
import { useSignInLinkViewModel } from './viewmodel/useSignInLinkViewModel';

export function SignInLinkScreen({
  route,
}: ScreenProps<'SignInLink'>): ReactElement {
  const { action, goBack, ...heading } = useSignInLinkViewModel(
    route.params.linkToken,
  );

  return (
    <VerificationLayout {...heading} onBack={goBack}>
      {action ? <Button {...action} /> : <VerificationProgress />}
      <AccountSwitchDialog />
    </VerificationLayout>
  );
}
