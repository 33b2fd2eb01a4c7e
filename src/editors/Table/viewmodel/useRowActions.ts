import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRestoreObject } from '../../../hooks/useRestoreObject';
import { TITLE_COLUMN_ID } from '../../../models/objectTypes/table';
import {
  insertRows,
  moveRow,
  type RowPosition,
} from '../../../services/tables/rowWrites';
import {
  sortRows,
  type SortDirection,
} from '../../../services/tables/sortRows';
import { deleteObjects } from '../../../services/trash/objectDeletion';
import type { SelectedCell } from './selection';
import type { TableState } from './useTableState';

export interface RowActions {
  addRow: (position?: RowPosition) => void;
  /** The indexes are among the visible rows. */
  moveRow: (fromIndex: number, toIndex: number) => void;
  deleteRow: (cell: SelectedCell) => void;
  openRow: (cell: SelectedCell) => void;
  sortRows: (columnId: string, direction: SortDirection) => void;
}

export function useRowActions({
  rows,
  runChange,
  setSelection,
}: TableState): RowActions {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const { showSnackbar } = useSnackbar();
  const restoreObject = useRestoreObject();

  async function addRow(position?: RowPosition): Promise<void> {
    let rowId: string | null = null;
    const isSaved = await runChange(async ({ transaction, tableId }) => {
      [rowId] = await insertRows(transaction, tableId, [{}], position);
    });
    if (isSaved) {
      setSelection({ rowId, columnId: TITLE_COLUMN_ID, isEditing: true });
    }
  }

  async function deleteRow({ row }: SelectedCell): Promise<void> {
    if (
      await runChange(({ transaction }) => deleteObjects(transaction, [row.id]))
    ) {
      setSelection(null);
      showSnackbar({
        message: t('trash.moved', {
          title: row.title || t('objects.untitled'),
        }),
        onUndo: () => restoreObject(row.id),
      });
    }
  }

  return {
    addRow,
    deleteRow,
    moveRow: (fromIndex, toIndex) =>
      runChange(({ transaction, tableId }) =>
        moveRow(transaction, tableId, rows[fromIndex].id, rows[toIndex].id),
      ),
    openRow: ({ row, column }) => {
      setSelection({ rowId: row.id, columnId: column.id, isEditing: false });
      openScreen('ObjectEditor', { objectId: row.id });
    },
    sortRows: (columnId, direction) =>
      runChange(({ transaction, tableId }) =>
        sortRows(transaction, tableId, columnId, direction),
      ),
  };
}
