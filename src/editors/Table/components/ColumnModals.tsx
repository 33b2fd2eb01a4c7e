import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  ConfirmDialog,
  OptionSheet,
  useSnackbar,
} from '../../../components';
import type { SheetAction } from '../../../components/ActionSheet';
import { listTotalKinds } from '../../../services/tables/totals';
import { SelectOptionsSheet } from '../../shared/fields/SelectOptionsSheet';
import { getValueKind } from '../viewmodel/selection';
import type { TableViewProps } from '../viewmodel/useTableViewModel';
import { getKindName } from './columnKinds';
import { ColumnSheet } from './ColumnSheet';

export function ColumnModals({ viewModel }: TableViewProps): ReactElement {
  const {
    selectedColumn: column,
    columns,
    visibleModal,
    showModal,
    closeModal,
  } = viewModel;
  const { id, label } = column;
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const index = columns.indexOf(column);
  const totalKinds = listTotalKinds(
    getValueKind(column, viewModel.allRows, viewModel.reader),
  );

  const actions: (SheetAction | false)[] = [
    {
      icon: 'pencil-outline',
      label: t('table.column.edit'),
      onPress: () => showModal('editColumn'),
    },
    column.kind === 'select' && {
      icon: 'form-dropdown',
      label: t('table.column.options'),
      onPress: () => showModal('options'),
    },
    {
      icon: 'sort-ascending',
      label: t('table.sort.ascending'),
      onPress: () => viewModel.sortRows(id, 'ascending'),
    },
    {
      icon: 'sort-descending',
      label: t('table.sort.descending'),
      onPress: () => viewModel.sortRows(id, 'descending'),
    },
    {
      icon: 'filter-outline',
      label: t('table.filter.title'),
      onPress: () => viewModel.startFilter(column),
    },
    index > 0 && {
      icon: 'sigma',
      label: t('table.total.title'),
      onPress: () => showModal('total'),
    },
    {
      icon: 'arrow-split-vertical',
      label: t('table.column.resize'),
      onPress: () => showSnackbar({ message: t('table.column.resizeHint') }),
    },
    index > 1 && {
      icon: 'arrow-left',
      label: t('table.column.moveLeft'),
      onPress: () => viewModel.moveColumn(-1),
    },
    index > 0 &&
      index < columns.length - 1 && {
        icon: 'arrow-right',
        label: t('table.column.moveRight'),
        onPress: () => viewModel.moveColumn(1),
      },
    index > 0 && {
      icon: 'trash-can-outline',
      label: t('table.column.delete'),
      isDestructive: true,
      onPress: () => showModal('deleteColumn'),
    },
  ];

  return (
    <>
      <ActionSheet
        isVisible={visibleModal === 'columnMenu'}
        title={label}
        subtitle={getKindName(column.kind, t)}
        actions={actions.filter(action => action !== false)}
        onClose={closeModal}
      />
      <ColumnSheet viewModel={viewModel} />
      <SelectOptionsSheet
        isVisible={visibleModal === 'options'}
        title={label}
        options={column.options}
        onChange={viewModel.changeOptions}
        onClose={closeModal}
      />
      <OptionSheet
        isVisible={visibleModal === 'total'}
        title={t('table.total.sheetTitle', { label })}
        options={totalKinds.map(kind => ({
          value: kind,
          label: t(`table.total.kinds.${kind}`),
        }))}
        value={column.total}
        onChange={viewModel.setTotal}
        onClose={closeModal}
      />
      <ConfirmDialog
        isVisible={visibleModal === 'deleteColumn' && index > 0}
        isDestructive
        icon="trash-can-outline"
        title={t('table.column.deleteTitle', { label })}
        message={t('table.column.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={viewModel.deleteColumn}
        onClose={closeModal}
      />
    </>
  );
}
