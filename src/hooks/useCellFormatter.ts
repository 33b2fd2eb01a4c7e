import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { isDateText } from '../models/dates';
import type { NumberFormat, TableColumn } from '../models/objectTypes/table';
import { isErrorValue, type CellValue } from '../services/formulas/values';
import { omitError } from '../services/tables/cellValues';
import { useFieldFormatter } from './useFieldFormatter';
import { useFormatters } from './useFormatters';

export type FormatCell = (
  value: CellValue,
  column: Pick<TableColumn, 'kind' | 'format'>,
) => string;

const MAX_AUTOMATIC_DECIMAL_COUNT = 10;

function getNumberOptions(
  value: number,
  { style, decimalCount, currency }: NumberFormat,
): Intl.NumberFormatOptions {
  const digits = {
    minimumFractionDigits: decimalCount ?? 0,
    maximumFractionDigits: decimalCount ?? MAX_AUTOMATIC_DECIMAL_COUNT,
  };
  switch (style) {
    case 'currency':
      // Without `digits`, Intl shows the currency's own number of decimals.
      return decimalCount === null && !Number.isInteger(value)
        ? { style, currency }
        : { style, currency, ...digits };
    case 'percent':
      return { ...digits, style, maximumFractionDigits: decimalCount ?? 2 };
    default:
      return { ...digits, useGrouping: style === 'number' };
  }
}

/** Formats the cells of a table. Pass the values that hold links, so that their titles load. */
export function useCellFormatter(
  values: readonly CellValue[] = [],
): FormatCell {
  const { t } = useTranslation();
  const { formatNumber, formatDayAndTime } = useFormatters();
  const { formatFieldValue } = useFieldFormatter(values.map(omitError));

  return useCallback(
    (value, { kind, format }) => {
      if (isErrorValue(value)) {
        return t(`table.formula.codes.${value.error}`);
      }
      if (typeof value === 'string') {
        return kind !== 'text' && isDateText(value)
          ? formatDayAndTime(value)
          : value;
      }
      return typeof value === 'number'
        ? formatNumber(value, getNumberOptions(value, format))
        : formatFieldValue(value);
    },
    [formatDayAndTime, formatFieldValue, formatNumber, t],
  );
}
