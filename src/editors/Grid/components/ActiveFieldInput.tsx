import { useState, type ReactElement } from 'react';
import type { FieldValue } from '../../../models/fields';
import { FieldValueInput } from '../../shared/fields/FieldValueInput';
import type { ValueInputProps } from '../../shared/fields/inputs/ValueInputProps';

/** Shows what was typed until the stored `value`, which follows asynchronously, has caught up. */
export function ActiveFieldInput({
  field,
  value,
  align,
  onChange,
}: ValueInputProps): ReactElement {
  // The kind of an extra field follows its value. Changing it would remount the input.
  const [initialField] = useState(field);
  const [storedValue, setStoredValue] = useState(value);
  const [pendingValues, setPendingValues] = useState<FieldValue[]>([]);

  if (value !== storedValue) {
    // A value that was not typed here comes from undo or sync, and replaces the typed one.
    const index = pendingValues.indexOf(value);
    setPendingValues(index < 0 ? [] : pendingValues.slice(index + 1));
    setStoredValue(value);
  }

  function changeValue(nextValue: FieldValue, isTyping?: boolean): void {
    setPendingValues(values => [...values, nextValue]);
    onChange(nextValue, isTyping);
  }

  return (
    <FieldValueInput
      autoFocus
      field={initialField}
      value={
        pendingValues.length > 0
          ? pendingValues[pendingValues.length - 1]
          : value
      }
      align={align}
      onChange={changeValue}
    />
  );
}
