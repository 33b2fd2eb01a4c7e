import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BottomSheet,
  ListRow,
  RowGroup,
  SegmentedControl,
  useStyles,
} from '../../../components';
import type { SortDirection } from '../../../services/tables/sortRows';
import { createStyles } from '../styles/Controls.styles';
import type { TableViewProps } from '../viewmodel/useTableViewModel';
import { COLUMN_KIND_ICONS } from './columnKinds';

const DIRECTIONS: SortDirection[] = ['ascending', 'descending'];

export function SortSheet({ viewModel }: TableViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [direction, setDirection] = useState<SortDirection>('ascending');

  function sortRows(columnId: string): void {
    viewModel.closeModal();
    viewModel.setSelection(null);
    viewModel.sortRows(columnId, direction);
  }

  return (
    <BottomSheet
      isVisible={viewModel.visibleModal === 'sort'}
      title={t('table.sort.title')}
      subtitle={t('table.sort.hint')}
      onClose={viewModel.closeModal}
    >
      <View style={styles.form}>
        <SegmentedControl
          label={t('table.sort.direction')}
          options={DIRECTIONS.map(value => ({
            value,
            label: t(`table.sort.directions.${value}`),
          }))}
          value={direction}
          onChange={setDirection}
        />
        <RowGroup inset="icon">
          {viewModel.columns.map(({ id, kind, label }) => (
            <ListRow
              key={id}
              icon={COLUMN_KIND_ICONS[kind]}
              title={label}
              onPress={() => sortRows(id)}
            />
          ))}
        </RowGroup>
      </View>
    </BottomSheet>
  );
}
