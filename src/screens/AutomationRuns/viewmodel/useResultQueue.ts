import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAutomationName } from '../../../cards/automations/labels';
import { useSnackbar } from '../../../components';
import { useServices } from '../../../hooks/useServices';
import type { RunResult } from '../../../models/automations/runs';

interface ResultQueue {
  /** The oldest result that the user has not dismissed. */
  result: RunResult | undefined;
  /** With `isSnoozed`, it also drops the automation's queued successful runs. */
  dismissResult: (isSnoozed: boolean) => void;
}

/** Receives the result of every run, whatever started it. */
export function useResultQueue(): ResultQueue {
  const { t } = useTranslation();
  const { automationService } = useServices();
  const { showSnackbar } = useSnackbar();
  const [results, setResults] = useState<RunResult[]>([]);
  const firstResult = results.at(0);

  useEffect(
    () =>
      automationService.subscribeToResults(result => {
        if (result.shouldShowResult) {
          setResults(current => [...current, result]);
        } else {
          const name = formatAutomationName(result.automationName);
          showSnackbar({ message: t('automations.result.finished', { name }) });
        }
      }),
    [automationService, showSnackbar, t],
  );

  function dismissResult(isSnoozed: boolean): void {
    const snoozedId = isSnoozed ? firstResult?.automationId : undefined;
    setResults(current =>
      current.filter(
        result =>
          result !== firstResult &&
          (result.status === 'failed' || result.automationId !== snoozedId),
      ),
    );
  }

  return { result: firstResult, dismissResult };
}
