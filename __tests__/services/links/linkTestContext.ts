import { createLinkId } from '../../../src/models/links';
import type { DataObject } from '../../../src/models/records';
import { dropCyclicDependencies } from '../../../src/services/links/dependencyCycles';
import { createBaseRecord } from '../../../src/services/objects/recordFactory';
import { createTestContext } from '../../support/createTestContext';

/** A test context with the tasks "A", "B" and "C". */
export async function createLinkTestContext() {
  const context = await createTestContext({ entitlement: 'full' });
  const { clock, createObject, dataStore, linkService } = context;
  const taskA = await createObject('task', 'A');
  const taskB = await createObject('task', 'B');
  const taskC = await createObject('task', 'C');

  /** Resolves to the number of dropped dependencies. */
  function restoreObjects(objects: DataObject[]) {
    return dataStore.runWrite(async transaction => {
      await transaction.saveObjects(
        objects.map(object => ({ ...object, deletedAt: null })),
      );
      return dropCyclicDependencies(
        transaction,
        objects.map(object => object.id),
      );
    });
  }

  /** Stores links without checking the rules, as sync does. */
  function storeLinks(pairs: [string, string][], kind: string) {
    clock.advanceTime(1000);
    return dataStore.runWrite(transaction =>
      transaction.saveLinks(
        pairs.map(([fromId, toId]) => ({
          ...createBaseRecord(
            createLinkId(fromId, toId, kind),
            clock.getTime(),
          ),
          fromId,
          toId,
          kind,
        })),
      ),
    );
  }

  /** Returns the title, origin and name of each relation. */
  async function listRelations(
    objectId: string,
    direction: 'outgoing' | 'incoming',
  ) {
    const page = await linkService.listRelationPage(objectId, direction, 0);
    return page.items.map(({ object, origin, name }) => [
      object.title,
      origin,
      name,
    ]);
  }

  return {
    ...context,
    taskA,
    taskB,
    taskC,
    restoreObjects,
    storeLinks,
    listRelations,
  };
}
