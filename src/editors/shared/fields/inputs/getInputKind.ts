import { isDateText, isInstant } from '../../../../models/dates';
import {
  inferFieldKind,
  isEmptyValue,
  type FieldKind,
  type ScalarValue,
} from '../../../../models/fields';

/** Returns the kind of the input that can show `value`, which need not match `fieldKind`. */
export function getInputKind(
  fieldKind: FieldKind,
  value: ScalarValue | null,
): FieldKind {
  if (isEmptyValue(value)) {
    return fieldKind;
  }
  if (typeof value !== 'string' && typeof value !== 'number') {
    return inferFieldKind(value);
  }
  const text = String(value);
  if (isInstant(text) || (fieldKind === 'date' && isDateText(text))) {
    return 'date';
  }
  return fieldKind === 'number' || fieldKind === 'select' ? fieldKind : 'text';
}
