import { FreeLimitError } from '../../../src/models/errors';
import type { HierarchyBody } from '../../../src/models/outline';
import { addMembers } from '../../../src/services/containers/members';
import { addChildren } from '../../../src/services/hierarchies/hierarchyNodes';
import { createTestContext } from '../../support/createTestContext';

test('a new member past the free limit leaves the hierarchy unchanged', async () => {
  const { createObject, createObjects, dataStore, objectService } =
    await createTestContext();
  const hierarchy = await createObject('hierarchy', 'Plan');
  await createObjects('note', 49);

  const result = dataStore.runWrite(async transaction =>
    addMembers(
      transaction,
      await transaction.getLiveObject<HierarchyBody>(hierarchy.id),
      { kind: 'new', typeId: 'task', title: 'Proofs' },
      (body, objectIds) => addChildren(body, null, objectIds),
    ),
  );

  await expect(result).rejects.toThrow(FreeLimitError);
  expect(await objectService.findObject(hierarchy.id)).toEqual(hierarchy);
});
