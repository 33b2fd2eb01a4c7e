import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, BottomSheet, Button, useStyles } from '../../../components';
import { isEmptyValue, type FieldValue } from '../../../models/fields';
import type { TableFilter } from '../../../models/objectTypes/table';
import { shiftDecimalPoint } from '../../../services/formulas/values';
import {
  needsValue,
  OPERATORS_BY_KIND,
} from '../../../services/tables/filters';
import { FieldValueInput } from '../../shared/fields/FieldValueInput';
import { createStyles } from '../styles/Controls.styles';
import { getValueKind } from '../viewmodel/selection';
import type { TableViewProps } from '../viewmodel/useTableViewModel';
import { ChoiceChips } from './ChoiceChips';
import { COLUMN_KIND_ICONS } from './columnKinds';

function shiftNumber(value: FieldValue, digitCount: number): FieldValue {
  return typeof value === 'number'
    ? shiftDecimalPoint(value, digitCount)
    : value;
}

function FilterForm({
  viewModel,
  filter,
}: TableViewProps & { filter: TableFilter }): ReactElement {
  const { columns, updateFilterDraft } = viewModel;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const column = columns.find(({ id }) => id === filter.columnId) ?? columns[0];
  const kind = getValueKind(column, viewModel.allRows, viewModel.reader);
  const label = t('table.filter.value');
  // A percentage is typed as it is shown: 15 for 0.15.
  const digitShift = column.format.style === 'percent' ? 2 : 0;

  const valueField =
    kind === 'select' ? (
      <ChoiceChips<FieldValue>
        label={label}
        options={column.options.map(option => ({
          value: option,
          label: option,
        }))}
        value={filter.value}
        onChange={value => updateFilterDraft({ value })}
      />
    ) : (
      <View style={styles.field}>
        <AppText variant="secondaryMedium">{label}</AppText>
        <View style={styles.valueBox}>
          <View style={styles.fill}>
            <FieldValueInput
              field={{ label, kind, options: [] }}
              value={shiftNumber(filter.value, digitShift)}
              align="left"
              onChange={value =>
                updateFilterDraft({ value: shiftNumber(value, -digitShift) })
              }
            />
          </View>
        </View>
      </View>
    );

  return (
    <View style={styles.form}>
      <ChoiceChips
        label={t('table.filter.column')}
        options={columns.map(value => ({
          value,
          label: value.label,
          icon: COLUMN_KIND_ICONS[value.kind],
        }))}
        value={column}
        onChange={nextColumn => viewModel.startFilter(nextColumn, filter.id)}
      />
      <ChoiceChips
        label={t('table.filter.condition')}
        options={OPERATORS_BY_KIND[kind].map(value => ({
          value,
          label: viewModel.formatOperator(value, kind),
        }))}
        value={filter.operator}
        onChange={operator => updateFilterDraft({ operator })}
      />
      {needsValue(filter.operator) && valueField}
    </View>
  );
}

export function FilterSheet({ viewModel }: TableViewProps): ReactElement {
  const { filterDraft: filter } = viewModel;
  const { t } = useTranslation();
  const isStored = viewModel.object.body.filters.some(
    ({ id }) => id === filter?.id,
  );

  return (
    <BottomSheet
      isVisible={viewModel.visibleModal === 'filter'}
      title={t('table.filter.title')}
      onClose={viewModel.closeModal}
      footer={
        filter && (
          <>
            <Button
              label={t('table.filter.apply')}
              disabled={
                needsValue(filter.operator) && isEmptyValue(filter.value)
              }
              onPress={() => viewModel.applyFilter(filter)}
            />
            {isStored && (
              <Button
                variant="text"
                label={t('table.filter.remove')}
                onPress={() => viewModel.removeFilter(filter.id)}
              />
            )}
          </>
        )
      }
    >
      {filter && <FilterForm viewModel={viewModel} filter={filter} />}
    </BottomSheet>
  );
}
