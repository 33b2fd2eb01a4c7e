import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { AppText, Button, Notice, useStyles } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { AccountSwitchDialog } from './components/AccountSwitchDialog';
import { CodeInput } from './components/CodeInput';
import { ResendButton } from './components/ResendButton';
import { VerificationLayout } from './components/VerificationLayout';
import { VerificationProgress } from './components/VerificationProgress';
import { createStyles } from './styles/Verification.styles';
import { useSignInCodeViewModel } from './viewmodel/useSignInCodeViewModel';

export function SignInCodeScreen({
  route,
}: ScreenProps<'SignInCode'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { email } = route.params;
  const viewModel = useSignInCodeViewModel(email);
  const { errorMessage } = viewModel;

  return (
    <VerificationLayout
      icon="email-outline"
      color="primary"
      title={t('signIn.code.title')}
      message={
        <Trans
          i18nKey="signIn.code.message"
          values={{ email }}
          components={{ email: <AppText variant="bodyStrong" /> }}
        />
      }
      onBack={viewModel.goBack}
    >
      <CodeInput
        code={viewModel.code}
        isInvalid={viewModel.isCodeRejected}
        onChangeText={viewModel.changeCode}
      />
      {errorMessage ? (
        <Notice
          tone="error"
          title={errorMessage}
          action={viewModel.retryAction}
        />
      ) : null}
      {viewModel.isVerifying ? (
        <VerificationProgress />
      ) : (
        <ResendButton
          sentAt={viewModel.sentAt}
          isLoading={viewModel.isResending}
          onPress={viewModel.resendCode}
        />
      )}
      <Button
        variant="text"
        isCompact
        label={t('signIn.code.changeEmail')}
        onPress={viewModel.goBack}
      />
      <AppText variant="caption" color="textSecondary" style={styles.footnote}>
        {t('signIn.code.linkHint')}
      </AppText>
      <AccountSwitchDialog />
    </VerificationLayout>
  );
}
