import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Notice,
  OperationProgress,
  Screen,
  ScreenHeader,
  useStyles,
} from '../../components';
import { RestoreIntro } from './components/RestoreIntro';
import { RestorePreview } from './components/RestorePreview';
import { RestoreResult } from './components/RestoreResult';
import { createStyles } from './styles/RestoreScreen.styles';
import { useRestoreViewModel } from './viewmodel/useRestoreViewModel';

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const viewModel = useRestoreViewModel();
  const { step, progress, errorMessage } = viewModel;
  const header = (
    <ScreenHeader title={t('restore.title')} onBack={viewModel.goBack} />
  );

  if (progress !== null) {
    return (
      <Screen header={header}>
        <View style={styles.progress}>
          <Card>
            <OperationProgress {...progress} />
          </Card>
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.hint}
          >
            {t('restore.progressHint')}
          </AppText>
        </View>
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable
      header={header}
      footer={<Button {...viewModel.primaryAction} />}
    >
      {errorMessage !== null && (
        <Notice
          tone="error"
          title={t('restore.failed')}
          message={errorMessage}
          style={styles.spaced}
        />
      )}
      {step.name === 'intro' && <RestoreIntro />}
      {step.name === 'preview' && (
        <RestorePreview plan={step.plan} viewModel={viewModel} />
      )}
      {step.name === 'result' && (
        <RestoreResult objectCount={step.objectCount} {...step.outcome} />
      )}
    </Screen>
  );
}
