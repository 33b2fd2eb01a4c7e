import type { CustomType } from '../../src/models/records';
import { readUniverseSource } from '../../src/services/universes/universeSource';
import type { TestContext } from './createTestContext';

/** Without `overrides`, the type is named "Client" and has no fields. */
export function storeCustomType(
  { dataStore, universe }: TestContext,
  overrides: Partial<CustomType> = {},
) {
  return dataStore.runWrite(async transaction => {
    const [customType] = await transaction.saveCustomTypes([
      {
        ...transaction.createBaseRecord(),
        universeId: universe.id,
        name: 'Client',
        icon: 'briefcase-outline',
        color: 'slate',
        fields: [],
        ...overrides,
      },
    ]);
    return customType;
  });
}

export function createSavedQuery(
  { dataStore, universe }: TestContext,
  text: string,
) {
  return dataStore.runWrite(async transaction => {
    const [savedQuery] = await transaction.saveSavedQueries([
      {
        ...transaction.createBaseRecord(),
        universeId: universe.id,
        name: 'Saved',
        text,
        scope: 'universe',
      },
    ]);
    return savedQuery;
  });
}

/** Returns the live records of a universe. Objects are in order of their last update. */
export function readLiveRecords(
  { dataStore }: TestContext,
  universeId: string,
) {
  return dataStore.runRead(async sql => {
    const { customTypes, savedQueries, forEachPage } = await readUniverseSource(
      sql,
      universeId,
      {},
    );
    const objects = [];
    const links = [];
    await forEachPage(async page => {
      objects.push(...page.objects);
      links.push(...page.links);
    });
    return { customTypes, savedQueries, objects, links };
  });
}

export async function listUniverseNames({ universeService }: TestContext) {
  const universes = await universeService.listUniverses();
  return universes.map(universe => universe.name);
}

/** Options that cancel an operation once it reports progress. */
export function createCancellingOptions() {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: () => controller.abort() };
}
