import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../../components';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCellFormatter } from '../../../hooks/useCellFormatter';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import { usePlatform } from '../../../hooks/usePlatform';
import type { FieldValue } from '../../../models/fields';
import type { ColumnKind } from '../../../models/objectTypes/table';
import { getDateOrder } from '../../../services/fields/dateText';
import { formatCellText } from '../../../services/tables/cellValues';
import { pasteCells } from '../../../services/tables/pasteCells';
import { saveCell } from '../../../services/tables/rowWrites';
import { useNumberSymbols } from '../../shared/fields/useNumberSymbols';
import { findAdjacentCell, type SelectedCell } from './selection';
import type { TableModal, TableState } from './useTableState';

const MODAL_BY_KIND: Partial<Record<ColumnKind, TableModal>> = {
  date: 'date',
  image: 'image',
  link: 'link',
  select: 'options',
  formula: 'editColumn',
};

export type CellHandler = (rowId: string, columnId: string) => void;

export interface CellActions {
  /** These two never change, so that they do not make the rows render. */
  pressCell: CellHandler;
  openCellMenu: CellHandler;
  editCell: (cell: SelectedCell) => void;
  saveValue: (
    cell: SelectedCell,
    value: FieldValue,
    isTyping?: boolean,
  ) => Promise<boolean>;
  /** Returns null when there is no cell in that direction. */
  createCellMove: (step: 1 | -1) => (() => void) | null;
  selectCellBelow: (cell: SelectedCell) => void;
  finishTyping: (cell: SelectedCell) => void;
  copyCell: (cell: SelectedCell) => void;
  pasteClipboard: () => void;
}

export function useCellActions(state: TableState): CellActions {
  const { rows, columns, selection, selectedCell, setSelection, showModal } =
    state;
  const { t } = useTranslation();
  const { clipboard, deviceLocale } = usePlatform();
  const { openScreen } = useAppNavigation();
  const { showSnackbar } = useSnackbar();
  const runAction = useActionRunner();
  const numberSymbols = useNumberSymbols();
  const formatCell = useCellFormatter([selectedCell?.value ?? null]);

  function saveValue(
    { row, column }: SelectedCell,
    value: FieldValue,
    isTyping = false,
  ): Promise<boolean> {
    return state.runChange(
      ({ transaction }) => saveCell(transaction, row.id, column.id, value),
      isTyping ? { coalesceKey: `${row.id}/${column.id}` } : undefined,
    );
  }

  function editCell(cell: SelectedCell): void {
    const { row, column, value } = cell;
    const modal = MODAL_BY_KIND[column.kind];
    if (cell.isTyped) {
      setSelection({ rowId: row.id, columnId: column.id, isEditing: true });
    } else if (column.kind === 'bool') {
      saveValue(cell, value !== true);
    } else if (modal !== undefined) {
      showModal(modal);
    } else {
      openScreen('ObjectEditor', { objectId: row.id });
    }
  }

  const pressCell = useLatestCallback((rowId: string, columnId: string) => {
    if (selectedCell?.row.id === rowId && selectedCell.column.id === columnId) {
      editCell(selectedCell);
    } else {
      setSelection({
        rowId,
        columnId,
        isEditing: selectedCell?.isEditing ?? false,
      });
    }
  });

  const openCellMenu = useLatestCallback((rowId: string, columnId: string) => {
    setSelection({ rowId, columnId, isEditing: false });
    showModal('cellMenu');
  });

  async function pasteClipboard(): Promise<void> {
    // The read can wait for the user's permission, so it must precede the transaction.
    const text = await clipboard.readText();
    await state.saveChange(context =>
      pasteCells(context, {
        text,
        rowIds: selectedCell
          ? rows.slice(selectedCell.rowIndex).map(row => row.id)
          : [],
        columnId: (selectedCell?.column ?? columns[0]).id,
        dateOrder: getDateOrder(deviceLocale.getLanguageTag()),
        languageTag: deviceLocale.getLanguageTag(),
        createColumnLabel: position =>
          t('table.column.defaultName', { position }),
      }),
    );
  }

  return {
    pressCell,
    openCellMenu,
    editCell,
    saveValue,
    createCellMove: step => {
      const target =
        selectedCell && findAdjacentCell(selectedCell, rows, columns, step);
      return (
        target && selection && (() => setSelection({ ...selection, ...target }))
      );
    },
    selectCellBelow: ({ row, rowIndex, column }) => {
      const nextRow = rows.at(rowIndex + 1);
      setSelection({
        rowId: (nextRow ?? row).id,
        columnId: column.id,
        isEditing: nextRow !== undefined,
      });
    },
    finishTyping: ({ row, column }) =>
      setSelection({ rowId: row.id, columnId: column.id, isEditing: false }),
    copyCell: ({ value, column }) =>
      runAction(async () => {
        await clipboard.writeText(
          formatCellText(value, column, numberSymbols) ||
            formatCell(value, column),
        );
        showSnackbar({ message: t('table.cell.copied') });
      }),
    pasteClipboard: () => runAction(pasteClipboard),
  };
}
