import { useFirstDayOfWeek } from '../../hooks/useFirstDayOfWeek';
import { useFormatters } from '../../hooks/useFormatters';
import { addDays } from '../../models/dates';
import { DAYS_PER_WEEK } from '../../models/weeks';

const REFERENCE_SUNDAY = '2023-01-01';

export interface Weekday {
  /** From 0 for Sunday. */
  index: number;
  name: string;
  shortName: string;
}

/** In the order of the device's week. */
export function useWeekdays(): Weekday[] {
  const { formatDate } = useFormatters();
  const firstIndex = useFirstDayOfWeek();

  return Array.from({ length: DAYS_PER_WEEK }, (_weekday, offset) => {
    const index = (firstIndex + offset) % DAYS_PER_WEEK;
    const day = addDays(REFERENCE_SUNDAY, index);
    return {
      index,
      name: formatDate(day, { weekday: 'long' }),
      shortName: formatDate(day, { weekday: 'short' }),
    };
  });
}
