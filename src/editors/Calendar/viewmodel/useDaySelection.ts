import { useState } from 'react';
import { useFormatters } from '../../../hooks/useFormatters';
import { getLocalDay } from '../../../models/dates';
import {
  getMonthIndex,
  getMonthRange,
} from '../../../services/calendar/months';

export interface DaySelection {
  today: string;
  selectedDay: string;
  /** The month of `selectedDay`. */
  monthIndex: number;
  selectDay: (day: string) => void;
  /** Selects today if it is in that month, and otherwise the month's first day. */
  selectMonth: (monthIndex: number) => void;
}

export function useDaySelection(): DaySelection {
  const today = getLocalDay(useFormatters().now);
  const [selectedDay, selectDay] = useState(today);

  return {
    today,
    selectedDay,
    monthIndex: getMonthIndex(selectedDay),
    selectDay,
    selectMonth: monthIndex =>
      selectDay(
        monthIndex === getMonthIndex(today)
          ? today
          : getMonthRange(monthIndex).firstDay,
      ),
  };
}
