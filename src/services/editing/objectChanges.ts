import { indexById } from '../../models/arrays';
import type { DataObject } from '../../models/records';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import { dropCyclicDependencies } from '../links/dependencyCycles';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { mergeObjects } from './mergeObjects';

export interface ObjectChange {
  /** A created object counts as deleted before, so undoing its creation moves it to Trash. */
  before: DataObject;
  after: DataObject;
}

export function invertChange({ before, after }: ObjectChange): ObjectChange {
  return { before: after, after: before };
}

/** Values that differ between `change.before` and `current` keep their current state. */
export function applyChange(
  current: DataObject,
  change: ObjectChange,
): DataObject {
  return mergeObjects(change.before, current, change.after);
}

/** Runs `operation`, and returns one change for each object that it saved. */
export async function recordChanges(
  transaction: WriteTransaction,
  operation: () => Promise<unknown>,
): Promise<ObjectChange[]> {
  const repository = new ObjectRepository(transaction.sql);
  const changesById = new Map<string, ObjectChange>();
  transaction.observeObjectWrites(async objects => {
    const storedObjects = indexById(
      await repository.findByIds(objects.map(object => object.id)),
    );
    for (const after of objects) {
      const before =
        changesById.get(after.id)?.before ?? storedObjects.get(after.id);
      changesById.set(after.id, {
        before: before ?? { ...after, deletedAt: transaction.currentTime },
        after,
      });
    }
  });
  await operation();
  return [...changesById.values()];
}

/** Every deletion has its own time, so only the deleted state is replayed. */
function resolveDeletedAt(
  current: DataObject,
  { before, after }: ObjectChange,
  currentTime: number,
): number | null {
  if (before.deletedAt === after.deletedAt) {
    return current.deletedAt;
  }
  return after.deletedAt === null ? null : current.deletedAt ?? currentTime;
}

/** Applies `changes` to the stored objects, skipping those that were purged. */
export async function saveChanges(
  transaction: WriteTransaction,
  changes: readonly ObjectChange[],
): Promise<void> {
  const storedObjects = indexById(
    await new ObjectRepository(transaction.sql).findByIds(
      changes.map(change => change.after.id),
    ),
  );
  await transaction.saveObjects(
    changes.flatMap(change => {
      const current = storedObjects.get(change.after.id);
      if (current === undefined) {
        return [];
      }
      const deletedAt = resolveDeletedAt(
        current,
        change,
        transaction.currentTime,
      );
      return { ...applyChange(current, change), deletedAt };
    }),
  );
  const restoredIds = changes
    .filter(
      ({ before, after }) =>
        before.deletedAt !== null && after.deletedAt === null,
    )
    .map(({ after }) => after.id);
  await dropCyclicDependencies(transaction, restoredIds);
}
