import type { SqlExecutor } from '../../database/SqlExecutor';
import type { DataObject, ObjectHeader } from '../../models/records';
import { FieldCountRepository } from '../../repositories/FieldCountRepository';
import { ObjectIndexRepository } from '../../repositories/ObjectIndexRepository';
import {
  ObjectRepository,
  type StoredObject,
} from '../../repositories/ObjectRepository';
import { TableIndexRepository } from '../../repositories/TableIndexRepository';
import {
  TypeCountRepository,
  type TypeCount,
} from '../../repositories/TypeCountRepository';
import { updateCellIndexes } from '../tables/cellIndex';
import { updateFieldCounts } from './fieldCounts';
import {
  buildBodyEntry,
  buildHeaderEntry,
  hasSameHeaderEntry,
} from './indexEntries';

const REBUILD_PAGE_SIZE = 500;

export interface ObjectWrite extends StoredObject {
  /** The version that the write replaces, or null for a new object. */
  previous: ObjectHeader | null;
}

export interface DerivedTableUpdate {
  countDeltas: TypeCount[];
  /** The objects that the previous or the new versions mention. */
  referencedIds: string[];
}

function computeCountDeltas(writes: readonly ObjectWrite[]): TypeCount[] {
  const deltas = new Map<string, TypeCount>();

  function addDelta(
    version: ObjectHeader | DataObject | null,
    amount: number,
  ): void {
    if (version === null || version.deletedAt !== null) {
      return;
    }
    const { universeId, typeId } = version;
    const key = `${universeId}/${typeId}`;
    const objectCount = (deltas.get(key)?.objectCount ?? 0) + amount;
    deltas.set(key, { universeId, typeId, objectCount });
  }

  for (const { previous, object } of writes) {
    addDelta(previous, -1);
    addDelta(object, 1);
  }
  return Array.from(deltas.values()).filter(delta => delta.objectCount !== 0);
}

function listIndexedRowIds(writes: readonly ObjectWrite[]): number[] {
  return writes
    .filter(write => write.previous?.deletedAt === null)
    .map(write => write.rowId);
}

function isLiveWrite({ object }: ObjectWrite): boolean {
  return object.deletedAt === null;
}

export async function updateDerivedTables(
  sql: SqlExecutor,
  writes: readonly ObjectWrite[],
): Promise<DerivedTableUpdate> {
  const repository = new ObjectIndexRepository(sql);
  // Typing in a body, the most frequent write, changes no header entry.
  const headerWrites = writes.filter(
    ({ previous, object }) => !hasSameHeaderEntry(previous, object),
  );
  await repository.deleteHeaderEntries(listIndexedRowIds(headerWrites));
  await repository.insertHeaderEntries(
    headerWrites.filter(isLiveWrite).map(buildHeaderEntry),
  );

  const indexedRowIds = listIndexedRowIds(writes);
  const bodyEntries = writes.filter(isLiveWrite).map(buildBodyEntry);
  const previousTargetIds = await repository.listReferencedIds(indexedRowIds);
  await repository.deleteBodyEntries(indexedRowIds);
  await repository.insertBodyEntries(bodyEntries);

  await updateFieldCounts(sql, headerWrites);
  await updateCellIndexes(sql, writes);

  const countDeltas = computeCountDeltas(writes);
  for (const delta of countDeltas) {
    await new TypeCountRepository(sql).adjustCount(delta);
  }

  const targetIds = bodyEntries.flatMap(entry =>
    entry.references.map(reference => reference.targetId),
  );
  return { countDeltas, referencedIds: previousTargetIds.concat(targetIds) };
}

/** Discards the derived tables and computes them again from the stored objects. */
export async function rebuildDerivedTables(sql: SqlExecutor): Promise<void> {
  await new ObjectIndexRepository(sql).deleteAllEntries();
  await new TypeCountRepository(sql).deleteAllEntries();
  await new FieldCountRepository(sql).deleteAllEntries();
  await new TableIndexRepository(sql).deleteAllEntries();

  const objectRepository = new ObjectRepository(sql);
  let page = await objectRepository.listObjectsAfter(0, REBUILD_PAGE_SIZE);
  while (page.length > 0) {
    await updateDerivedTables(
      sql,
      page.map(stored => ({ ...stored, previous: null })),
    );
    const lastRowId = page[page.length - 1].rowId;
    page = await objectRepository.listObjectsAfter(
      lastRowId,
      REBUILD_PAGE_SIZE,
    );
  }
}
