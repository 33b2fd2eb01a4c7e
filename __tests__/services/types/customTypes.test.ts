import { createTypeContext } from '../../support/createTypeContext';

test.each([
  ['', 'fields.errors.emptyName'],
  ['client', 'fields.errors.duplicateType'],
  ['Task', 'fields.errors.duplicateType'],
])('rejects the type name "%s"', async (name, messageKey) => {
  const { createType } = await createTypeContext();

  await expect(createType(name)).rejects.toMatchObject({ messageKey });
});

test('accepts a name that another universe uses', async () => {
  const { customTypeService, createType, createUniverse } =
    await createTypeContext();
  const home = await createUniverse('Home');

  await createType('Client', home.id);

  expect(await customTypeService.listAllTypes()).toHaveLength(2);
});

test('deleting a type moves its objects to Trash', async () => {
  const { customTypeService, objectService, clock, typeId, createClient } =
    await createTypeContext();
  const objectId = await createClient('12');

  await customTypeService.deleteType(typeId);

  expect(await objectService.findObject(objectId)).toMatchObject({
    deletedAt: clock.getTime(),
  });
});

test('restoring a type restores only the objects that were deleted with it', async () => {
  const context = await createTypeContext();
  const { customTypeService, typeId, createClient } = context;
  const earlierId = await createClient('1');
  const laterId = await createClient('2');
  await context.trashService.deleteObjects([earlierId]);
  context.clock.advanceTime(1000);
  await customTypeService.deleteType(typeId);

  await customTypeService.restoreType(typeId);

  expect(
    await context.objectService.listLiveHeaders([earlierId, laterId]),
  ).toMatchObject([{ id: laterId }]);
});

test('restoring an object restores its deleted type', async () => {
  const { customTypeService, trashService, typeId, createClient, readType } =
    await createTypeContext();
  const objectId = await createClient('12');
  await customTypeService.deleteType(typeId);

  await trashService.restoreObjects([objectId]);

  expect(await readType()).toMatchObject({ deletedAt: null });
});

test('a restored type gets a number when its name has been taken', async () => {
  const { customTypeService, typeId, createType, readType } =
    await createTypeContext();
  await customTypeService.deleteType(typeId);
  await createType('Client');

  await customTypeService.restoreType(typeId);

  expect(await readType()).toMatchObject({ name: 'Client 2' });
});
