import { useMemo } from 'react';
import type { QueryResult } from '../../../components';
import {
  usePeriodSelection,
  type PeriodSelection,
} from '../../../editors/Timelog/viewmodel/usePeriodSelection';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useNow';
import { getLocalDay } from '../../../models/dates';
import type { Timelog } from '../../../models/objectTypes/timelog';
import {
  computeCombinedTotals,
  listTimelogTotals,
  type PeriodTotals,
  type TimelogTotal,
} from '../../../services/timelogs/periodTotals';
import { useListTimelogsQuery } from '../../../store/timelogsApi';

interface TimelogTotalsViewModel {
  query: QueryResult<Timelog[]>;
  now: number;
  selection: PeriodSelection;
  totals: PeriodTotals;
  rows: TimelogTotal[];
  openTimelog: (objectId: string) => void;
  goBack: () => void;
}

export function useTimelogTotalsViewModel(
  universeId: string,
): TimelogTotalsViewModel {
  const { openScreen, goBack } = useAppNavigation();
  const query = useListTimelogsQuery({ universeId });
  const now = useNow();
  const selection = usePeriodSelection(getLocalDay(now), 'month');
  const { period } = selection;
  const { totals, rows } = useMemo(() => {
    const timelogs = query.data ?? [];
    return {
      totals: computeCombinedTotals(timelogs, period, now),
      rows: listTimelogTotals(timelogs, period, now),
    };
  }, [query.data, period, now]);

  return {
    query,
    now,
    selection,
    totals,
    rows,
    openTimelog: objectId => openScreen('ObjectEditor', { objectId }),
    goBack,
  };
}
