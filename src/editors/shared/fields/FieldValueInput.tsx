import type { ReactElement } from 'react';
import { ListValueInput } from './inputs/ListValueInput';
import { ScalarValueInput } from './inputs/ScalarValueInput';
import type { ValueInputProps } from './inputs/ValueInputProps';

/** Edits any field value, including a list and a value of another kind than its field. */
export function FieldValueInput({
  value,
  ...inputProps
}: ValueInputProps): ReactElement {
  return Array.isArray(value) ? (
    <ListValueInput value={value} {...inputProps} />
  ) : (
    <ScalarValueInput value={value} {...inputProps} />
  );
}
