import type { ReactElement } from 'react';
import { QueryBoundary } from '../../components';
import type { TableBody } from '../../models/objectTypes/table';
import type { EditorProps } from '../EditorProps';
import { FullScreenLayout } from '../shared/FullScreenLayout';
import { CellModals } from './components/CellModals';
import { ColumnModals } from './components/ColumnModals';
import { FilterBar } from './components/FilterBar';
import { FilterSheet } from './components/FilterSheet';
import { SortSheet } from './components/SortSheet';
import { TableGrid } from './components/TableGrid';
import { TableToolbar } from './components/TableToolbar';
import { useTableViewModel } from './viewmodel/useTableViewModel';

export function TableEditor(props: EditorProps<TableBody>): ReactElement {
  const viewModel = useTableViewModel(props);

  return (
    <FullScreenLayout
      {...props}
      variant="canvas"
      toolbar={<TableToolbar viewModel={viewModel} />}
    >
      <FilterBar viewModel={viewModel} />
      <QueryBoundary query={viewModel.rowsQuery}>
        {() => <TableGrid viewModel={viewModel} />}
      </QueryBoundary>
      <CellModals viewModel={viewModel} />
      <ColumnModals viewModel={viewModel} />
      <SortSheet viewModel={viewModel} />
      <FilterSheet viewModel={viewModel} />
    </FullScreenLayout>
  );
}
