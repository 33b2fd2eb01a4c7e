import { RecordNotFoundError } from '../../../src/models/errors';
import { RevisionRepository } from '../../../src/repositories/RevisionRepository';
import { createServices } from '../../../src/services/createServices';
import { createTestContext, START_TIME } from '../../support/createTestContext';

async function getRevision(dataStore, recordId) {
  const [revision] = await dataStore.runRead(sql =>
    new RevisionRepository(sql).findByIds([recordId]),
  );
  return revision;
}

const renameObject = object => ({ ...object, title: 'Renamed' });

describe('storing', () => {
  test('reads an object back whole after a restart', async () => {
    const { createObject, platform } = await createTestContext();
    const object = await createObject('record', "Hélène's 🎻", {
      fields: { Price: 3.75, Code: '00420', Tags: ['a', 'b'], Sold: false },
      body: { text: 'one\ntwo\0three' },
    });

    const { objectService } = await createServices(platform);

    expect(await objectService.findObject(object.id)).toEqual(object);
  });

  test('gives a new task the open status', async () => {
    const { createObject } = await createTestContext();

    const task = await createObject('task', 'Order proofs');

    expect(task.fields).toEqual({ status: 'open' });
  });

  test('keeps both of two concurrent updates', async () => {
    const { createObject, objectService } = await createTestContext();
    const { id } = await createObject('text', 'Draft');

    await Promise.all([
      objectService.updateObject(id, renameObject),
      objectService.updateObject(id, object => ({ ...object, isPinned: true })),
    ]);

    expect(await objectService.findObject(id)).toMatchObject({
      title: 'Renamed',
      isPinned: true,
    });
  });

  test('refuses to update a deleted object', async () => {
    const { createObject, objectService } = await createTestContext();
    const { id } = await createObject('text', 'Draft');
    await objectService.updateObject(id, object => ({
      ...object,
      deletedAt: START_TIME,
    }));

    await expect(objectService.updateObject(id, renameObject)).rejects.toThrow(
      RecordNotFoundError,
    );
  });
});

describe('validation', () => {
  test('accepts a title of 500 characters', async () => {
    const { createObject } = await createTestContext();

    const object = await createObject('text', '🎻'.repeat(500));

    expect(object.title).toBe('🎻'.repeat(500));
  });

  test('rejects a title of 501 characters', async () => {
    const { createObject } = await createTestContext();

    await expect(createObject('text', 'a'.repeat(501))).rejects.toMatchObject({
      messageKey: 'storage.titleTooLong',
    });
  });

  test('measures the size limit in bytes', async () => {
    const { createObject } = await createTestContext();

    const result = createObject('text', 'Long', {
      body: { text: '会'.repeat(340_000) },
    });

    await expect(result).rejects.toMatchObject({
      messageKey: 'storage.objectTooLarge',
    });
  });

  test('rejects a body that does not match the type', async () => {
    const { createObject } = await createTestContext();

    await expect(
      createObject('checklist', 'Packing', { body: { text: '' } }),
    ).rejects.toThrow('items');
  });

  test('rejects an unknown type id', async () => {
    const { createObject } = await createTestContext();

    await expect(createObject('recipe', 'Soup')).rejects.toThrow(
      'typeId=recipe',
    );
  });

  test.each(['', '   ', 'a'.repeat(61)])(
    'rejects the universe name %j',
    async name => {
      const { createUniverse } = await createTestContext();

      await expect(createUniverse(name)).rejects.toMatchObject({
        messageKey: 'storage.universeNameLength',
      });
    },
  );
});

describe('revisions', () => {
  test('marks a local write dirty', async () => {
    const { createObject, dataStore } = await createTestContext();

    const { id } = await createObject('text', 'Draft');

    expect(await getRevision(dataStore, id)).toMatchObject({
      kind: 'object',
      isDirty: true,
    });
  });

  test('takes a new revision id for each write', async () => {
    const { createObject, dataStore, objectService } =
      await createTestContext();
    const { id } = await createObject('text', 'Draft');
    const { revisionId } = await getRevision(dataStore, id);

    await objectService.updateObject(id, renameObject);

    expect((await getRevision(dataStore, id)).revisionId).not.toBe(revisionId);
  });

  test('advances updatedAt when the clock has gone back', async () => {
    const { clock, createObject, objectService } = await createTestContext();
    const { id } = await createObject('text', 'Draft');
    clock.advanceTime(-60_000);

    const updated = await objectService.updateObject(id, renameObject);

    expect(updated.updatedAt).toBe(START_TIME + 1);
  });

  test('records the write in the version vector', async () => {
    const { createObject, dataStore } = await createTestContext();

    const { id } = await createObject('text', 'Draft');

    const { deviceId, versionVector } = await getRevision(dataStore, id);
    expect(versionVector).toEqual({ [deviceId]: START_TIME });
  });
});

describe('change notifications', () => {
  test('names the object that a commit wrote', async () => {
    const { createObject, dataStore } = await createTestContext();
    const listener = jest.fn();
    dataStore.subscribeToChanges(listener);

    const { id } = await createObject('text', 'Draft');

    expect([...listener.mock.calls[0][0].objectIds]).toEqual([id]);
  });

  test('names an object that is no longer mentioned', async () => {
    const { createObject, dataStore, objectService } =
      await createTestContext();
    const client = await createObject('record', 'Client');
    const invoice = await createObject('record', 'Invoice', {
      fields: { For: { objectId: client.id } },
    });
    const listener = jest.fn();
    dataStore.subscribeToChanges(listener);

    await objectService.updateObject(invoice.id, object => ({
      ...object,
      fields: {},
    }));

    expect([...listener.mock.calls[0][0].relatedObjectIds]).toEqual([
      client.id,
    ]);
  });

  test('reports nothing for a failed write', async () => {
    const { createObject, dataStore } = await createTestContext();
    const listener = jest.fn();
    dataStore.subscribeToChanges(listener);

    await expect(createObject('text', 'a'.repeat(501))).rejects.toThrow();

    expect(listener).not.toHaveBeenCalled();
  });
});
