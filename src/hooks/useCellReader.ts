import { useMemo } from 'react';
import { getLocalDay } from '../models/dates';
import type { TableColumn } from '../models/objectTypes/table';
import { CellReader } from '../services/tables/CellReader';
import { useFormatters } from './useFormatters';

/** Returns a new reader when the day changes. */
export function useCellReader(columns: readonly TableColumn[]): CellReader {
  const today = getLocalDay(useFormatters().now);
  return useMemo(() => new CellReader(columns, today), [columns, today]);
}
