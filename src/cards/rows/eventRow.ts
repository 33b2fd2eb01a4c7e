import { getEventRange, isAllDay } from '../../models/eventRange';
import { getFieldValue } from '../../models/fields';
import { joinDetails } from '../joinDetails';
import type { RowDefinition } from './RowDefinition';

export const eventRow: RowDefinition = {
  hasRepeatedTitles: true,
  formatSummary: ({ fields }, { t, formatFieldValue }) => {
    const range = getEventRange(fields);
    const start = formatFieldValue(range?.start ?? null);
    return joinDetails([
      range && isAllDay(range) && range.end !== range.start
        ? t('calendar.range', { start, end: formatFieldValue(range.end) })
        : start,
      formatFieldValue(getFieldValue(fields, 'location')),
    ]);
  },
};
