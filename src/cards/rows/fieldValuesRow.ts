import { isCalendarDay, isInstant } from '../../models/dates';
import {
  getFieldValue,
  listScalarValues,
  type ScalarValue,
} from '../../models/fields';
import type { ObjectHeader } from '../../models/records';
import { createExcerpt } from '../../models/text';
import { joinDetails } from '../joinDetails';
import type { RowDefinition, SummaryContext } from './RowDefinition';

const MAX_VALUE_COUNT = 3;

/** Returns an empty string for a link, an image and an unticked box, which have no text of their own. */
function formatValue(
  value: ScalarValue,
  label: string,
  { formatters }: SummaryContext,
): string {
  if (typeof value === 'number') {
    return formatters.formatNumber(value);
  }
  if (typeof value === 'string') {
    return isCalendarDay(value) || isInstant(value)
      ? formatters.formatDayAndTime(value)
      : createExcerpt(value);
  }
  return value === true ? label : '';
}

function formatSummary(object: ObjectHeader, context: SummaryContext): string {
  const labelsByKey = new Map(
    context.type.fields.map(({ key, label }) => [key, label]),
  );
  const keys = new Set([...labelsByKey.keys(), ...Object.keys(object.fields)]);
  const values = [...keys]
    .flatMap(key =>
      listScalarValues(getFieldValue(object.fields, key)).map(value =>
        formatValue(value, labelsByKey.get(key) ?? key, context),
      ),
    )
    .filter(Boolean);
  return values.length > 0
    ? joinDetails(values.slice(0, MAX_VALUE_COUNT))
    : object.summary.excerpt ?? '';
}

export const fieldValuesRow: RowDefinition = { formatSummary };
