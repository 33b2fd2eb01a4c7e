import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface AutomationRunner {
  /**
   * Shows progress, then the Result sheet. `triggerObjectIds` has the object that holds
   * the button, or the dropped objects. It resolves when the run ends, and never rejects.
   */
  runAutomation: (
    automationId: string,
    triggerObjectIds?: readonly string[],
  ) => Promise<void>;
  isRunning: (automationId: string) => boolean;
}

export const AutomationRunnerContext = createContext<AutomationRunner | null>(
  null,
);
AutomationRunnerContext.displayName = 'AutomationRunnerContext';

export function useRunAutomation(): AutomationRunner {
  return useRequiredContext(AutomationRunnerContext);
}
