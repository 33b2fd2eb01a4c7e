import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  useAutomationActions,
  type AutomationActions,
} from '../../../cards/automations/useAutomationActions';
import {
  useManualRun,
  type ManualRun,
} from '../../../cards/automations/useManualRun';
import { joinDetails } from '../../../cards/joinDetails';
import {
  useLeaveGuard,
  type LeaveGuard,
} from '../../../editors/shared/useLeaveGuard';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { useUniverseLookup } from '../../../hooks/useUniverseLookup';
import { isSnoozed } from '../../../models/automations/automation';
import type { ScreenProps } from '../../../navigation/types';
import type {
  AutomationDraft,
  DraftState,
} from '../../../services/automations/editing/AutomationDraft';
import { useListLatestRunsQuery } from '../../../store/automationsApi';
import { useAutomationDraft } from './useAutomationDraft';

export interface AutomationEditorViewModel {
  draft: AutomationDraft;
  state: DraftState;
  leaveGuard: LeaveGuard;
  subtitle: string;
  /** Null unless the automation is snoozed. */
  snoozeEnd: number | null;
  /** Null unless the automation is stored. */
  actions: AutomationActions | null;
  /** The step whose form is open. */
  openStepId: string | undefined;
  isRunning: boolean;
  runPickerProps: ManualRun['pickerProps'];
  setOpenStepId: (stepId: string | undefined) => void;
  runAutomation: () => Promise<void>;
  restoreAutomation: () => Promise<boolean>;
}

export function useAutomationEditorViewModel({
  navigation,
  route,
}: ScreenProps<'AutomationEditor'>): AutomationEditorViewModel {
  const { t } = useTranslation();
  const { now, formatRelativeTime } = useFormatters();
  const { automationService } = useServices();
  const runAction = useActionRunner();
  const { draft, state, storedAutomation } = useAutomationDraft(route.params);
  const { automationId, content } = state;
  const leaveGuard = useLeaveGuard(draft, state.isDirty);
  const manualRun = useManualRun();
  const createActions = useAutomationActions(() => {
    draft.discardDraft();
    navigation.goBack();
  });
  const findUniverse = useUniverseLookup();
  const lastRun = useListLatestRunsQuery().data?.find(
    run => run.automationId === automationId,
  );

  // "Edit step" on a Result sheet finds this editor by its params.
  useEffect(() => {
    if (automationId !== null) {
      navigation.setParams({ automationId });
    }
  }, [automationId, navigation]);

  const setOpenStepId = useCallback(
    (stepId: string | undefined) => {
      Keyboard.dismiss();
      navigation.setParams({ stepId });
    },
    [navigation],
  );

  async function runAutomation(): Promise<void> {
    Keyboard.dismiss();
    const isSaved = await draft.flushDraft();
    const saved = draft.state.getValue();
    if (isSaved && saved.automationId !== null && saved.content !== null) {
      manualRun.startRun(saved.automationId, saved.content);
    }
  }

  async function restoreAutomation(): Promise<void> {
    if (automationId !== null) {
      await automationService.restoreAutomation(automationId);
      await draft.flushDraft();
    }
  }

  return {
    draft,
    state,
    leaveGuard,
    subtitle: joinDetails([
      findUniverse(content?.universeId)?.name,
      lastRun &&
        t(`automationEditor.lastRun.${lastRun.status}`, {
          time: formatRelativeTime(lastRun.startedAt),
        }),
    ]),
    snoozeEnd:
      storedAutomation && isSnoozed(storedAutomation, now)
        ? storedAutomation.snoozeUntil
        : null,
    actions:
      automationId === null || state.isDeleted
        ? null
        : createActions(automationId),
    openStepId: route.params.stepId,
    isRunning: automationId !== null && manualRun.isRunning(automationId),
    runPickerProps: manualRun.pickerProps,
    setOpenStepId,
    runAutomation,
    restoreAutomation: () => runAction(restoreAutomation),
  };
}
