import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice, useStyles } from '../../../components';
import type { AppNavigation } from '../../../hooks/useAppNavigation';
import type { RunFailure } from '../../../models/automations/runs';
import { createStyles } from '../styles/RunSheet.styles';

interface FailureNoticeProps {
  failure: RunFailure;
  onEditStep?: () => void;
  onOpenScreen: AppNavigation['openScreen'];
}

export function FailureNotice({
  failure,
  onEditStep,
  onOpenScreen,
}: FailureNoticeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { stepNumber, message, messageKey, violation } = failure;

  return (
    <View style={styles.stack}>
      <Notice
        tone="error"
        title={t('steps.failure', { stepNumber, message })}
        message={
          stepNumber > 1 ? t('automations.result.earlierSteps') : undefined
        }
        action={
          onEditStep && {
            label: t('automations.result.editStep'),
            icon: 'pencil-outline',
            onPress: onEditStep,
          }
        }
      />
      {violation && (
        <Button
          label={t('automations.result.upgrade')}
          icon="infinity"
          variant="tinted"
          onPress={() => onOpenScreen('Upgrade', { violation })}
        />
      )}
      {messageKey === 'topics.errors.signedOut' && (
        <Button
          label={t('automations.result.signIn')}
          icon="login"
          variant="tinted"
          onPress={() => onOpenScreen('SignIn')}
        />
      )}
    </View>
  );
}
