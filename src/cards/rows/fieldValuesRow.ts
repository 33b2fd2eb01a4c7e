import {
  getFieldValue,
  listScalarValues,
  listVisibleFields,
} from '../../models/fields';
import type { ObjectHeader } from '../../models/records';
import { createExcerpt } from '../../models/text';
import { joinDetails } from '../joinDetails';
import type { RowDefinition, SummaryContext } from './RowDefinition';

const MAX_VALUE_COUNT = 3;

function formatSummary(
  { fields, summary }: ObjectHeader,
  { type, formatFieldValue }: SummaryContext,
): string {
  const values = listVisibleFields(type.fields, fields)
    .map(({ key, label }) => {
      const value = getFieldValue(fields, key);
      // Links are omitted, because the title of a target would cost a read for each row.
      const elements = listScalarValues(value).filter(
        element => typeof element === 'string' || typeof element === 'number',
      );
      return value === true ? label : formatFieldValue(elements);
    })
    .filter(Boolean);
  return values.length > 0
    ? createExcerpt(joinDetails(values.slice(0, MAX_VALUE_COUNT)))
    : summary.excerpt ?? '';
}

export const fieldValuesRow: RowDefinition = { formatSummary };
