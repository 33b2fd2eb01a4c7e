import { createTestContext } from '../../support/createTestContext';

test("newer objects of another universe do not displace a universe's own", async () => {
  const { createObject, createUniverse, objectService, universe } =
    await createTestContext();
  const { id: otherUniverseId } = await createUniverse('Home');
  await createObject('list', 'Reading');
  await createObject('list', 'Shopping', { universeId: otherUniverseId });

  const headers = await objectService.listRecentHeadersOfTypes(
    universe.id,
    ['list'],
    1,
  );

  expect(headers).toMatchObject([{ title: 'Reading' }]);
});

test('lists the most recently updated objects across the types', async () => {
  const { createObject, objectService, universe } = await createTestContext();
  await createObject('list', 'Reading');
  const { id } = await createObject('board', 'Jobs');
  await objectService.updateObject(id, board => ({ ...board, title: 'Work' }));

  const headers = await objectService.listRecentHeadersOfTypes(
    universe.id,
    ['list', 'board'],
    1,
  );

  expect(headers).toMatchObject([{ title: 'Work' }]);
});
