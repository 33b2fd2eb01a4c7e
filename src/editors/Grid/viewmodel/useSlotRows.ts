import type { QueryResult } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMemberObjects } from '../../../hooks/useMembers';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import { useRowColumns } from '../../../hooks/useRowColumns';
import { getLocalDay } from '../../../models/dates';
import { listObjectIds, type GridBody } from '../../../models/objectTypes/grid';
import { listSlotRows, type GridSlot } from './gridSlots';

interface SlotRows {
  query: QueryResult<unknown>;
  rows: GridSlot[][];
}

/** `body` must be normalized. */
export function useSlotRows(body: GridBody): SlotRows {
  const { getType } = useObjectTypes();
  const today = getLocalDay(useFormatters().now);
  const query = useMemberObjects(listObjectIds(body));
  const getRowColumns = useRowColumns([...(query.data?.values() ?? [])]);

  return {
    query,
    rows: listSlotRows(body, query.data, getType, getRowColumns, today),
  };
}
