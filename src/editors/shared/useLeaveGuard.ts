import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDeferredAction } from '../../components';
import type { EditingSession } from '../../services/editing/EditingSession';

export interface LeaveGuard {
  isConfirming: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
  /** Call it when the dialog has hidden. iOS cannot remove a screen while it presents a dialog. */
  completeLeave: () => void;
}

/** Delays leaving until the draft is saved, and asks first if that fails. */
export function useLeaveGuard(
  session: Pick<EditingSession, 'flushDraft' | 'discardDraft'>,
  isDirty: boolean,
): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const isFlushing = useRef(false);
  const { deferAction, runDeferredAction } = useDeferredAction();

  usePreventRemove(isDirty, async ({ data }) => {
    // A second tap on Back during a slow save must not close a second screen.
    if (isFlushing.current) {
      return;
    }
    isFlushing.current = true;
    const isSaved = await session.flushDraft();
    isFlushing.current = false;
    if (isSaved) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    isConfirming: blockedAction !== null,
    confirmLeave: () => {
      if (blockedAction !== null) {
        session.discardDraft();
        deferAction(() => navigation.dispatch(blockedAction));
      }
    },
    cancelLeave: () => setBlockedAction(null),
    completeLeave: runDeferredAction,
  };
}
