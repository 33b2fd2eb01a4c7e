import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { PlainInput, useStyles } from '../../../components';
import { NUMBER_KEYBOARD_TYPE } from '../../shared/fields/inputs/NumberValueInput';
import { createStyles } from '../styles/Grid.styles';
import type { SelectedCell } from '../viewmodel/selection';
import { useCellDraft } from '../viewmodel/useCellDraft';
import type { TableViewProps } from '../viewmodel/useTableViewModel';

/** One input moves from cell to cell, so that the keyboard stays open. */
export function CellInput({
  cell,
  viewModel,
}: TableViewProps & { cell: SelectedCell }): ReactElement {
  const { row, column } = cell;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const inputRef = useRef<TextInput>(null);
  const { text, changeText, flushDraft } = useCellDraft(
    cell,
    viewModel.saveValue,
  );
  const isNumber = column.kind === 'number';

  useEffect(() => {
    inputRef.current?.focus();
  }, [row.id, column.id]);

  return (
    <PlainInput
      ref={inputRef}
      aria-label={t('table.cell.edit', { label: column.label })}
      variant="secondary"
      keyboardType={isNumber ? NUMBER_KEYBOARD_TYPE : 'default'}
      autoCorrect={!isNumber}
      enterKeyHint="next"
      submitBehavior="submit"
      value={text}
      onChangeText={changeText}
      onBlur={flushDraft}
      onSubmitEditing={() => viewModel.selectCellBelow(cell)}
      style={[styles.input, isNumber && styles.number]}
    />
  );
}
