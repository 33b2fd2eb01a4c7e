import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Toolbar } from '../../../components';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import type { TableModal } from '../viewmodel/useTableState';
import type { TableViewProps } from '../viewmodel/useTableViewModel';
import { CellBar } from './CellBar';

interface ToolsProps {
  hasRows: boolean;
  hasSelectedCell: boolean;
  onAddRow: () => void;
  onShowModal: (modal: TableModal) => void;
  onStartFilter: () => void;
  onOpenRow: () => void;
}

function ToolButtons(props: ToolsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Toolbar
      items={[
        {
          icon: 'table-row-plus-after',
          label: t('table.toolbar.addRow'),
          onPress: props.onAddRow,
        },
        {
          icon: 'table-column-plus-after',
          label: t('table.toolbar.addColumn'),
          onPress: () => props.onShowModal('newColumn'),
        },
        {
          icon: 'sort',
          label: t('table.toolbar.sort'),
          disabled: !props.hasRows,
          onPress: () => props.onShowModal('sort'),
        },
        {
          icon: 'filter-outline',
          label: t('table.toolbar.filter'),
          disabled: !props.hasRows,
          onPress: props.onStartFilter,
        },
        {
          icon: 'arrow-expand',
          label: t('table.toolbar.openRow'),
          disabled: !props.hasSelectedCell,
          onPress: props.onOpenRow,
        },
      ]}
    />
  );
}

const Tools = memo(ToolButtons);

/** While a cell is typed into, only its bar sits above the keyboard. */
export function TableToolbar({ viewModel }: TableViewProps): ReactElement {
  const { selectedCell, selectedColumn } = viewModel;
  const addRow = useLatestCallback(() => viewModel.addRow());
  const showModal = useLatestCallback(viewModel.showModal);
  const startFilter = useLatestCallback(() =>
    viewModel.startFilter(selectedColumn),
  );
  const openRow = useLatestCallback(
    () => selectedCell && viewModel.openRow(selectedCell),
  );

  return (
    <>
      {selectedCell && <CellBar viewModel={viewModel} cell={selectedCell} />}
      {!selectedCell?.isEditing && (
        <Tools
          hasRows={viewModel.allRows.length > 0}
          hasSelectedCell={selectedCell !== null}
          onAddRow={addRow}
          onShowModal={showModal}
          onStartFilter={startFilter}
          onOpenRow={openRow}
        />
      )}
    </>
  );
}
