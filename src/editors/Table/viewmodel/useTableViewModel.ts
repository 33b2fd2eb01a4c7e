import type { TableBody } from '../../../models/objectTypes/table';
import type { EditorProps } from '../../EditorProps';
import { createColumnActions, type ColumnActions } from './columnActions';
import { useCellActions, type CellActions } from './useCellActions';
import { useFilterActions, type FilterActions } from './useFilterActions';
import { useRowActions, type RowActions } from './useRowActions';
import { useTableState, type TableState } from './useTableState';

export type TableViewModel = TableState &
  CellActions &
  RowActions &
  ColumnActions &
  FilterActions;

export interface TableViewProps {
  viewModel: TableViewModel;
}

export function useTableViewModel(
  props: EditorProps<TableBody>,
): TableViewModel {
  const state = useTableState(props);
  return {
    ...state,
    ...useCellActions(state),
    ...useRowActions(state),
    ...createColumnActions(state),
    ...useFilterActions(state),
  };
}
