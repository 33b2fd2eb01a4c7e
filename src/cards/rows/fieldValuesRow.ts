import {
  getFieldValue,
  getSourceTextKey,
  isGeneratedFieldKey,
  listScalarValues,
  listVisibleFields,
} from '../../models/fields';
import { getTableId } from '../../models/objectTypes/table';
import type { ObjectHeader } from '../../models/records';
import { createExcerpt } from '../../models/text';
import { joinDetails } from '../joinDetails';
import type { RowDefinition, SummaryContext } from './RowDefinition';

const MAX_VALUE_COUNT = 3;

/** The cells of a table's row, without labels: those would cost a read of its table. */
function listCellFields(
  object: ObjectHeader,
): { key: string; label: string }[] {
  const keys =
    getTableId(object) === null
      ? []
      : Object.keys(object.fields).filter(isGeneratedFieldKey);
  const sourceTextKeys = new Set(keys.map(getSourceTextKey));
  return keys
    .filter(key => !sourceTextKeys.has(key))
    .map(key => ({ key, label: '' }));
}

function formatSummary(
  object: ObjectHeader,
  { type, formatFieldValue }: SummaryContext,
): string {
  const { fields, summary } = object;
  const values = listCellFields(object)
    .concat(listVisibleFields(type.fields, fields))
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
