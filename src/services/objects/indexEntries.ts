import {
  isGeneratedFieldKey,
  listScalarValues,
  type FieldValues,
} from '../../models/fields';
import { convertToIndexedValue } from '../../models/indexedValues';
import { isJsonEqual } from '../../models/json';
import { getIndexedRange, getObjectReminder } from '../../models/objectDates';
import { listObjectReferences } from '../../models/objectReferences';
import { getTableId } from '../../models/objectTypes/table';
import type { DataObject, ObjectHeader } from '../../models/records';
import type {
  BodyIndexEntry,
  FieldValueEntry,
  HeaderIndexEntry,
} from '../../repositories/ObjectIndexRepository';
import type { StoredObject } from '../../repositories/ObjectRepository';
import { listBodyDependencies } from '../links/bodyDependencies';
import { getSearchableText } from '../search/searchableText';
import { createFilterTokens, tokenizeText } from '../search/tokenizer';

export function buildFieldValueEntries(fields: FieldValues): FieldValueEntry[] {
  return Object.entries(fields).flatMap(([fieldKey, fieldValue]) =>
    listScalarValues(fieldValue).map((element, elementIndex) => {
      const { kind, value } = convertToIndexedValue(element);
      return { fieldKey, elementIndex, kind, value };
    }),
  );
}

/** Omits the cells of a table's row, which `updateCellIndexes` indexes. */
function getOwnFields(object: DataObject): FieldValues {
  return getTableId(object) === null
    ? object.fields
    : Object.fromEntries(
        Object.entries(object.fields).filter(
          ([key]) => !isGeneratedFieldKey(key),
        ),
      );
}

function listTitleTokens(object: DataObject): string[] {
  return tokenizeText(object.title).concat(createFilterTokens(object));
}

/** Compares every attribute that `buildHeaderEntry` reads, and whether the object is deleted. */
export function hasSameHeaderEntry(
  previous: ObjectHeader | null,
  object: DataObject,
): boolean {
  return (
    previous !== null &&
    previous.deletedAt === object.deletedAt &&
    previous.universeId === object.universeId &&
    previous.typeId === object.typeId &&
    previous.containerId === object.containerId &&
    previous.title === object.title &&
    isJsonEqual(previous.fields, object.fields)
  );
}

/** An entry depends on the object alone, so the order in which records sync cannot change it. */
export function buildHeaderEntry({
  rowId,
  object,
}: StoredObject): HeaderIndexEntry {
  return {
    rowId,
    fieldValues: buildFieldValueEntries(getOwnFields(object)),
    range: getIndexedRange(object),
    trigger: getObjectReminder(object)?.trigger ?? null,
    tokens: listTitleTokens(object),
  };
}

export function buildBodyEntry({
  rowId,
  object,
}: StoredObject): BodyIndexEntry {
  // The title is repeated here, so that a search can match words from both.
  const tokens = listTitleTokens(object).concat(
    tokenizeText(getSearchableText(object)),
  );
  return {
    rowId,
    references: listObjectReferences(object),
    dependencies: listBodyDependencies(object),
    tokens: Array.from(new Set(tokens)),
  };
}
