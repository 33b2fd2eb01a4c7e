import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { getErrorMessage } from '../../../components';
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
import { useIsRecordUnsupportedQuery } from '../../../store/syncApi';
import { useEditingSession } from './useEditingSession';
import { useHistorySheet, type HistorySheetState } from './useHistorySheet';
import {
  useLeaveGuard,
  type LeaveGuard,
} from '../../../editors/shared/useLeaveGuard';

export interface ObjectEditorViewModel {
  session: EditingSession;
  state: SessionState;
  type: ObjectTypeInfo | undefined;
  errorMessage: string | undefined;
  leaveGuard: LeaveGuard;
  /** A newer app wrote the object's latest version. Unsaved text keeps the editor open. */
  isReadOnly: boolean;
  history: HistorySheetState;
  isMenuVisible: boolean;
  openMenu: () => void;
  closeMenu: () => void;
  undoEdit: () => void;
  retryOperation: () => void;
  restoreObject: (objectId: string) => void;
  goBack: () => void;
}

export function useObjectEditorViewModel(
  target: SessionTarget & { conflictId?: string },
): ObjectEditorViewModel {
  const restoreObject = useRestoreObject();
  const { goBack } = useAppNavigation();
  const { getType } = useObjectTypes();
  const runAction = useActionRunner();
  const { session, state } = useEditingSession(target);
  const leaveGuard = useLeaveGuard(session, state.isDirty);
  const { data: isUnsupported = false } = useIsRecordUnsupportedQuery(
    state.object?.id ?? skipToken,
  );
  const history = useHistorySheet(state.object?.id, target.conflictId);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const error = useMemo(
    () => (state.error === null ? undefined : describeError(state.error)),
    [state.error],
  );

  return {
    session,
    state,
    type: state.object ? getType(state.object.typeId) : undefined,
    errorMessage: error && getErrorMessage(error),
    leaveGuard,
    isReadOnly: isUnsupported && !state.isDirty,
    history,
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
