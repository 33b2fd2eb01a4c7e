import type {
  FieldDefinition,
  FieldValue,
} from '../../../../src/models/fields';
import { listQueryMatches } from '../../../../src/services/query/execution';
import { createTestContext } from '../../../support/createTestContext';
import { storeCustomType } from '../../../support/universeContent';

export function defineField(
  key: string,
  label: string,
  kind = 'text',
  options: string[] = [],
) {
  return { key, label, kind, options } as FieldDefinition;
}

export async function createQueryTestContext() {
  const context = await createTestContext({ entitlement: 'full' });
  const { clock, dataStore, queryService, universe } = context;

  function runQuery(text: string) {
    return queryService.runQuery({ text, universeId: universe.id });
  }

  async function listTitles(
    text: string,
    universeId: string | null = universe.id,
  ) {
    const headers = await dataStore.runRead(sql =>
      listQueryMatches(sql, { text, universeId }, clock.getTime()),
    );
    return headers.map(header => header.title);
  }

  /** Creates one record per entry, with the key as its title and the value in the field `value`. */
  async function createRecords(valuesByTitle: Record<string, FieldValue>) {
    for (const [title, value] of Object.entries(valuesByTitle)) {
      await context.createObject('record', title, { fields: { value } });
    }
  }

  function createCustomType(
    name: string,
    fields: FieldDefinition[],
    universeId = universe.id,
  ) {
    return storeCustomType(context, { name, fields, universeId });
  }

  function createLink(
    fromId: string,
    toId: string,
    deletedAt: number | null = null,
  ) {
    return dataStore.runWrite(async transaction => {
      const [link] = await transaction.saveLinks([
        {
          ...transaction.createBaseRecord(),
          fromId,
          toId,
          kind: 'reference',
          deletedAt,
        },
      ]);
      return link;
    });
  }

  return {
    ...context,
    runQuery,
    listTitles,
    createRecords,
    createCustomType,
    createLink,
  };
}
