import { randomUUID } from 'node:crypto';
import { MAX_OBJECT_BYTES } from '../../../src/models/limits';
import {
  buildObject,
  createBaseRecord,
} from '../../../src/services/objects/recordFactory';
import { serializePayload } from '../../../src/services/sync/payloads';
import { waitUntil } from '../../support/waitUntil';
import { createRecord } from '../support/createContractClient';
import { describeContract } from '../support/describeContract';

const MEBIBYTE = 1024 * 1024;

describeContract(createClient => {
  test('returns a pushed record unchanged', async () => {
    const { syncRecords } = await createClient().signIn();
    const record = createRecord({
      payload: '{ "é😀\\u0000',
      assetKeys: [randomUUID()],
    });
    await syncRecords([record]);

    expect((await syncRecords()).records).toEqual([record]);
  });

  test('stores nothing for a repeated push', async () => {
    const { syncRecords } = await createClient().signIn();
    const record = createRecord();
    const { cursor } = await syncRecords([record]);

    await syncRecords([record]);

    expect((await syncRecords([], cursor)).records).toEqual([]);
  });

  test('returns the loser of a conflict as a conflict record', async () => {
    const { syncRecords } = await createClient().signIn();
    const loser = createRecord();
    const { cursor } = await syncRecords([
      createRecord({ id: loser.id, updatedAt: 200, payload: '"second"' }),
    ]);

    const { records } = await syncRecords([loser], cursor);

    expect(records).toContainEqual({
      ...loser,
      kind: 'conflict',
      id: loser.revisionId,
      sourceRecordId: loser.id,
    });
  });

  test('pages after 500 records', async () => {
    const { syncRecords } = await createClient().signIn();
    const lastRecord = createRecord();
    await syncRecords(Array.from({ length: 500 }, () => createRecord()));
    await syncRecords([lastRecord]);

    const { cursor, hasMore } = await syncRecords();

    expect(hasMore).toBe(true);
    expect(await syncRecords([], cursor)).toMatchObject({
      records: [lastRecord],
      hasMore: false,
    });
  });

  test('accepts the largest object that the app stores', async () => {
    const { syncRecords } = await createClient().signIn();
    const object = buildObject(createBaseRecord(randomUUID(), 100), {
      universeId: randomUUID(),
      typeId: 'text',
    });
    const text = 'x'.repeat(MAX_OBJECT_BYTES - JSON.stringify(object).length);
    const payload = serializePayload('object', { ...object, body: { text } });

    const { rejectedRecords } = await syncRecords([createRecord(payload)]);

    expect(rejectedRecords).toEqual([]);
  });

  test('rejects only the oversized record of a page', async () => {
    const { syncRecords } = await createClient().signIn();
    const oversized = createRecord({ payload: 'x'.repeat(MEBIBYTE + 1) });
    const record = createRecord();

    const { rejectedRecords } = await syncRecords([oversized, record]);

    expect(rejectedRecords).toEqual([
      { kind: 'object', id: oversized.id, code: 'record_too_large' },
    ]);
    expect((await syncRecords()).records).toEqual([record]);
  });

  test.each([
    ['a NUL', [createRecord({ payload: '\0' })]],
    ['an id that is no UUID', [createRecord({ id: 'note-1' })]],
    ['the same id twice', new Array(2).fill(createRecord())],
  ])('refuses a page with %s', async (_description, records) => {
    const { syncRecords } = await createClient().signIn();

    await expect(syncRecords(records)).rejects.toMatchObject({
      kind: 'invalidRequest',
    });
  });

  test('resets a cursor that it did not issue to the account', async () => {
    const owner = await createClient().signIn();
    const otherClient = await createClient().signIn();
    const { cursor } = await owner.syncRecords([createRecord()]);

    await expect(otherClient.syncRecords([], cursor)).rejects.toMatchObject({
      kind: 'conflict',
      code: 'cursor_reset',
    });
  });

  test('sends a socket message after a commit', async () => {
    const { openSocket, syncRecords } = await createClient().signIn();
    const { onMessage } = await openSocket();

    await syncRecords([createRecord()]);
    await waitUntil(() => onMessage.mock.calls.length > 0);

    expect(onMessage).toHaveBeenCalledTimes(1);
  });
});
