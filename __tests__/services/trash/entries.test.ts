import { MILLISECONDS_PER_DAY } from '../../../src/models/dates';
import { countDaysLeft } from '../../../src/models/trash';
import { createTrashContext } from '../../support/createTrashContext';
import { explainQueryPlans } from '../../support/explainQueryPlans';

test('lists the latest deletion first', async () => {
  const context = await createTrashContext();
  const olderNote = await context.createObject('note', 'Deleted last');
  await context.createDeletedObject('note', 'Deleted first');
  context.advanceDays(1);
  await context.trashService.deleteObjects([olderNote.id]);

  expect(await context.listTrashTitles()).toEqual([
    'Deleted last',
    'Deleted first',
  ]);
});

test('lists a deleted universe as one entry', async () => {
  const context = await createTrashContext();
  await context.createObjects('note', 3);

  await context.deleteUniverse();

  const { items } = await context.trashService.listPage(null);
  expect(items).toMatchObject([
    { kind: 'universe', title: 'Studio', objectCount: 3 },
  ]);
});

test('keeps the entry of an object that was deleted before its universe', async () => {
  const context = await createTrashContext();
  await context.createObjects('note', 3);
  await context.createDeletedObject('note', 'Draft');
  context.advanceDays(1);

  await context.deleteUniverse();

  expect(await context.listTrashTitles()).toEqual(['Studio', 'Draft']);
  expect(await context.trashService.countEntries()).toBe(2);
});

test('pages through objects that were deleted together', async () => {
  const { trashService, createObjects } = await createTrashContext({
    entitlement: 'full',
  });
  const notes = await createObjects('note', 52);
  await trashService.deleteObjects(notes.map(note => note.id));

  const { nextCursor } = await trashService.listPage(null);

  expect(await trashService.listPage(nextCursor)).toMatchObject({
    items: [{ title: 'Object 2' }, { title: 'Object 1' }],
    nextCursor: null,
  });
});

test('bounds the index ranges by the universe and not by the cursor', async () => {
  const context = await createTrashContext();

  const [plan] = await explainQueryPlans(context, () =>
    context.trashService.listPage({ deletedAt: 1, rowId: 1 }),
  );

  expect(plan).toContain('(universe_id=? AND deleted_at>?)');
});

test.each([
  [-1, 30],
  [0.5, 30],
  [1, 29],
  [29.5, 1],
  [31, 1],
])('after %d days in Trash, %d days are left', (elapsedDayCount, expected) => {
  expect(countDaysLeft(0, elapsedDayCount * MILLISECONDS_PER_DAY)).toBe(
    expected,
  );
});
