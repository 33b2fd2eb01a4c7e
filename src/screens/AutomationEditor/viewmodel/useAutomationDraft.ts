import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import type { Automation } from '../../../models/automations/automation';
import type { ScreenParamList } from '../../../navigation/types';
import {
  AutomationDraft,
  type DraftState,
  type DraftTarget,
} from '../../../services/automations/editing/AutomationDraft';
import { useGetAutomationQuery } from '../../../store/automationsApi';

type EditorParams = ScreenParamList['AutomationEditor'];

interface DraftBinding {
  draft: AutomationDraft;
  state: DraftState;
  storedAutomation: Automation | null | undefined;
}

function createTarget(params: EditorParams): DraftTarget {
  if ('automationId' in params) {
    return { automationId: params.automationId };
  }
  const { universeId, trigger = { kind: 'manual' } } = params;
  return { content: { universeId, trigger, name: '', steps: [] } };
}

/** Opens one draft for the life of the screen. It follows outside changes, and saves when the app loses focus. */
export function useAutomationDraft(params: EditorParams): DraftBinding {
  const { automationService } = useServices();
  const [draft] = useState(
    () => new AutomationDraft(automationService, createTarget(params)),
  );
  const state = useSyncExternalStore(
    draft.state.subscribeToValue,
    draft.state.getValue,
  );
  const { data: storedAutomation } = useGetAutomationQuery(
    state.automationId ?? skipToken,
  );

  // The cached version can be older than the draft's last save, so it only signals a change.
  useEffect(() => {
    draft.loadAutomation();
  }, [draft, storedAutomation]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      draft.flushDraft(),
    );
    return () => {
      subscription.remove();
      draft.closeDraft();
    };
  }, [draft]);

  return { draft, state, storedAutomation };
}
