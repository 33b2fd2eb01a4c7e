import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../components';
import { useFormatters } from '../hooks/useFormatters';
import { countDaysBetween, getLocalDay } from '../models/dates';

/** Beyond this, the date is easier to read than a count of days. */
const MAX_OVERDUE_DAY_COUNT = 99;

interface DuePillProps {
  /** A calendar day or an instant. */
  due: string;
}

export function DuePill({ due }: DuePillProps): ReactElement {
  const { t } = useTranslation();
  const { now, formatRelativeDay } = useFormatters();
  const overdueDayCount = countDaysBetween(getLocalDay(due), getLocalDay(now));

  if (overdueDayCount > 0) {
    return (
      <Pill
        tone="error"
        icon="alert-circle-outline"
        label={
          overdueDayCount > MAX_OVERDUE_DAY_COUNT
            ? formatRelativeDay(due)
            : t('cards.daysLate', { count: overdueDayCount })
        }
      />
    );
  }
  return (
    <Pill
      tone={overdueDayCount === 0 ? 'warning' : 'neutral'}
      icon="calendar-blank-outline"
      label={formatRelativeDay(due)}
    />
  );
}
