import type { StepValue } from '../../models/automations/values';
import { isCalendarDay, replaceDay } from '../../models/dates';
import { UserFacingError } from '../../models/errors';
import {
  getDateText,
  getEventRange,
  isAllDay,
  moveStart,
  toggleAllDay,
  type EventRange,
} from '../../models/eventRange';
import {
  getFieldValue,
  inferFieldKind,
  setFieldValue,
  type FieldKind,
  type FieldValue,
} from '../../models/fields';
import { isErrorValue } from '../formulas/values';
import { CellReader } from '../tables/CellReader';
import { setCellValue } from '../tables/cellValues';
import {
  TITLE_KEY,
  type FieldOwner,
  type ObjectField,
  type SchemaCatalog,
} from './SchemaCatalog';
import type { ValueConverter } from './ValueConverter';

type FieldReader = (
  owner: FieldOwner,
  key: string,
) => { value: FieldValue; kind: FieldKind };

/** A title has one line. */
export function convertToTitle(text: string): string {
  return text.trim().replace(/[\r\n]+/g, ' ');
}

/** The reader computes formula cells, and throws `UserFacingError` for one that has an error. */
export function createFieldReader(
  schemas: SchemaCatalog,
  today: string,
): FieldReader {
  const readersByTableId = new Map<string | null, CellReader>();

  function computeCell(row: FieldOwner, columnId: string): FieldValue {
    const reader =
      readersByTableId.get(row.containerId) ??
      new CellReader(schemas.listColumns(row), today);
    readersByTableId.set(row.containerId, reader);
    const value = reader.readCell(row, columnId);
    if (isErrorValue(value)) {
      throw new UserFacingError(
        `Formula failed: columnId=${columnId}, error=${value.error}`,
        'steps.errors.formulaError',
      );
    }
    return value;
  }

  return (owner, requestedKey) => {
    const { key, definition, isFormula } = schemas.getField(
      owner,
      requestedKey,
    );
    if (key === TITLE_KEY) {
      return { value: owner.title, kind: 'text' };
    }
    const value = isFormula
      ? computeCell(owner, key)
      : getFieldValue(owner.fields, key);
    if (definition?.kind === 'bool') {
      // A switch that was never touched has no value, and is shown as off.
      return { value: value ?? false, kind: 'bool' };
    }
    return {
      value,
      kind: definition && !isFormula ? definition.kind : inferFieldKind(value),
    };
  };
}

/** Keeps the duration. A timed event that moves to a calendar day also keeps its time. */
function moveEvent(range: EventRange | null, start: string): EventRange {
  if (range === null) {
    return { start, end: start };
  }
  return isCalendarDay(start)
    ? moveStart(range, replaceDay(range.start, start))
    : moveStart(isAllDay(range) ? toggleAllDay(range) : range, start);
}

/** Throws `UserFacingError` when `value` does not fit the field. */
export function writeField<Owner extends FieldOwner>(
  owner: Owner,
  { key, definition, isFormula }: ObjectField,
  value: StepValue,
  converter: ValueConverter,
): Owner {
  if (key === TITLE_KEY) {
    return { ...owner, title: convertToTitle(converter.formatInline(value)) };
  }
  const fieldValue = converter.convertToFieldValue(value, definition);
  if (definition === null) {
    // An extra field exists only through its key, so clearing one keeps the key.
    return fieldValue === null && !Object.hasOwn(owner.fields, key)
      ? owner
      : { ...owner, fields: setFieldValue(owner.fields, key, fieldValue) };
  }
  if (isFormula) {
    throw new UserFacingError(
      `Formula column is read-only: columnId=${key}`,
      'steps.errors.computedField',
      {
        label: definition.label,
      },
    );
  }
  const start =
    owner.typeId === 'event' && key === 'start'
      ? getDateText(fieldValue)
      : null;
  if (start === null) {
    return setCellValue(owner, key, fieldValue);
  }
  const range = moveEvent(getEventRange(owner.fields), start);
  return { ...owner, fields: { ...owner.fields, ...range } };
}
