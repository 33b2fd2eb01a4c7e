import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TriggerRow } from '../triggers/TriggerRow';
import { AppText, AutoGrowInput, Notice, useStyles } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { AutomationInput } from '../../../services/automations/AutomationService';
import { createStyles } from '../styles/AutomationForm.styles';
import type { AutomationEditorViewModel } from '../viewmodel/useAutomationEditorViewModel';
import { StepList } from './StepList';

interface AutomationFormProps {
  automation: AutomationInput;
  viewModel: AutomationEditorViewModel;
}

export function AutomationForm({
  automation,
  viewModel,
}: AutomationFormProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatTime } = useFormatters();
  const { draft, snoozeEnd } = viewModel;
  const { universeId, trigger, steps } = automation;
  const workflow = useMemo(
    () => ({ universeId, trigger, steps }),
    [universeId, trigger, steps],
  );

  return (
    <>
      <View style={styles.heading}>
        <View>
          <AutoGrowInput
            aria-label={t('automationEditor.name')}
            placeholder={t('automationEditor.namePlaceholder')}
            variant="title"
            value={automation.name}
            enterKeyHint="done"
            submitBehavior="blurAndSubmit"
            onChangeText={text =>
              draft.applyEdit(
                () => ({ name: text.replace(/[\r\n]+/g, ' ') }),
                'name',
              )
            }
            style={styles.name}
          />
          <AppText variant="secondary" color="textSecondary">
            {viewModel.subtitle}
          </AppText>
        </View>
        {snoozeEnd !== null && (
          <Notice
            tone="info"
            title={t('automations.snooze.until', {
              time: formatTime(snoozeEnd),
            })}
            message={t('automations.snooze.effect')}
            action={viewModel.actions?.endSnooze}
          />
        )}
        <TriggerRow
          automation={automation}
          onChange={nextTrigger =>
            draft.applyEdit(() => ({ trigger: nextTrigger }))
          }
        />
      </View>
      <StepList
        draft={draft}
        workflow={workflow}
        openStepId={viewModel.openStepId}
        onChangeOpenStep={viewModel.setOpenStepId}
      />
    </>
  );
}
