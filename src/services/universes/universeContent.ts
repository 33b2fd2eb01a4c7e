import type { SqlExecutor } from '../../database/SqlExecutor';
import type { Automation } from '../../models/automations/automation';
import { reportProgress, type OperationOptions } from '../../models/operations';
import type { CustomType, SavedQuery } from '../../models/records';
import { AutomationRepository } from '../../repositories/AutomationRepository';
import { CustomTypeRepository } from '../../repositories/CustomTypeRepository';
import {
  ObjectRepository,
  type StoredObject,
} from '../../repositories/ObjectRepository';
import { SavedQueryRepository } from '../../repositories/SavedQueryRepository';
import {
  UniverseContentRepository,
  type ContentFilter,
  type ObjectSize,
} from '../../repositories/UniverseContentRepository';

const MAX_PAGE_OBJECT_COUNT = 500;
const MAX_PAGE_JSON_LENGTH = 4_000_000;

/** The records of a universe other than its objects and their links. */
export interface UniverseDefinitions {
  customTypes: CustomType[];
  savedQueries: SavedQuery[];
  automations: Automation[];
}

export interface ObjectPages {
  objectCount: number;
  /** Holds one page of objects in memory at a time, and reports progress after each. */
  forEachObjectPage(
    visitPage: (storedObjects: StoredObject[]) => Promise<unknown>,
  ): Promise<void>;
}

/** Groups the ids so that each page is bounded in both its object count and its size. */
export function splitIntoPages(objectSizes: readonly ObjectSize[]): string[][] {
  const pages: string[][] = [];
  let pageJsonLength = 0;
  for (const { id, jsonLength } of objectSizes) {
    const page = pages.at(-1);
    if (
      page !== undefined &&
      page.length < MAX_PAGE_OBJECT_COUNT &&
      pageJsonLength + jsonLength <= MAX_PAGE_JSON_LENGTH
    ) {
      page.push(id);
      pageJsonLength += jsonLength;
    } else {
      pages.push([id]);
      pageJsonLength = jsonLength;
    }
  }
  return pages;
}

async function readObjectsInOrder(
  sql: SqlExecutor,
  objectIds: readonly string[],
): Promise<StoredObject[]> {
  const storedObjects = await new ObjectRepository(sql).findStoredObjectsByIds(
    objectIds,
  );
  const storedById = new Map(
    storedObjects.map(stored => [stored.object.id, stored]),
  );
  return objectIds.flatMap(id => storedById.get(id) ?? []);
}

export async function readUniverseDefinitions(
  sql: SqlExecutor,
  filter: ContentFilter,
): Promise<UniverseDefinitions> {
  const repository = new UniverseContentRepository(sql);
  const customTypeIds = await repository.listCustomTypeIds(filter);
  const savedQueryIds = await repository.listSavedQueryIds(filter);
  const automationIds = await repository.listAutomationIds(filter);
  return {
    customTypes: await new CustomTypeRepository(sql).findByIds(customTypeIds),
    savedQueries: await new SavedQueryRepository(sql).findByIds(savedQueryIds),
    automations: await new AutomationRepository(sql).findByIds(automationIds),
  };
}

export async function readObjectPages(
  sql: SqlExecutor,
  filter: ContentFilter,
  options: OperationOptions,
): Promise<ObjectPages> {
  const objectSizes = await new UniverseContentRepository(sql).listObjectSizes(
    filter,
  );
  const totalCount = objectSizes.length;
  const pages = splitIntoPages(objectSizes);

  return {
    objectCount: totalCount,
    async forEachObjectPage(visitPage): Promise<void> {
      let completedCount = 0;
      for (const objectIds of pages) {
        await visitPage(await readObjectsInOrder(sql, objectIds));
        completedCount += objectIds.length;
        reportProgress(options, { completedCount, totalCount });
      }
    },
  };
}
