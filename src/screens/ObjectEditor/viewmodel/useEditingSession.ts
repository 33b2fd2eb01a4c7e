import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import type { SessionTarget } from '../../../services/editing/EditingService';
import type {
  EditingSession,
  SessionState,
} from '../../../services/editing/EditingSession';

/** Opens one session for the life of the screen, and saves when the screen or the app loses focus. */
export function useEditingSession(target: SessionTarget): {
  session: EditingSession;
  state: SessionState;
} {
  const { editingService } = useServices();
  const [{ session, openSession }] = useState(() =>
    editingService.createSession(target),
  );
  const state = useSyncExternalStore(
    session.subscribeToState,
    session.getState,
  );

  useEffect(() => {
    const closeSession = openSession();
    const subscription = AppState.addEventListener('change', () =>
      session.flushDraft(),
    );
    return () => {
      subscription.remove();
      closeSession();
    };
  }, [openSession, session]);

  useFocusEffect(useCallback(() => () => session.flushDraft(), [session]));

  return { session, state };
}
