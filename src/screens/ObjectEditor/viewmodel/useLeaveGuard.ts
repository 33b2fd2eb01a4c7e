import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import type { EditingSession } from '../../../services/editing/EditingSession';

export interface LeaveGuard {
  isConfirming: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
}

/** Delays leaving until the draft is saved, and asks first if that fails. */
export function useLeaveGuard(
  session: EditingSession,
  isDirty: boolean,
): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty, async ({ data }) => {
    if (await session.flushDraft()) {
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
        navigation.dispatch(blockedAction);
      }
    },
    cancelLeave: () => setBlockedAction(null),
  };
}
