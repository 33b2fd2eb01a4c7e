import { useRef } from 'react';

interface DeferredAction {
  /** Replaces an action that has not run yet. */
  deferAction: (action: () => void) => void;
  runDeferredAction: () => void;
}

/** Holds a modal's chosen action until its `onHidden`, when iOS can present another modal. */
export function useDeferredAction(): DeferredAction {
  const pendingAction = useRef<(() => void) | null>(null);

  return {
    deferAction: action => {
      pendingAction.current = action;
    },
    runDeferredAction: () => {
      const action = pendingAction.current;
      pendingAction.current = null;
      action?.();
    },
  };
}
