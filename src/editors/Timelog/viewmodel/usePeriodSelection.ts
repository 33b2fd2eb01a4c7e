import { useState } from 'react';
import { useFirstDayOfWeek } from '../../../hooks/useFirstDayOfWeek';
import {
  containsDay,
  createPeriod,
  type Period,
  type PeriodUnit,
} from '../../../services/timelogs/periods';

export interface PeriodSelection {
  period: Period;
  isCurrent: boolean;
  hasNextPeriod: boolean;
  setPeriod: (period: Period) => void;
  selectUnit: (unit: PeriodUnit) => void;
  selectDay: (day: string) => void;
  /** Moves the period, if needed, so that it contains `day`. */
  revealDay: (day: string) => void;
}

export function usePeriodSelection(
  today: string,
  initialUnit: PeriodUnit,
): PeriodSelection {
  const firstDayOfWeek = useFirstDayOfWeek();
  const [period, setPeriod] = useState(() =>
    createPeriod(initialUnit, today, firstDayOfWeek),
  );
  const isPast = period.lastDay < today;

  function selectPeriod(unit: PeriodUnit, day: string): void {
    setPeriod(createPeriod(unit, day, firstDayOfWeek));
  }

  return {
    period,
    isCurrent: containsDay(period, today),
    hasNextPeriod: isPast,
    setPeriod,
    selectUnit: unit => selectPeriod(unit, isPast ? period.lastDay : today),
    selectDay: day => selectPeriod('day', day),
    revealDay: day => {
      if (!containsDay(period, day)) {
        selectPeriod(period.unit, day);
      }
    },
  };
}
