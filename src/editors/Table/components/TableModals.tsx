import { memo, type ReactElement } from 'react';
import type { TableViewProps } from '../viewmodel/useTableViewModel';
import { CellModals } from './CellModals';
import { ColumnModals } from './ColumnModals';
import { FilterSheet } from './FilterSheet';
import { SortSheet } from './SortSheet';

function TableModalsView({ viewModel }: TableViewProps): ReactElement {
  return (
    <>
      <CellModals viewModel={viewModel} />
      <ColumnModals viewModel={viewModel} />
      <SortSheet viewModel={viewModel} />
      <FilterSheet viewModel={viewModel} />
    </>
  );
}

/** Does not render while every modal stays closed. */
export const TableModals = memo(
  TableModalsView,
  (previous, next) =>
    previous.viewModel.visibleModal === null &&
    next.viewModel.visibleModal === null,
);
