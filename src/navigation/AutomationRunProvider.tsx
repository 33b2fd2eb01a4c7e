import {
  useCallback,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { ModalCountContext } from '../components/ModalCounter';
import { useActionRunner } from '../hooks/useActionRunner';
import {
  AutomationRunnerContext,
  type AutomationRunner,
} from '../hooks/useRunAutomation';
import { useServices } from '../hooks/useServices';
import { ObservableValue } from '../models/ObservableValue';
import { ResultSheet } from '../screens/AutomationRuns/components/ResultSheet';
import { RunProgress } from '../screens/AutomationRuns/components/RunProgress';
import { useResultQueue } from '../screens/AutomationRuns/viewmodel/useResultQueue';

interface ActiveRun {
  automationId: string;
}

/** Shows the progress and the results of automations above every screen. */
export function AutomationRunProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { automationService } = useServices();
  const runAction = useActionRunner();
  const { result, dismissResult } = useResultQueue();
  const [activeRuns, setActiveRuns] = useState<ActiveRun[]>([]);
  const [modalCount] = useState(() => new ObservableValue(0));

  const runAutomation = useCallback<AutomationRunner['runAutomation']>(
    async (automationId, triggerObjectIds) => {
      const run = { automationId };
      setActiveRuns(runs => [...runs, run]);
      await runAction(() =>
        automationService.runAutomation(automationId, triggerObjectIds),
      );
      setActiveRuns(runs => runs.filter(candidate => candidate !== run));
    },
    [automationService, runAction],
  );
  const runner = useMemo<AutomationRunner>(
    () => ({
      runAutomation,
      isRunning: id => activeRuns.some(run => run.automationId === id),
    }),
    [activeRuns, runAutomation],
  );

  return (
    <AutomationRunnerContext value={runner}>
      <ModalCountContext value={modalCount}>{children}</ModalCountContext>
      {activeRuns.length > 0 && (
        <RunProgress automationId={activeRuns[0].automationId} />
      )}
      {result && (
        <ResultSheet
          key={result.id}
          result={result}
          modalCount={modalCount}
          onDismissed={dismissResult}
        />
      )}
    </AutomationRunnerContext>
  );
}
