import { FreeLimitError } from '../../../src/models/errors';
import { createTestContext } from '../../support/createTestContext';
import { storeCustomType } from '../../support/universeContent';

function createTextField(key: string) {
  return { key, label: key, kind: 'text' as const, options: [] };
}

async function createClientContext() {
  const context = await createTestContext();
  const target = await context.createUniverse('Home');
  const type = await storeCustomType(context, {
    fields: [createTextField('contact')],
  });
  const client = await context.createObject(type.id, 'Kiln');
  const selectClientType = () =>
    context.selectRows(
      'SELECT name, object_types.universe_id FROM objects JOIN object_types ON object_types.id = type_id',
    );
  return { context, target, type, client, selectClientType };
}

describe('duplicateObject', () => {
  test('copies the content under a new id', async () => {
    const { createObject, objectTransferService } = await createTestContext();
    const task = await createObject('task', 'Shop', {
      fields: { status: 'doing' },
      body: { text: 'rice' },
    });

    const copy = await objectTransferService.duplicateObject(
      task.id,
      'Shop copy',
    );

    expect(copy).toMatchObject({
      title: 'Shop copy',
      fields: { status: 'doing' },
      body: { text: 'rice' },
    });
    expect(copy.id).not.toBe(task.id);
  });

  test('copies links but not backlinks', async () => {
    const { createObjects, linkService, objectTransferService, selectRows } =
      await createTestContext();
    const [original, target, source] = await createObjects('task', 3);
    await linkService.createLink(original.id, target.id, 'depends-on');
    await linkService.createLink(source.id, original.id, 'reference');

    const copy = await objectTransferService.duplicateObject(
      original.id,
      'Copy',
    );

    expect(
      await selectRows(
        'SELECT to_id, kind FROM links WHERE ? IN (from_id, to_id)',
        [copy.id],
      ),
    ).toEqual([{ to_id: target.id, kind: 'depends-on' }]);
  });

  test('copies contained objects into the copy', async () => {
    const { createObject, objectTransferService, selectRows } =
      await createTestContext();
    const container = await createObject('text', 'Invoices');
    await createObject('record', 'Row', { containerId: container.id });

    const copy = await objectTransferService.duplicateObject(
      container.id,
      'Copy',
    );

    expect(
      await selectRows('SELECT title FROM objects WHERE container_id = ?', [
        copy.id,
      ]),
    ).toEqual([{ title: 'Row' }]);
  });

  test('respects the free limit', async () => {
    const { createObjects, objectTransferService } = await createTestContext();
    const [task] = await createObjects('task', 50);

    await expect(
      objectTransferService.duplicateObject(task.id, 'Copy'),
    ).rejects.toThrow(FreeLimitError);
  });
});

describe('moveObject', () => {
  test('moves contained objects with their container', async () => {
    const { context, target, client } = await createClientContext();
    await context.createObject('record', 'Row', { containerId: client.id });

    await context.objectTransferService.moveObject(client.id, target.id);

    expect(
      await context.selectRows('SELECT DISTINCT universe_id FROM objects'),
    ).toEqual([{ universe_id: target.id }]);
  });

  test('rejects a contained object', async () => {
    const { context, target, client } = await createClientContext();
    const row = await context.createObject('record', 'Row', {
      containerId: client.id,
    });

    await expect(
      context.objectTransferService.moveObject(row.id, target.id),
    ).rejects.toMatchObject({ messageKey: 'editor.containedMove' });
  });

  test('copies a custom type to the target universe', async () => {
    const { context, target, client, selectClientType } =
      await createClientContext();

    await context.objectTransferService.moveObject(client.id, target.id);

    expect(await selectClientType()).toEqual([
      { name: 'Client', universe_id: target.id },
    ]);
  });

  test('numbers the copied type when a different type has its name', async () => {
    const { context, target, client, selectClientType } =
      await createClientContext();
    await storeCustomType(context, {
      universeId: target.id,
      fields: [createTextField('phone')],
    });

    await context.objectTransferService.moveObject(client.id, target.id);

    expect(await selectClientType()).toEqual([
      { name: 'Client 2', universe_id: target.id },
    ]);
  });

  test('reuses the original type when the object moves back', async () => {
    const { context, target, type, client } = await createClientContext();
    await context.objectTransferService.moveObject(client.id, target.id);

    await context.objectTransferService.moveObject(
      client.id,
      context.universe.id,
    );

    expect(await context.objectService.findObject(client.id)).toMatchObject({
      typeId: type.id,
    });
  });

  test('changes nothing when the target universe is full', async () => {
    const { context, target, client } = await createClientContext();
    await context.createObjects('task', 50, target.id);

    await expect(
      context.objectTransferService.moveObject(client.id, target.id),
    ).rejects.toThrow(FreeLimitError);

    expect(await context.objectService.findObject(client.id)).toEqual(client);
    expect(await context.customTypeService.listAllTypes()).toHaveLength(1);
  });
});
