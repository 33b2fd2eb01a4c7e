import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useActionRunner } from '../../../hooks/useActionRunner';
import type { TableBody, TableColumn } from '../../../models/objectTypes/table';
import type { EditOptions } from '../../../services/editing/EditActions';
import type { TableWriteContext } from '../../../services/tables/columnWrites';
import type { EditorProps } from '../../EditorProps';
import { useNumberSymbols } from '../../shared/fields/useNumberSymbols';
import {
  findSelectedCell,
  type SelectedCell,
  type Selection,
} from './selection';
import { useTableRows, type TableRows } from './useTableRows';

export type TableModal =
  | 'cellMenu'
  | 'columnMenu'
  | 'newColumn'
  | 'editColumn'
  | 'deleteColumn'
  | 'options'
  | 'total'
  | 'sort'
  | 'filter'
  | 'date'
  | 'image'
  | 'link';

type TableOperation = (context: TableWriteContext) => Promise<unknown>;

export interface TableState extends TableRows, EditorProps<TableBody> {
  columns: TableColumn[];
  selection: Selection | null;
  selectedCell: SelectedCell | null;
  /** The title column while nothing is selected. */
  selectedColumn: TableColumn;
  setSelection: (selection: Selection | null) => void;
  visibleModal: TableModal | null;
  showModal: (modal: TableModal) => void;
  closeModal: () => void;
  /** Runs one undo step, and resolves when the rows show it. It rejects, for a form that shows the error. */
  saveChange: (
    operation: TableOperation,
    options?: EditOptions,
  ) => Promise<void>;
  /** Like `saveChange`, but reports a failure itself and resolves to whether it succeeded. */
  runChange: (
    operation: TableOperation,
    options?: EditOptions,
  ) => Promise<boolean>;
}

export function useTableState({
  object,
  session,
}: EditorProps<TableBody>): TableState {
  const { columns } = object.body;
  const numberSymbols = useNumberSymbols();
  const runAction = useActionRunner();
  const [selection, setSelection] = useState<Selection | null>(null);
  const [visibleModal, setVisibleModal] = useState<TableModal | null>(null);
  const tableRows = useTableRows(object, selection?.rowId ?? null);

  async function saveChange(
    operation: TableOperation,
    options?: EditOptions,
  ): Promise<void> {
    await session.runTransaction(
      transaction =>
        operation({ transaction, tableId: object.id, numberSymbols }),
      options,
    );
    await tableRows.waitUntilCurrent();
  }

  function showModal(modal: TableModal): void {
    Keyboard.dismiss();
    setSelection(current => current && { ...current, isEditing: false });
    setVisibleModal(modal);
  }

  return {
    ...tableRows,
    object,
    session,
    columns,
    selection,
    selectedCell: findSelectedCell(
      selection,
      tableRows.rows,
      columns,
      tableRows.reader,
    ),
    selectedColumn:
      columns.find(({ id }) => id === selection?.columnId) ?? columns[0],
    setSelection,
    visibleModal,
    showModal,
    closeModal: () => setVisibleModal(null),
    saveChange,
    runChange: (operation, options) =>
      runAction(() => saveChange(operation, options)),
  };
}
