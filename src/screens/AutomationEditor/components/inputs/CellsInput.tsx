import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  Parameter,
  ValueParameter,
} from '../../../../models/automations/parameters';
import {
  convertToField,
  TABLE_TYPE_ID,
  type TableBody,
} from '../../../../models/objectTypes/table';
import type { InputProps } from '../../types';
import { useOwnerBodies } from '../../viewmodel/useFixedOptions';
import { FormSection } from '../FormSection';
import { InputHint } from './InputHint';
import { TypedValueInput } from './TypedValueInput';

export function CellsInput(
  props: InputProps<'cells', Parameter>,
): ReactElement {
  const { t } = useTranslation();
  const cells =
    props.parameter?.source === 'cells' ? props.parameter.cells : {};
  const columns = useOwnerBodies<TableBody>(props, TABLE_TYPE_ID)
    .flatMap(table => table.columns)
    .filter(column => column.kind !== 'formula');

  /** Also drops the cells of deleted columns, which have no input to clear. */
  function changeCell(
    columnId: string,
    changedCell: ValueParameter | undefined,
    isTyping?: boolean,
  ): void {
    const entries = columns.flatMap(({ id }) => {
      const cell = id === columnId ? changedCell : cells[id];
      return cell ? [[id, cell] as const] : [];
    });
    props.onChange(
      { source: 'cells', cells: Object.fromEntries(entries) },
      isTyping,
    );
  }

  if (columns.length === 0) {
    return <InputHint text={t('automationEditor.noOptions.cells')} />;
  }
  return (
    <>
      {columns.map(column => (
        <FormSection key={column.id} label={column.label} isNested>
          <TypedValueInput
            {...props}
            label={column.label}
            field={convertToField(column)}
            parameter={cells[column.id]}
            onChange={(cell, isTyping) => changeCell(column.id, cell, isTyping)}
          />
        </FormSection>
      ))}
    </>
  );
}
