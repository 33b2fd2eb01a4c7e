import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow, useStyles } from '../../../components';
import { useCellFormatter } from '../../../hooks/useCellFormatter';
import { inferFieldKind } from '../../../models/fields';
import type { TableFilter } from '../../../models/objectTypes/table';
import { needsValue } from '../../../services/tables/filters';
import { createStyles } from '../styles/Controls.styles';
import type { TableViewProps } from '../viewmodel/useTableViewModel';

export function FilterBar({ viewModel }: TableViewProps): ReactElement | null {
  const { filters, columns } = viewModel.object.body;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const formatCell = useCellFormatter(filters.map(filter => filter.value));

  function describeFilter({ columnId, operator, value }: TableFilter): string {
    const column = columns.find(({ id }) => id === columnId) ?? columns[0];
    return t('table.filter.summary', {
      column: column.label,
      operator: viewModel.formatOperator(operator, inferFieldKind(value)),
      value: needsValue(operator) ? formatCell(value, column) : '',
    }).trim();
  }

  if (filters.length === 0) {
    return null;
  }
  return (
    <View style={styles.filterBar}>
      <ChipRow>
        {filters.map(filter => (
          <Chip
            key={filter.id}
            isSelected
            icon="filter-outline"
            label={describeFilter(filter)}
            onPress={() => viewModel.editFilter(filter)}
          />
        ))}
        <Chip
          icon="close"
          label={t('fields.clear')}
          onPress={viewModel.clearFilters}
        />
      </ChipRow>
    </View>
  );
}
