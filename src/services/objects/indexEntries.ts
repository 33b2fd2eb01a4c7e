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
  FieldValueEntry,
  ObjectIndexEntry,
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
    fieldValues: buildFieldValueEntries(getOwnFields(object)),
    references: listObjectReferences(object),
    range: getIndexedRange(object),
    trigger: getObjectReminder(object)?.trigger ?? null,
    dependencies: listBodyDependencies(object),
    titleTokens,
    bodyTokens: Array.from(new Set(bodyTokens)),
  };
}
