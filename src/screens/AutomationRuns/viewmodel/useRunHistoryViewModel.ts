import { useState } from 'react';
import { formatAutomationName } from '../../../cards/automations/labels';
import { usePagedItems, type PagedItems } from '../../../hooks/usePagedItems';
import type { RunLog } from '../../../models/automations/runs';
import {
  useGetAutomationQuery,
  useListRunsInfiniteQuery,
} from '../../../store/automationsApi';

interface RunHistoryViewModel {
  /** Empty while it loads. */
  automationName: string;
  runs: PagedItems<RunLog>;
  /** Stays set while its sheet closes. */
  selectedRun: RunLog | null;
  isRunVisible: boolean;
  openRun: (run: RunLog) => void;
  closeRun: () => void;
}

export function useRunHistoryViewModel(
  automationId: string,
): RunHistoryViewModel {
  const { data: automation } = useGetAutomationQuery(automationId);
  const runs = usePagedItems(useListRunsInfiniteQuery(automationId));
  const [selectedRun, setSelectedRun] = useState<RunLog | null>(null);
  const [isRunVisible, setIsRunVisible] = useState(false);

  return {
    automationName: automation ? formatAutomationName(automation.name) : '',
    runs,
    selectedRun,
    isRunVisible,
    openRun: run => {
      setSelectedRun(run);
      setIsRunVisible(true);
    },
    closeRun: () => setIsRunVisible(false),
  };
}
