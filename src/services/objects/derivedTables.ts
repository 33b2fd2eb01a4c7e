import type { SqlExecutor } from '../../database/SqlExecutor';
import { isJsonEqual } from '../../models/json';
import { getBodyDefinition } from '../../models/objectTypes';
import type { DataObject, ObjectHeader } from '../../models/records';
import {
  ObjectIndexRepository,
  type ReferenceEntry,
} from '../../repositories/ObjectIndexRepository';
import type { StoredObject } from '../../repositories/ObjectRepository';
import {
  TypeCountRepository,
  type TypeCount,
} from '../../repositories/TypeCountRepository';
import { updateCellIndexes } from '../tables/cellIndex';
import { updateFieldCounts } from './fieldCounts';
import {
  buildBodyEntry,
  buildDependencyEntries,
  buildFieldEntry,
  buildReferenceEntries,
  buildTitleEntry,
} from './indexEntries';

export interface ObjectWrite extends StoredObject {
  /** The version that the write replaces. It may be null unless that version is live. */
  previous: ObjectHeader | null;
}

export interface DerivedTableUpdate {
  countDeltas: TypeCount[];
  /** The objects that the previous or the new versions mention. */
  referencedIds: string[];
}

function addCountDelta(
  deltas: TypeCount[],
  version: ObjectHeader | DataObject | null,
  amount: number,
): void {
  if (version === null || version.deletedAt !== null) {
    return;
  }
  const { universeId, typeId } = version;
  const delta = deltas.find(
    other => other.typeId === typeId && other.universeId === universeId,
  );
  if (delta === undefined) {
    deltas.push({ universeId, typeId, objectCount: amount });
  } else {
    delta.objectCount += amount;
  }
}

function computeCountDeltas(writes: readonly ObjectWrite[]): TypeCount[] {
  const deltas: TypeCount[] = [];
  for (const { previous, object } of writes) {
    addCountDelta(deltas, previous, -1);
    addCountDelta(deltas, object, 1);
  }
  return deltas.filter(delta => delta.objectCount !== 0);
}

function listIndexedRowIds(writes: readonly ObjectWrite[]): number[] {
  return writes
    .filter(write => write.previous?.deletedAt === null)
    .map(write => write.rowId);
}

function isLiveWrite({ object }: ObjectWrite): boolean {
  return object.deletedAt === null;
}

/** Whether the write changes nothing but the fields, the body and `updatedAt`. */
export function isContentEdit({ previous, object }: ObjectWrite): boolean {
  return (
    previous !== null &&
    previous.title === object.title &&
    previous.createdAt === object.createdAt &&
    previous.deletedAt === object.deletedAt &&
    previous.universeId === object.universeId &&
    previous.typeId === object.typeId &&
    previous.containerId === object.containerId &&
    previous.isPinned === object.isPinned
  );
}

function isBodyEdit(write: ObjectWrite): boolean {
  return (
    isContentEdit(write) &&
    isJsonEqual(write.previous?.fields, write.object.fields)
  );
}

function getReferenceKey(entry: ReferenceEntry): string {
  return `${entry.rowId}/${entry.origin}/${entry.targetId}/${entry.fieldKey}`;
}

/** `stored` has no duplicates, and `next` may. */
function hasSameReferences(
  stored: readonly ReferenceEntry[],
  next: readonly ReferenceEntry[],
): boolean {
  const nextKeys = new Set(next.map(getReferenceKey));
  return (
    stored.length === nextKeys.size &&
    stored.every(entry => nextKeys.has(getReferenceKey(entry)))
  );
}

/** Returns the ids that the previous or the new versions mention. */
async function updateReferences(
  repository: ObjectIndexRepository,
  writes: readonly ObjectWrite[],
): Promise<string[]> {
  const rowIds = listIndexedRowIds(writes);
  const stored = await repository.listReferences(rowIds);
  const next = writes.filter(isLiveWrite).flatMap(buildReferenceEntries);
  if (!hasSameReferences(stored, next)) {
    await repository.deleteReferences(rowIds);
    await repository.insertReferences(next);
  }
  return stored.concat(next).map(entry => entry.targetId);
}

function canDeclareDependencies(version: { typeId: string } | null): boolean {
  return (
    version !== null && 'getDependencies' in getBodyDefinition(version.typeId)
  );
}

async function updateDependencies(
  repository: ObjectIndexRepository,
  writes: readonly ObjectWrite[],
): Promise<void> {
  const ownerWrites = writes.filter(
    ({ previous, object }) =>
      canDeclareDependencies(previous) || canDeclareDependencies(object),
  );
  if (ownerWrites.length > 0) {
    await repository.deleteDependencies(listIndexedRowIds(ownerWrites));
    await repository.insertDependencies(
      ownerWrites.filter(isLiveWrite).flatMap(buildDependencyEntries),
    );
  }
}

async function updateSearchTables(
  repository: ObjectIndexRepository,
  writes: readonly ObjectWrite[],
  hasHeaderChanges: boolean,
): Promise<void> {
  await repository.deleteTokens(
    listIndexedRowIds(writes.filter(write => !isLiveWrite(write))),
  );
  const liveWrites = writes.filter(isLiveWrite);
  const titleEntries = liveWrites.map(buildTitleEntry);
  if (hasHeaderChanges) {
    await repository.storeTokens('title_search', titleEntries);
  }
  await repository.storeTokens(
    'body_search',
    liveWrites.map(({ object }, index) =>
      buildBodyEntry(titleEntries[index], object),
    ),
  );
}

export async function updateDerivedTables(
  sql: SqlExecutor,
  writes: readonly ObjectWrite[],
): Promise<DerivedTableUpdate> {
  const repository = new ObjectIndexRepository(sql);
  // Typing in a body, the most frequent write, changes no field entry, title entry or count.
  const headerWrites = writes.filter(write => !isBodyEdit(write));
  const hasHeaderChanges = headerWrites.length > 0;
  const countDeltas = computeCountDeltas(headerWrites);
  if (hasHeaderChanges) {
    await repository.deleteFieldEntries(listIndexedRowIds(headerWrites));
    await repository.insertFieldEntries(
      headerWrites.filter(isLiveWrite).map(buildFieldEntry),
    );
    await updateFieldCounts(sql, headerWrites);
    for (const delta of countDeltas) {
      await new TypeCountRepository(sql).adjustCount(delta);
    }
  }
  await updateCellIndexes(sql, writes);
  const referencedIds = await updateReferences(repository, writes);
  await updateDependencies(repository, writes);
  await updateSearchTables(repository, writes, hasHeaderChanges);
  return { countDeltas, referencedIds };
}
