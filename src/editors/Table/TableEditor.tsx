import type { ReactElement } from 'react';
import { View } from 'react-native';
import { QueryBoundary, useStyles } from '../../components';
import type { TableBody } from '../../models/objectTypes/table';
import type { EditorProps } from '../EditorProps';
import { FullScreenLayout } from '../shared/FullScreenLayout';
import { FilterBar } from './components/FilterBar';
import { TableGrid } from './components/TableGrid';
import { TableModals } from './components/TableModals';
import { TableSkeleton } from './components/TableSkeleton';
import { TableToolbar } from './components/TableToolbar';
import { createStyles } from './styles/Grid.styles';
import { useTableViewModel } from './viewmodel/useTableViewModel';

function TableContent(props: EditorProps<TableBody>): ReactElement {
  const styles = useStyles(createStyles);
  const viewModel = useTableViewModel(props);

  return (
    <>
      <FilterBar viewModel={viewModel} />
      <View style={styles.fill}>
        <QueryBoundary query={viewModel.rowsQuery} skeleton={<TableSkeleton />}>
          {() => <TableGrid viewModel={viewModel} />}
        </QueryBoundary>
      </View>
      <TableToolbar viewModel={viewModel} />
      <TableModals viewModel={viewModel} />
    </>
  );
}

/** The view model is below the layout, so that a changed row does not render the header and the title. */
export function TableEditor(props: EditorProps<TableBody>): ReactElement {
  return (
    <FullScreenLayout {...props} variant="canvas">
      <TableContent {...props} />
    </FullScreenLayout>
  );
}
