import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Toolbar } from '../../../components';
import type { TableViewProps } from '../viewmodel/useTableViewModel';
import { CellBar } from './CellBar';

/** While a cell is typed into, only its bar sits above the keyboard. */
export function TableToolbar({ viewModel }: TableViewProps): ReactElement {
  const { selectedCell, showModal } = viewModel;
  const { t } = useTranslation();
  const isEmpty = viewModel.allRows.length === 0;

  return (
    <>
      {selectedCell && <CellBar viewModel={viewModel} cell={selectedCell} />}
      {!selectedCell?.isEditing && (
        <Toolbar
          items={[
            {
              icon: 'table-row-plus-after',
              label: t('table.toolbar.addRow'),
              onPress: () => viewModel.addRow(),
            },
            {
              icon: 'table-column-plus-after',
              label: t('table.toolbar.addColumn'),
              onPress: () => showModal('newColumn'),
            },
            {
              icon: 'sort',
              label: t('table.toolbar.sort'),
              disabled: isEmpty,
              onPress: () => showModal('sort'),
            },
            {
              icon: 'filter-outline',
              label: t('table.toolbar.filter'),
              disabled: isEmpty,
              onPress: () => viewModel.startFilter(viewModel.selectedColumn),
            },
            {
              icon: 'arrow-expand',
              label: t('table.toolbar.openRow'),
              disabled: selectedCell === null,
              onPress: () => selectedCell && viewModel.openRow(selectedCell),
            },
          ]}
        />
      )}
    </>
  );
}
