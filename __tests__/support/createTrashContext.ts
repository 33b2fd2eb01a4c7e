import { MILLISECONDS_PER_DAY } from '../../src/models/dates';
import { createTestContext } from './createTestContext';
import { storeCustomType } from './universeContent';

export async function createTrashContext(
  ...options: Parameters<typeof createTestContext>
) {
  const context = await createTestContext(...options);

  function advanceDays(dayCount: number) {
    context.clock.advanceTime(dayCount * MILLISECONDS_PER_DAY);
  }

  async function createDeletedObject(
    ...input: Parameters<typeof context.createObject>
  ) {
    const object = await context.createObject(...input);
    await context.trashService.deleteObjects([object.id]);
    return object;
  }

  function createDeletedType(name: string) {
    return storeCustomType(context, {
      name,
      deletedAt: context.clock.getTime(),
    });
  }

  function deleteUniverse() {
    return context.universeService.deleteUniverse(context.universe.id);
  }

  async function listTrashTitles() {
    const { items } = await context.trashService.listPage(null);
    return items.map(entry => entry.title);
  }

  async function countRows(tableName: string) {
    const rows = await context.selectRows(`SELECT 1 FROM ${tableName}`);
    return rows.length;
  }

  return {
    ...context,
    advanceDays,
    countRows,
    createDeletedObject,
    createDeletedType,
    deleteUniverse,
    listTrashTitles,
  };
}
