import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../hooks/usePlatform';
import type { FieldKind } from '../../../models/fields';
import type {
  TableColumn,
  TableFilter,
} from '../../../models/objectTypes/table';
import {
  OPERATORS_BY_KIND,
  removeFilter,
  setFilter,
  type FilterOperator,
} from '../../../services/tables/filters';
import { getValueKind } from './selection';
import type { TableState } from './useTableState';

export interface FilterActions {
  /** The filter that the sheet edits. */
  filterDraft: TableFilter | null;
  editFilter: (filter: TableFilter) => void;
  /** Starts a filter on `column`. With `filterId`, it will replace that filter. */
  startFilter: (column: TableColumn, filterId?: string) => void;
  updateFilterDraft: (update: Partial<TableFilter>) => void;
  applyFilter: (filter: TableFilter) => void;
  removeFilter: (filterId: string) => void;
  clearFilters: () => void;
  formatOperator: (operator: FilterOperator, kind: FieldKind) => string;
}

export function useFilterActions({
  session,
  allRows,
  reader,
  showModal,
  closeModal,
  setSelection,
}: TableState): FilterActions {
  const { t } = useTranslation();
  const { idGenerator } = usePlatform();
  const [filterDraft, setFilterDraft] = useState<TableFilter | null>(null);

  function editFilter(filter: TableFilter): void {
    setFilterDraft(filter);
    showModal('filter');
  }

  return {
    filterDraft,
    editFilter,
    startFilter: (column, id = idGenerator.createId()) => {
      const kind = getValueKind(column, allRows, reader);
      editFilter({
        id,
        columnId: column.id,
        operator: OPERATORS_BY_KIND[kind][0],
        value: kind === 'bool' ? true : null,
      });
    },
    updateFilterDraft: update =>
      setFilterDraft(draft => draft && { ...draft, ...update }),
    applyFilter: filter => {
      session.updateBody(body => setFilter(body, filter));
      setSelection(null);
      closeModal();
    },
    removeFilter: filterId => {
      session.updateBody(body => removeFilter(body, filterId));
      closeModal();
    },
    clearFilters: () => session.updateBody(body => ({ ...body, filters: [] })),
    formatOperator: (operator, kind) =>
      kind === 'date' && (operator === 'lessThan' || operator === 'greaterThan')
        ? t(`table.filter.dateOperators.${operator}`)
        : t(`table.filter.operators.${operator}`),
  };
}
