import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
} from 'react';
import { useDispatch } from 'react-redux';
import type { ReadDependencies } from './defineQuery';
import type { ReadGate, ReadSubscription } from './ReadGate';

/** The route key of the enclosing screen. */
export const ScreenKeyContext = createContext<string | null>(null);

export function useReadGate(): ReadGate {
  const dispatch =
    useDispatch<ThunkDispatch<unknown, ReadDependencies, UnknownAction>>();
  return useMemo(
    () => dispatch((_dispatch, _getState, { readGate }) => readGate),
    [dispatch],
  );
}

function isSubscription(value: unknown): value is ReadSubscription {
  return (
    typeof value === 'object' && value !== null && 'queryCacheKey' in value
  );
}

/** The `useDispatch` of every query hook. It tells the gate which read the hook's screen uses. */
export function useSubscriberDispatch(): (action: UnknownAction) => unknown {
  const dispatch = useDispatch();
  const readGate = useReadGate();
  const screenKey = useContext(ScreenKeyContext);
  const subscriberId = useId();

  useEffect(
    () => () => readGate.deleteSubscriber(subscriberId),
    [readGate, subscriberId],
  );

  return useCallback(
    action => {
      const result: unknown = dispatch(action);
      if (isSubscription(result)) {
        const { queryCacheKey } = result;
        readGate.setSubscriber(subscriberId, { queryCacheKey, screenKey });
      }
      return result;
    },
    [dispatch, readGate, screenKey, subscriberId],
  );
}
