import { isCalendarDay, isInstant } from '../../models/dates';
import {
  isLinkValue,
  listScalarValues,
  type FieldValues,
  type ScalarValue,
} from '../../models/fields';
import { listObjectReferences } from '../../models/objectReferences';
import { foldText } from '../../models/text';
import type {
  FieldValueEntry,
  IndexedValue,
  ObjectIndexEntry,
} from '../../repositories/ObjectIndexRepository';
import type { StoredObject } from '../../repositories/ObjectRepository';
import { getSearchableText } from '../search/searchableText';
import { createFilterTokens, tokenizeText } from '../search/tokenizer';

function convertToIndexedValue(value: ScalarValue): IndexedValue {
  if (typeof value === 'number') {
    return { kind: 'number', value };
  }
  if (typeof value === 'boolean') {
    return { kind: 'bool', value: Number(value) };
  }
  if (typeof value === 'object') {
    return isLinkValue(value)
      ? { kind: 'link', value: value.objectId }
      : { kind: 'image', value: value.assetKey };
  }
  if (isCalendarDay(value)) {
    return { kind: 'day', value };
  }
  if (isInstant(value)) {
    return { kind: 'instant', value: Date.parse(value) };
  }
  return { kind: 'text', value: foldText(value) };
}

function buildFieldValueEntries(fields: FieldValues): FieldValueEntry[] {
  return Object.entries(fields).flatMap(([fieldKey, fieldValue]) =>
    listScalarValues(fieldValue).map((element, elementIndex) => {
      const { kind, value } = convertToIndexedValue(element);
      return { fieldKey, elementIndex, kind, value };
    }),
  );
}

/** The entry depends on the object alone, so the order in which records sync cannot change it. */
export function buildIndexEntry({
  rowId,
  object,
}: StoredObject): ObjectIndexEntry {
  const titleTokens = tokenizeText(object.title).concat(
    createFilterTokens(object),
  );
  // The title is repeated here, so that a search can match words from both.
  const bodyTokens = titleTokens.concat(
    tokenizeText(getSearchableText(object)),
  );
  return {
    rowId,
    fieldValues: buildFieldValueEntries(object.fields),
    references: listObjectReferences(object),
    titleTokens,
    bodyTokens: Array.from(new Set(bodyTokens)),
  };
}
