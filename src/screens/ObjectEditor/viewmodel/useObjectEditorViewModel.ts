import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import {
  useObjectTypes,
  type ObjectTypeInfo,
} from '../../../hooks/useObjectTypes';
import { useRestoreObject } from '../../../hooks/useRestoreObject';
import type { SessionTarget } from '../../../services/editing/EditingService';
import type {
  EditingSession,
  SessionState,
} from '../../../services/editing/EditingSession';
import { describeError } from '../../../store/describeError';
import { useEditingSession } from './useEditingSession';
import { useLeaveGuard, type LeaveGuard } from './useLeaveGuard';

export interface ObjectEditorViewModel {
  session: EditingSession;
  state: SessionState;
  type: ObjectTypeInfo | undefined;
  errorMessage: string | undefined;
  leaveGuard: LeaveGuard;
  isMenuVisible: boolean;
  openMenu: () => void;
  closeMenu: () => void;
  undoEdit: () => void;
  retryOperation: () => void;
  restoreObject: (objectId: string) => void;
  goBack: () => void;
}

export function useObjectEditorViewModel(
  target: SessionTarget,
): ObjectEditorViewModel {
  const { t } = useTranslation();
  const restoreObject = useRestoreObject();
  const { goBack } = useAppNavigation();
  const { getType } = useObjectTypes();
  const runAction = useActionRunner();
  const { session, state } = useEditingSession(target);
  const leaveGuard = useLeaveGuard(session, state.isDirty);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const error = useMemo(
    () => (state.error === null ? undefined : describeError(state.error)),
    [state.error],
  );

  return {
    session,
    state,
    type: state.object ? getType(state.object.typeId) : undefined,
    errorMessage: error && t(error.messageKey, error.messageValues),
    leaveGuard,
    isMenuVisible,
    openMenu: () => {
      Keyboard.dismiss();
      session.flushDraft();
      setIsMenuVisible(true);
    },
    closeMenu: () => setIsMenuVisible(false),
    undoEdit: () => runAction(() => session.applyUndoStep('undo')),
    retryOperation: () =>
      runAction(() =>
        state.isDirty ? session.ensureStored() : session.loadObject(),
      ),
    restoreObject,
    goBack,
  };
}
