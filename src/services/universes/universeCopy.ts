import type { Automation } from '../../models/automations/automation';
import { pauseSchedule } from '../../models/automations/triggers';
import { remapLinkIds } from '../../models/links';
import { remapObjectIds } from '../../models/objectReferences';
import type { IdMapper } from '../../models/objectTypes/ObjectTypeDefinition';
import type {
  CustomType,
  DataObject,
  Link,
  SavedQuery,
  Universe,
} from '../../models/records';
import {
  assertObjectCapacity,
  assertUniverseCapacity,
} from '../objects/freeLimits';
import { validateSyncedObject } from '../objects/validation';
import type { WriteTransaction } from '../objects/WriteTransaction';

export const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

// Bounds the memory that unsaved links take, and the pause in progress while they are saved.
const LINK_BATCH_SIZE = 20_000;

export interface SourcePage {
  objects: readonly DataObject[];
  /** Their ends may be on any page. */
  links: readonly Link[];
}

/** The live records of a universe to copy, from the database or from elsewhere. */
export interface UniverseSource {
  universe: Universe;
  customTypes: readonly CustomType[];
  savedQueries: readonly SavedQuery[];
  automations: readonly Automation[];
  /** The total of all pages. */
  objectCount: number;
  /** The object ids to replace. A reference to any other id is retained. */
  objectIds: readonly string[];
  forEachPage(visitPage: (page: SourcePage) => Promise<void>): Promise<void>;
}

function createIdMapper(
  transaction: WriteTransaction,
  source: UniverseSource,
  newUniverseId: string,
): IdMapper {
  const newIds = new Map([[source.universe.id, newUniverseId]]);
  const { automations, customTypes, savedQueries } = source;
  for (const { id } of [...customTypes, ...savedQueries, ...automations]) {
    newIds.set(id, transaction.createId());
  }
  for (const id of source.objectIds) {
    newIds.set(id, transaction.createId());
  }
  return id => newIds.get(id) ?? id;
}

function remapRecordIds<Model extends CustomType | SavedQuery>(
  record: Model,
  mapId: IdMapper,
): Model {
  return {
    ...record,
    id: mapId(record.id),
    universeId: mapId(record.universeId),
  };
}

function remapSavedQueryIds(query: SavedQuery, mapId: IdMapper): SavedQuery {
  // A query can name a custom type by its id.
  const text = query.text.replace(UUID_PATTERN, mapId);
  return { ...remapRecordIds(query, mapId), text };
}

/** Works on the JSON, so it also reaches the ids in a query's text and in a step of an unknown kind. */
function remapAutomationIds(
  automation: Automation,
  mapId: IdMapper,
): Automation {
  return JSON.parse(JSON.stringify(automation).replace(UUID_PATTERN, mapId));
}

/** Pauses a schedule, which would otherwise run twice: in the source and in the copy. */
function copyAutomation(automation: Automation, mapId: IdMapper): Automation {
  const trigger = pauseSchedule(automation.trigger);
  return remapAutomationIds({ ...automation, trigger }, mapId);
}

/** Link ids are hashes. In their order, a large batch writes each index page only once. */
async function saveLinksInIdOrder(
  transaction: WriteTransaction,
  links: readonly Link[],
): Promise<void> {
  await transaction.saveLinks(
    [...links].sort((left, right) => (left.id < right.id ? -1 : 1)),
  );
}

/** Stores `source` as a new universe. Every record gets a new id, and references follow. */
export async function copyUniverse(
  transaction: WriteTransaction,
  source: UniverseSource,
  name: string,
): Promise<Universe> {
  const baseRecord = transaction.createBaseRecord();
  // The commit checks these limits too, but only after all the copying.
  await assertUniverseCapacity(transaction.sql, 1);
  await assertObjectCapacity(
    transaction.sql,
    baseRecord.id,
    source.objectCount,
  );

  const [universe] = await transaction.saveUniverses([
    { ...source.universe, ...baseRecord, name },
  ]);
  const mapId = createIdMapper(transaction, source, universe.id);
  await transaction.saveCustomTypes(
    source.customTypes.map(type => remapRecordIds(type, mapId)),
  );
  await transaction.saveSavedQueries(
    source.savedQueries.map(query => remapSavedQueryIds(query, mapId)),
  );
  await transaction.saveAutomations(
    source.automations.map(automation => copyAutomation(automation, mapId)),
  );
  let unsavedLinks: Link[] = [];
  await source.forEachPage(async ({ objects, links }) => {
    // An object that was valid in the time zone that wrote it must be copied too.
    await transaction.saveObjects(
      objects.map(object => remapObjectIds(object, mapId)),
      validateSyncedObject,
    );
    unsavedLinks = unsavedLinks.concat(
      links.map(link => remapLinkIds(link, mapId)),
    );
    if (unsavedLinks.length >= LINK_BATCH_SIZE) {
      await saveLinksInIdOrder(transaction, unsavedLinks);
      unsavedLinks = [];
    }
  });
  await saveLinksInIdOrder(transaction, unsavedLinks);
  return universe;
}
