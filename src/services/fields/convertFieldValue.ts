import {
  getFieldValue,
  getSourceTextKey,
  isGeneratedFieldKey,
  mapScalarValues,
  setFieldValue,
  type FieldDefinition,
  type FieldKind,
  type FieldValue,
  type FieldValues,
  type ScalarValue,
} from '../../models/fields';
import { isJsonEqual } from '../../models/json';
import { parseDateText } from './dateText';
import {
  formatNumberText,
  parseNumberText,
  type NumberSymbols,
} from './numberText';

const BOOLEAN_BY_TEXT = new Map([
  ['yes', true],
  ['true', true],
  ['no', false],
  ['false', false],
]);

function convertToText(
  value: ScalarValue,
  symbols: NumberSymbols,
): ScalarValue {
  if (typeof value === 'number') {
    return formatNumberText(value, symbols);
  }
  if (typeof value === 'boolean') {
    return value ? 'yes' : 'no';
  }
  return value;
}

function convertScalarValue(
  value: ScalarValue,
  kind: FieldKind,
  symbols: NumberSymbols,
): ScalarValue {
  if (kind === 'text' || kind === 'select') {
    return convertToText(value, symbols);
  }
  if (kind === 'number' && typeof value === 'string') {
    return parseNumberText(value, symbols) ?? value;
  }
  if (kind === 'date' && typeof value === 'string') {
    return parseDateText(value) ?? value;
  }
  if (kind === 'bool' && typeof value === 'string') {
    return BOOLEAN_BY_TEXT.get(value.trim().toLowerCase()) ?? value;
  }
  return value;
}

/** A value that has no equivalent in `kind` is returned unchanged. */
export function convertFieldValue(
  value: FieldValue,
  kind: FieldKind,
  symbols: NumberSymbols,
): FieldValue {
  return mapScalarValues(value, element =>
    convertScalarValue(element, kind, symbols),
  );
}

/** Returns the source text if the value is still its conversion, and otherwise the value. */
function getOriginalValue(
  values: FieldValues,
  field: FieldDefinition,
  symbols: NumberSymbols,
): FieldValue {
  const value = getFieldValue(values, field.key);
  const sourceText = getFieldValue(values, getSourceTextKey(field.key));
  const convertedSource = convertFieldValue(sourceText, field.kind, symbols);
  return isJsonEqual(convertedSource, value) ? sourceText : value;
}

/**
 * Converts one object's value of `field` to `kind`. Text whose spelling the
 * result cannot reproduce, such as "1.10", is stored beside it, so that a
 * conversion back is lossless.
 */
export function convertStoredField(
  values: FieldValues,
  field: FieldDefinition,
  kind: FieldKind,
  symbols: NumberSymbols,
): FieldValues {
  const originalValue = getOriginalValue(values, field, symbols);
  const convertedValue = convertFieldValue(originalValue, kind, symbols);
  const convertedValues = setFieldValue(values, field.key, convertedValue);
  const isReversible = isJsonEqual(
    convertFieldValue(originalValue, 'text', symbols),
    convertFieldValue(convertedValue, 'text', symbols),
  );
  // The source text of any other key would show as an extra field.
  return !isReversible && isGeneratedFieldKey(field.key)
    ? { ...convertedValues, [getSourceTextKey(field.key)]: originalValue }
    : convertedValues;
}
