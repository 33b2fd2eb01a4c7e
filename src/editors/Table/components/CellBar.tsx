import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Chip,
  ChipRow,
  Icon,
  IconButton,
  Touchable,
  useStyles,
} from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCellFormatter } from '../../../hooks/useCellFormatter';
import { listScalarValues, matchesFieldKind } from '../../../models/fields';
import { convertToField } from '../../../models/objectTypes/table';
import { isErrorValue } from '../../../services/formulas/values';
import { omitError, toggleOption } from '../../../services/tables/cellValues';
import { FieldValueInput } from '../../shared/fields/FieldValueInput';
import { createStyles } from '../styles/Controls.styles';
import type { SelectedCell } from '../viewmodel/selection';
import type { TableViewProps } from '../viewmodel/useTableViewModel';
import { COLUMN_KIND_ICONS } from './columnKinds';
import { FormulaText } from './FormulaText';

interface CellBarProps extends TableViewProps {
  cell: SelectedCell;
}

function OptionChips({ viewModel, cell }: CellBarProps): ReactElement {
  const { t } = useTranslation();
  const value = omitError(cell.value);
  return (
    <ChipRow>
      {cell.column.options.map(option => (
        <Chip
          key={option}
          role={Array.isArray(value) ? 'checkbox' : 'radio'}
          label={option}
          isSelected={listScalarValues(value).includes(option)}
          onPress={() => viewModel.saveValue(cell, toggleOption(value, option))}
        />
      ))}
      <Chip
        icon="pencil-outline"
        label={t('table.column.options')}
        onPress={() => viewModel.showModal('options')}
      />
    </ChipRow>
  );
}

function CellValue({ viewModel, cell }: CellBarProps): ReactElement {
  const { column, value } = cell;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { openScreen } = useAppNavigation();
  const text = useCellFormatter([value])(value, column);
  const isFormula = column.kind === 'formula';

  if (column.kind === 'link' && typeof value === 'object') {
    return (
      <View style={styles.valueBox}>
        <View style={styles.fill}>
          <FieldValueInput
            field={convertToField(column)}
            value={omitError(value)}
            align="left"
            onChange={nextValue => viewModel.saveValue(cell, nextValue)}
            onOpenObject={objectId => openScreen('ObjectEditor', { objectId })}
          />
        </View>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('table.cell.edit', { label: column.label })}
      onPress={() => viewModel.editCell(cell)}
      style={styles.valueBox}
    >
      <Icon name={COLUMN_KIND_ICONS[column.kind]} size={20} />
      <View style={styles.fill}>
        {isFormula && <FormulaText formula={column.formula} />}
        <AppText
          variant={isFormula ? 'caption' : 'secondary'}
          color={isFormula || text === '' ? 'textSecondary' : 'text'}
          numberOfLines={2}
        >
          {text || t('fields.empty')}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Says why a cell is red or amber. */
function CellExplanation({
  cell: { column, value, isEditing },
}: Pick<CellBarProps, 'cell'>): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  if (isErrorValue(value)) {
    return (
      <AppText variant="caption" color="error" style={styles.cellError}>
        {t(`table.formula.explanations.${value.error}`)}
      </AppText>
    );
  }
  if (
    isEditing ||
    column.kind === 'formula' ||
    matchesFieldKind(convertToField(column), value)
  ) {
    return null;
  }
  return (
    <AppText variant="caption" color="warning" style={styles.cellError}>
      {t(`fields.mismatch.${column.kind}`)}
    </AppText>
  );
}

export function CellBar({ viewModel, cell }: CellBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const selectPrevious = viewModel.createCellMove(-1);
  const selectNext = viewModel.createCellMove(1);

  return (
    <View style={styles.cellBar}>
      <View style={styles.cellDetail}>
        {cell.column.kind === 'select' && (
          <OptionChips viewModel={viewModel} cell={cell} />
        )}
        <CellExplanation cell={cell} />
      </View>
      <View style={styles.cellControls}>
        <View style={styles.cellValue}>
          <CellValue viewModel={viewModel} cell={cell} />
        </View>
        <IconButton
          icon="chevron-left"
          label={t('table.cell.previous')}
          disabled={!selectPrevious}
          onPress={() => selectPrevious?.()}
        />
        <IconButton
          icon="chevron-right"
          label={t('table.cell.next')}
          disabled={!selectNext}
          onPress={() => selectNext?.()}
        />
        {cell.isEditing ? (
          <IconButton
            icon="check"
            color="primaryStrong"
            label={t('common.done')}
            onPress={() => viewModel.finishTyping(cell)}
          />
        ) : (
          <IconButton
            icon="dots-horizontal"
            label={t('table.cell.menu')}
            onPress={() => viewModel.showModal('cellMenu')}
          />
        )}
      </View>
    </View>
  );
}
