import type { TotalKind } from '../../../models/objectTypes/table';
import type { OptionChange } from '../../../services/fields/FieldChange';
import {
  addColumn,
  changeColumnOptions,
  deleteColumn,
  editColumn,
  moveColumn,
  resizeColumn,
  updateColumn,
  type ColumnSettings,
} from '../../../services/tables/columnWrites';
import { getDefaultTotal } from '../../../services/tables/totals';
import type { TableModal, TableState } from './useTableState';

/** An action without a column id applies to the selected column. */
export interface ColumnActions {
  openColumnModal: (columnId: string, modal: TableModal) => void;
  addColumn: (settings: ColumnSettings) => Promise<void>;
  editColumn: (settings: ColumnSettings) => Promise<void>;
  changeOptions: (change: OptionChange) => Promise<void>;
  deleteColumn: () => Promise<void>;
  moveColumn: (offset: number) => void;
  resizeColumn: (width: number) => void;
  setTotal: (total: TotalKind) => void;
}

export function createColumnActions({
  selectedColumn: { id },
  session,
  saveChange,
  setSelection,
  showModal,
}: TableState): ColumnActions {
  function selectColumn(columnId: string): void {
    setSelection({ rowId: null, columnId, isEditing: false });
  }

  return {
    openColumnModal: (columnId, modal) => {
      selectColumn(columnId);
      showModal(modal);
    },
    addColumn: settings =>
      saveChange(async ({ transaction, tableId }) => {
        const total = getDefaultTotal(settings);
        selectColumn(
          await addColumn(transaction, tableId, { ...settings, total }),
        );
      }),
    editColumn: settings =>
      saveChange(context => editColumn(context, id, settings)),
    changeOptions: change =>
      saveChange(context => changeColumnOptions(context, id, change)),
    deleteColumn: () => saveChange(context => deleteColumn(context, id)),
    moveColumn: offset =>
      session.updateBody(body => moveColumn(body, id, offset)),
    resizeColumn: width =>
      session.updateBody(body => resizeColumn(body, id, width)),
    setTotal: total =>
      session.updateBody(body => updateColumn(body, id, { total })),
  };
}
