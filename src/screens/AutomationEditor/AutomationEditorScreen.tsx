import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ObjectPickerSheet } from '../../cards/picker/ObjectPickerSheet';
import {
  Button,
  EmptyPlaceholder,
  getErrorMessage,
  Notice,
  QueryBoundary,
  Screen,
} from '../../components';
import { LeaveDialog } from '../../editors/shared/LeaveDialog';
import type { ScreenProps } from '../../navigation/types';
import { AutomationForm } from './components/AutomationForm';
import { AutomationHeader } from './components/AutomationHeader';
import { useAutomationEditorViewModel } from './viewmodel/useAutomationEditorViewModel';

export function AutomationEditorScreen(
  props: ScreenProps<'AutomationEditor'>,
): ReactElement {
  const { t } = useTranslation();
  const viewModel = useAutomationEditorViewModel(props);
  const { draft } = viewModel;
  const { content, isDeleted, isDirty, error } = viewModel.state;

  const footer = content && !isDeleted && (
    <>
      {isDirty && error !== null && (
        <Notice
          tone="error"
          title={t('editor.saveFailed')}
          message={getErrorMessage(error)}
          action={{
            label: t('common.retry'),
            onPress: () => draft.flushDraft(),
          }}
        />
      )}
      <Button
        label={t('automations.run')}
        icon="play-outline"
        isLoading={viewModel.isRunning}
        disabled={content.steps.length === 0}
        onPress={viewModel.runAutomation}
      />
    </>
  );

  return (
    <Screen
      isScrollable={!isDeleted}
      header={<AutomationHeader viewModel={viewModel} />}
      footer={footer}
    >
      {isDeleted ? (
        <EmptyPlaceholder
          icon="trash-can-outline"
          color="neutral"
          title={t('automationEditor.deleted')}
          action={{
            icon: 'restore',
            label: t('editor.deleted.restore'),
            onPress: viewModel.restoreAutomation,
          }}
        />
      ) : (
        <QueryBoundary
          query={{
            data: content ?? undefined,
            error: isDirty ? null : error,
            refetch: () => draft.loadAutomation(),
          }}
        >
          {automation => (
            <AutomationForm automation={automation} viewModel={viewModel} />
          )}
        </QueryBoundary>
      )}
      <ObjectPickerSheet {...viewModel.runPickerProps} />
      <LeaveDialog leaveGuard={viewModel.leaveGuard} />
    </Screen>
  );
}
