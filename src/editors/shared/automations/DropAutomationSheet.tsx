import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAutomationName } from '../../../cards/automations/labels';
import {
  ActionRow,
  AppText,
  BottomSheet,
  ListRow,
  Notice,
  RowGroup,
  Switch,
  useDeferredAction,
  useStyles,
  useSubmission,
  type ModalProps,
} from '../../../components';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useServices';
import type { Automation } from '../../../models/automations/automation';
import type { DropTrigger } from '../../../models/automations/triggers';
import { isJsonEqual } from '../../../models/json';
import type { ScreenParamList } from '../../../navigation/types';
import { useListAutomationsQuery } from '../../../store/automationsApi';
import type { EditorProps } from '../../EditorProps';
import { createStyles } from './styles/Automations.styles';

interface DropAutomationSheetProps extends ModalProps, EditorProps {
  trigger: DropTrigger;
  /** Names the column or cell. */
  subtitle: string;
}

/** Lists the automations of `trigger`, and the manual ones, which can take it without losing another. */
export function DropAutomationSheet({
  object: { universeId },
  session,
  trigger,
  ...sheetProps
}: DropAutomationSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { automationService } = useServices();
  const { openScreen } = useAppNavigation();
  const runAction = useActionRunner();
  const { errorMessage, submitAction } = useSubmission();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const { data: automations = [] } = useListAutomationsQuery();
  const hasTrigger = (automation: Automation): boolean =>
    isJsonEqual(automation.trigger, trigger);
  const candidates = automations.filter(
    automation =>
      hasTrigger(automation) ||
      (automation.trigger.kind === 'manual' &&
        automation.universeId === universeId),
  );

  function setTrigger(automationId: string, isEnabled: boolean): void {
    submitAction(async () => {
      await session.ensureStored();
      await automationService.updateAutomation(automationId, () => ({
        trigger: isEnabled ? trigger : { kind: 'manual' },
      }));
    });
  }

  function openEditor(params: ScreenParamList['AutomationEditor']): void {
    deferAction(() =>
      runAction(async () => {
        await session.ensureStored();
        openScreen('AutomationEditor', params);
      }),
    );
    sheetProps.onClose();
  }

  function renderRow(automation: Automation): ReactElement {
    const name = formatAutomationName(automation.name);
    return (
      <ListRow
        key={automation.id}
        icon="lightning-bolt-outline"
        title={name}
        trailingControl={
          <Switch
            label={t('triggers.drop.toggle', { name })}
            isChecked={hasTrigger(automation)}
            onChange={isEnabled => setTrigger(automation.id, isEnabled)}
          />
        }
        onPress={() => openEditor({ automationId: automation.id })}
      />
    );
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t('triggers.drop.title')}
      onHidden={runDeferredAction}
    >
      <View style={styles.sheet}>
        {errorMessage && <Notice tone="error" title={errorMessage} />}
        <RowGroup inset="icon">
          {candidates.map(renderRow)}
          <ActionRow
            inset="icon"
            icon="plus"
            label={t('triggers.drop.create')}
            onPress={() => openEditor({ universeId, trigger })}
          />
        </RowGroup>
        <AppText variant="caption" color="textSecondary">
          {t('triggers.drop.explanation')}
        </AppText>
      </View>
    </BottomSheet>
  );
}
