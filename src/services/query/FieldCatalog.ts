import { isGeneratedFieldKey, type FieldDefinition } from '../../models/fields';
import { INDEXED_VALUE_KINDS } from '../../models/indexedValues';
import { convertToField, ROW_TYPE_ID } from '../../models/objectTypes/table';
import { foldText } from '../../models/text';
import type { FieldShape } from '../../repositories/FieldCountRepository';
import {
  TITLE_FIELD,
  type ColumnField,
  type QueryScope,
  type ResolvedField,
  type UserField,
} from '../../repositories/query/resolvedQuery';
import { getCellKey } from '../tables/cellIndex';
import type { CatalogReader } from './CatalogReader';
import { formatName, isQuotedName, quoteName, type Token } from './tokenizer';
import type { CatalogType } from './TypeCatalog';

/** One field key in one type. */
interface FieldEntry {
  typeId: string;
  fieldKey: string;
  /** Null for an extra field, whose key is its label. */
  definition: FieldDefinition | null;
  shapes: FieldShape[];
}

export const TYPE_FIELD: ColumnField = {
  source: 'column',
  label: 'type',
  kinds: ['text'],
};
export const UPDATED_AT_FIELD: ColumnField = {
  source: 'column',
  label: 'updatedAt',
  kinds: ['instant'],
};

const COMMON_FIELDS: ResolvedField[] = [
  TITLE_FIELD,
  TYPE_FIELD,
  { source: 'column', label: 'createdAt', kinds: ['instant'] },
  UPDATED_AT_FIELD,
  { source: 'relation', label: 'linksTo', kinds: ['link'] },
  { source: 'relation', label: 'linkedFrom', kinds: ['link'] },
  { source: 'relation', label: 'table', kinds: ['link'] },
];

function findCommonField(name: string): ResolvedField | undefined {
  return COMMON_FIELDS.find(field => foldText(field.label) === foldText(name));
}

function getLabel(entry: FieldEntry): string {
  return entry.definition?.label ?? entry.fieldKey;
}

/** A built-in field is spelt as its key, like the common fields: `status`, not `Status`. */
function getSuggestedName(entry: FieldEntry): string {
  const label = getLabel(entry);
  return foldText(label) === foldText(entry.fieldKey) ? entry.fieldKey : label;
}

function selectDistinctLabels(labels: readonly string[]): string[] {
  // A generated key is its own label only after its definition was removed.
  const labelsByName = new Map(
    labels
      .filter(label => !isGeneratedFieldKey(label))
      .map(label => [foldText(label), label]),
  );
  return [...labelsByName.values()];
}

/** The fields that a query can name for the types that it selects. */
export class FieldCatalog {
  private readonly entries: FieldEntry[];
  private readonly userFieldsByName = new Map<string, UserField | undefined>();

  constructor(entries: FieldEntry[]) {
    this.entries = entries;
  }

  /** When a user's field has the name of a common one, double quotes select the user's. */
  findField(token: Token): ResolvedField | undefined {
    const commonField = findCommonField(token.value);
    const userField = this.findUserField(token.value);
    return isQuotedName(token)
      ? userField ?? commonField
      : commonField ?? userField;
  }

  /** Returns the same instance for each mention of a name, so fields compare by identity. */
  findUserField(name: string): UserField | undefined {
    const foldedName = foldText(name);
    if (!this.userFieldsByName.has(foldedName)) {
      this.userFieldsByName.set(foldedName, this.buildUserField(foldedName));
    }
    return this.userFieldsByName.get(foldedName);
  }

  /** Returns the names as a query spells them, the user's fields first. */
  listNames(): string[] {
    const labels = selectDistinctLabels(this.entries.map(getSuggestedName));
    const userNames = labels.map(label =>
      findCommonField(label) ? quoteName(label) : formatName(label),
    );
    return [...userNames, ...COMMON_FIELDS.map(field => field.label)];
  }

  /** Returns one label for each name under which some object holds a date. */
  listDateLabels(): string[] {
    const labels = this.entries
      .filter(
        ({ shapes }) => shapes.includes('day') || shapes.includes('instant'),
      )
      .map(getLabel);
    return selectDistinctLabels(labels);
  }

  private buildUserField(foldedName: string): UserField | undefined {
    const labelMatches = this.entries.filter(
      entry => foldText(getLabel(entry)) === foldedName,
    );
    // A renamed field keeps its key, which must not capture another field's label.
    const matches =
      labelMatches.length > 0
        ? labelMatches
        : this.entries.filter(entry => foldText(entry.fieldKey) === foldedName);
    if (matches.length === 0) {
      return undefined;
    }
    const usedMatches = matches.filter(entry => entry.shapes.length > 0);
    const keys = new Set(usedMatches.map(entry => entry.fieldKey));
    const shapes = new Set(matches.flatMap(entry => entry.shapes));
    return {
      source: 'user',
      label: getLabel(matches[0]),
      kinds: INDEXED_VALUE_KINDS.filter(kind => shapes.has(kind)),
      definitions: matches.flatMap(entry => entry.definition ?? []),
      keys: Array.from(keys).sort(),
      exclusions: this.entries.filter(
        entry => keys.has(entry.fieldKey) && !matches.includes(entry),
      ),
      hasLists: shapes.has('list'),
    };
  }
}

async function listColumnEntries(
  reader: CatalogReader,
  universeId: string | null,
): Promise<FieldEntry[]> {
  const indexes = await reader.listTableIndexes(universeId);
  return indexes.flatMap(({ columns, shapesByKey }) =>
    columns.map(column => ({
      typeId: ROW_TYPE_ID,
      fieldKey: getCellKey(column),
      definition: convertToField(column),
      shapes: shapesByKey[getCellKey(column)] ?? [],
    })),
  );
}

/** Joins the definitions of `types` with the keys in use. A key without a definition is an extra field. */
export async function loadFieldCatalog(
  reader: CatalogReader,
  types: readonly CatalogType[],
  scope: QueryScope,
  scopeUniverseId: string | null,
): Promise<FieldCatalog> {
  const entries = new Map<string, FieldEntry>();

  function getEntry(typeId: string, fieldKey: string): FieldEntry {
    const key = `${typeId}/${fieldKey}`;
    const entry = entries.get(key) ?? {
      typeId,
      fieldKey,
      definition: null,
      shapes: [],
    };
    entries.set(key, entry);
    return entry;
  }

  for (const type of types) {
    for (const definition of type.fields) {
      getEntry(type.id, definition.key).definition = definition;
    }
  }
  const counts = await reader.listFieldCounts(scope.types.map(type => type.id));
  for (const { universeId, typeId, fieldKey, shape } of counts) {
    if (scope.universeIds.includes(universeId)) {
      getEntry(typeId, fieldKey).shapes.push(shape);
    }
  }
  const columnEntries = types.some(type => type.id === ROW_TYPE_ID)
    ? await listColumnEntries(reader, scopeUniverseId)
    : [];
  return new FieldCatalog([...entries.values(), ...columnEntries]);
}
