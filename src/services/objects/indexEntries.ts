import {
  isGeneratedFieldKey,
  listScalarValues,
  type FieldValues,
} from '../../models/fields';
import { convertToIndexedValue } from '../../models/indexedValues';
import { getIndexedRange, getObjectReminder } from '../../models/objectDates';
import { listObjectReferences } from '../../models/objectReferences';
import { getTableId } from '../../models/objectTypes/table';
import type { DataObject } from '../../models/records';
import type {
  DependencyEntry,
  FieldIndexEntry,
  FieldValueEntry,
  ReferenceEntry,
  TokenEntry,
} from '../../repositories/ObjectIndexRepository';
import type { StoredObject } from '../../repositories/ObjectRepository';
import { listBodyDependencies } from '../links/bodyDependencies';
import { getSearchableText } from '../search/searchableText';
import { createFilterTokens, tokenizeText } from '../search/tokenizer';

export function buildFieldValueEntries(fields: FieldValues): FieldValueEntry[] {
  const entries: FieldValueEntry[] = [];
  for (const fieldKey of Object.keys(fields)) {
    listScalarValues(fields[fieldKey]).forEach((element, elementIndex) => {
      const { kind, value } = convertToIndexedValue(element);
      entries.push({ fieldKey, elementIndex, kind, value });
    });
  }
  return entries;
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

/** An entry depends on the object alone, so the order in which records sync cannot change it. */
export function buildFieldEntry({
  rowId,
  object,
}: StoredObject): FieldIndexEntry {
  return {
    rowId,
    fieldValues: buildFieldValueEntries(getOwnFields(object)),
    range: getIndexedRange(object),
    trigger: getObjectReminder(object)?.trigger ?? null,
  };
}

export function buildReferenceEntries({
  rowId,
  object,
}: StoredObject): ReferenceEntry[] {
  return listObjectReferences(object).map(reference => ({
    rowId,
    ...reference,
  }));
}

export function buildDependencyEntries({
  rowId,
  object,
}: StoredObject): DependencyEntry[] {
  return listBodyDependencies(object).map(dependency => ({
    rowId,
    ...dependency,
  }));
}

export function buildTitleEntry({ rowId, object }: StoredObject): TokenEntry {
  const tokens = tokenizeText(object.title).concat(createFilterTokens(object));
  return { rowId, tokens };
}

/** The title is repeated here, so that a search can match words from both. */
export function buildBodyEntry(
  { rowId, tokens }: TokenEntry,
  object: DataObject,
): TokenEntry {
  const bodyTokens = tokenizeText(getSearchableText(object));
  return { rowId, tokens: Array.from(new Set(tokens.concat(bodyTokens))) };
}
