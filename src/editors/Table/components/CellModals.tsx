import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ObjectPickerSheet } from '../../../cards/picker/ObjectPickerSheet';
import { ActionSheet } from '../../../components';
import type { SheetAction } from '../../../components/ActionSheet';
import { useMoveActions } from '../../../components/drag';
import { getDateText } from '../../../models/eventRange';
import type { FieldValue } from '../../../models/fields';
import { omitError } from '../../../services/tables/cellValues';
import { DateSheet } from '../../shared/fields/inputs/DateSheet';
import { ImageValueSheet } from '../../shared/fields/inputs/ImageValueSheet';
import type { SelectedCell } from '../viewmodel/selection';
import type { TableViewProps } from '../viewmodel/useTableViewModel';

export function CellModals({ viewModel }: TableViewProps): ReactElement {
  const { selectedCell, selectedColumn, visibleModal, closeModal } = viewModel;
  const { t } = useTranslation();
  const listMoveActions = useMoveActions(
    viewModel.rows.length,
    viewModel.moveRow,
  );
  const value = omitError(selectedCell?.value ?? null);

  function saveValue(nextValue: FieldValue): void {
    if (selectedCell !== null) {
      viewModel.saveValue(selectedCell, nextValue);
    }
  }

  function listActions(cell: SelectedCell): SheetAction[] {
    const rowId = cell.row.id;
    return [
      {
        icon: 'content-copy',
        label: t('table.cell.copy'),
        onPress: () => viewModel.copyCell(cell),
      },
      // Pasting and moving address rows that may not have loaded yet.
      {
        icon: 'content-paste',
        label: t('table.cell.paste'),
        disabled: !viewModel.isComplete,
        onPress: viewModel.pasteClipboard,
      },
      {
        icon: 'eraser',
        label: t('table.cell.clear'),
        disabled: cell.column.kind === 'formula',
        onPress: () => saveValue(null),
      },
      {
        icon: 'table-row-plus-before',
        label: t('table.row.insertAbove'),
        onPress: () => viewModel.addRow({ rowId, side: 'above' }),
      },
      {
        icon: 'table-row-plus-after',
        label: t('table.row.insertBelow'),
        onPress: () => viewModel.addRow({ rowId, side: 'below' }),
      },
      ...(viewModel.isComplete ? listMoveActions(cell.rowIndex) : []),
      {
        icon: 'trash-can-outline',
        label: t('table.row.delete'),
        isDestructive: true,
        onPress: () => viewModel.deleteRow(cell),
      },
    ];
  }

  return (
    <>
      <ActionSheet
        isVisible={visibleModal === 'cellMenu' && selectedCell !== null}
        title={selectedCell?.row.title || t('objects.untitled')}
        subtitle={selectedColumn.label}
        actions={selectedCell ? listActions(selectedCell) : []}
        onClose={closeModal}
      />
      <DateSheet
        isVisible={visibleModal === 'date'}
        title={selectedColumn.label}
        value={getDateText(value)}
        onChange={saveValue}
        onClose={closeModal}
      />
      <ImageValueSheet
        isVisible={visibleModal === 'image'}
        title={selectedColumn.label}
        value={value}
        onChange={saveValue}
        onClose={closeModal}
      />
      <ObjectPickerSheet
        isVisible={visibleModal === 'link'}
        title={selectedColumn.label}
        onPick={([object]) => saveValue({ objectId: object.id })}
        onClose={closeModal}
      />
    </>
  );
}
