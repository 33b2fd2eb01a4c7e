import type { SqlExecutor } from '../../database/SqlExecutor';
import { getLocalDay } from '../../models/dates';
import { foldText } from '../../models/text';
import { CatalogReader } from './CatalogReader';
import { loadFieldCatalog } from './FieldCatalog';
import { quoteName } from './tokenizer';
import { loadTypeCatalog } from './TypeCatalog';

export interface ExampleQuery {
  kind: 'dueSoon' | 'overdue' | 'upcomingEvents' | 'upcomingField';
  text: string;
  /** Set for `upcomingField`. */
  fieldLabel?: string;
}

const MAX_FIELD_EXAMPLE_COUNT = 3;
const BUILT_IN_DATE_NAMES = ['due', 'start', 'end'];

export const BUILT_IN_EXAMPLES: ExampleQuery[] = [
  {
    kind: 'dueSoon',
    text: "SELECT * WHERE due >= today AND due <= today+7 AND status != 'done' ORDER BY due",
  },
  {
    kind: 'overdue',
    text: "SELECT task WHERE due < today AND status != 'done' ORDER BY due",
  },
  {
    kind: 'upcomingEvents',
    text: 'SELECT event WHERE start >= today AND start <= today+7 ORDER BY start',
  },
];

function createFieldExample(fieldLabel: string): ExampleQuery {
  const name = quoteName(fieldLabel);
  return {
    kind: 'upcomingField',
    fieldLabel,
    text: `SELECT * WHERE ${name} >= today AND ${name} <= today+7 ORDER BY ${name}`,
  };
}

/** Returns the built-in examples, then one for each of the user's first date fields and columns. */
export async function listExampleQueries(
  sql: SqlExecutor,
  universeId: string | null,
  currentTime: number,
): Promise<ExampleQuery[]> {
  const reader = new CatalogReader(sql);
  const typeCatalog = await loadTypeCatalog(reader, universeId);
  await reader.refreshTableIndexes(getLocalDay(currentTime));
  const fieldCatalog = await loadFieldCatalog(
    reader,
    typeCatalog.types,
    typeCatalog.createScope(null),
    universeId,
  );
  const fieldExamples = fieldCatalog
    .listDateLabels()
    .filter(label => !BUILT_IN_DATE_NAMES.includes(foldText(label)))
    .slice(0, MAX_FIELD_EXAMPLE_COUNT)
    .map(createFieldExample);
  return [...BUILT_IN_EXAMPLES, ...fieldExamples];
}
