import { OperationCancelledError } from '../../../src/models/operations';
import {
  createTestContext,
  type TestContext,
} from '../../support/createTestContext';
import {
  createNoteFiles,
  createZipDocument,
  listStoredObjects,
} from '../../support/importFiles';
import { PNG_BYTES } from '../../support/sampleImage';

async function countStoredData(context: TestContext) {
  return {
    universeCount: (await context.universeService.listUniverses()).length,
    objectCount: (await listStoredObjects(context)).length,
    assetCount: (await context.assetService.listStoredKeys()).length,
  };
}

test('stores nothing when it is cancelled after its last object', async () => {
  let time = 0;
  const clock = { getTime: () => (time += 1000) };
  const context = await createTestContext({ platform: { clock } });
  const plan = await context.importService.planImport([
    createZipDocument({ 'A.md': '![[kiln.png]]', 'kiln.png': PNG_BYTES }),
  ]);
  const controller = new AbortController();
  const onProgress = jest
    .fn()
    .mockReturnValueOnce(undefined)
    .mockReturnValueOnce(undefined)
    .mockImplementationOnce(() => controller.abort());

  const result = context.importService.runImport(
    plan,
    { newUniverseName: 'Vault' },
    { signal: controller.signal, onProgress },
  );

  await expect(result).rejects.toThrow(OperationCancelledError);
  expect(await countStoredData(context)).toEqual({
    universeCount: 1,
    objectCount: 0,
    assetCount: 0,
  });
});

test('counts the objects of the destination toward the free limit', async () => {
  const { importService, createObjects, universe } = await createTestContext();
  await createObjects('note', 49);
  const plan = await importService.planImport([
    createZipDocument(createNoteFiles(3)),
  ]);

  const result = importService.runImport(plan, { universeId: universe.id });

  await expect(result).rejects.toMatchObject({
    violation: { resource: 'objects', requiredCount: 52 },
  });
});

test('rejects a destination that was deleted', async () => {
  const { importService, universeService, universe } =
    await createTestContext();
  const plan = await importService.planImport([
    createZipDocument(createNoteFiles(1)),
  ]);
  await universeService.deleteUniverse(universe.id);

  const result = importService.runImport(plan, { universeId: universe.id });

  await expect(result).rejects.toMatchObject({
    messageKey: 'storage.notFound',
  });
});
