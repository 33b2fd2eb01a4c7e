import { randomUUID } from 'node:crypto';
import { MemoryServer } from '../../dev/memoryServer/MemoryServer';
import { startHttpServer } from '../../dev/memoryServer/startHttpServer';
import { MAX_OBJECT_BYTES } from '../../src/models/limits';
import {
  buildObject,
  createBaseRecord,
} from '../../src/services/objects/recordFactory';
import { serializePayload } from '../../src/services/sync/payloads';
import { PNG_BYTES } from '../support/sampleImage';
import { waitUntil } from '../support/waitUntil';
import {
  createContractClient,
  createRecord,
} from './support/createContractClient';
import { startRealServer } from './support/startRealServer';

const MEBIBYTE = 1024 * 1024;

describe.each([
  [
    'the in-memory server',
    () =>
      startHttpServer(
        new MemoryServer(),
        Number(process.env.CONTRACT_PORT ?? 0),
      ),
  ],
  ['the real server', () => startRealServer(process.env.CONTRACT_PORT)],
])('%s', (_name, startServer) => {
  let server;
  const createClient = () => createContractClient(server.url);

  beforeAll(async () => {
    server = await startServer();
  });

  afterAll(() => server?.stopServer());

  describe('catalogues', () => {
    test('lists the tutorials in order', async () => {
      const { api, session } = await createClient().signIn();

      const entries = await api.getCatalogue('tutorials', session);

      expect(entries.slice(0, 2)).toMatchObject([
        { id: 'first-universe' },
        { id: 'boards' },
      ]);
    });

    test('serves a video without a session', async () => {
      const { api } = createClient();

      const bytes = await api.downloadFile('/tutorials/boards.mp4');

      expect(Buffer.from(bytes).toString('ascii', 4, 8)).toBe('ftyp');
    });
  });

  describe('sign-in', () => {
    test('exchanges the link token for a free account', async () => {
      const { api, email, requestCode } = createClient();
      const { requestId, linkToken } = await requestCode();

      const { user } = await api.postJson('/auth/verify', {
        requestId,
        linkToken,
      });

      expect(user).toMatchObject({ email, entitlement: 'free' });
    });

    test('ignores the case of an address', async () => {
      const { email, signIn } = createClient();
      const first = await signIn();

      const second = await signIn(email.toUpperCase());

      expect(second.user.id).toBe(first.user.id);
    });

    test('refuses the link of another request', async () => {
      const { api, requestCode } = createClient();
      const { linkToken } = await requestCode();
      const { requestId } = await requestCode();

      const result = api.postJson('/auth/verify', { requestId, linkToken });

      await expect(result).rejects.toMatchObject({ code: 'invalid_code' });
    });

    test('refuses a used code', async () => {
      const { api, requestCode } = createClient();
      const { requestId, code } = await requestCode();
      await api.postJson('/auth/verify', { requestId, code });

      const result = api.postJson('/auth/verify', { requestId, code });

      await expect(result).rejects.toMatchObject({ code: 'request_expired' });
    });

    test.each(['deleteSession', 'deleteUser'])(
      '%s ends the token and its socket',
      async method => {
        const { api, session, openSocket, syncRecords } =
          await createClient().signIn();
        const { onClose } = await openSocket();

        await api[method](session);

        await waitUntil(() => onClose.mock.calls.length === 1);
        await expect(syncRecords()).rejects.toMatchObject({
          kind: 'unauthorized',
        });
      },
    );
  });

  describe('records', () => {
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

  describe('media', () => {
    test('lists the images that records use and it lacks', async () => {
      const { syncRecords, uploadMedia } = await createClient().signIn();
      const [uploadedKey, missingKey] = [randomUUID(), randomUUID()];
      await syncRecords([
        createRecord({ assetKeys: [uploadedKey, missingKey] }),
      ]);

      await uploadMedia(uploadedKey, PNG_BYTES);

      expect((await syncRecords()).missingAssetKeys).toEqual([missingKey]);
    });

    test('keeps the first upload of a key', async () => {
      const { uploadMedia, downloadMedia } = await createClient().signIn();
      const assetKey = randomUUID();
      await uploadMedia(assetKey, PNG_BYTES);

      await uploadMedia(assetKey, Uint8Array.of(...PNG_BYTES, 0));

      expect(await downloadMedia(assetKey)).toEqual([...PNG_BYTES]);
    });

    test('refuses a file that is no raster image', async () => {
      const { uploadMedia } = await createClient().signIn();

      await expect(
        uploadMedia(randomUUID(), Buffer.from('<svg/>')),
      ).rejects.toMatchObject({ code: 'unsupported_media_type' });
    });

    test('hides the image of another account', async () => {
      const owner = await createClient().signIn();
      const otherClient = await createClient().signIn();
      const assetKey = randomUUID();
      await owner.uploadMedia(assetKey, PNG_BYTES);

      await expect(otherClient.downloadMedia(assetKey)).rejects.toMatchObject({
        kind: 'notFound',
      });
    });
  });

  describe('purchases', () => {
    async function createBuyer() {
      const { api, session, ...device } = await createClient().signIn();
      const postReceipt = (receipt: string) =>
        api.postJson('/purchases', { store: 'google', receipt }, { session });
      return { ...device, postReceipt };
    }

    test.each([
      ['paid', 'full'],
      ['pending', 'free'],
      ['failed', 'free'],
    ])('responds to a %s receipt with %s', async (status, entitlement) => {
      const buyer = await createBuyer();

      const response = await buyer.postReceipt(
        `fake:${status}:${randomUUID()}`,
      );

      expect(response).toEqual({ status, entitlement });
    });

    test('tells connected devices to sync the entitlement', async () => {
      const buyer = await createBuyer();
      const { onMessage } = await buyer.openSocket();

      await buyer.postReceipt(`fake:paid:${randomUUID()}`);

      await waitUntil(() => onMessage.mock.calls.length > 0);
      expect((await buyer.syncRecords()).entitlement).toBe('full');
    });

    test('refuses a receipt that another account has used', async () => {
      const receipt = `fake:paid:${randomUUID()}`;
      await (await createBuyer()).postReceipt(receipt);

      const result = (await createBuyer()).postReceipt(receipt);

      await expect(result).rejects.toMatchObject({ code: 'receipt_used' });
    });

    test('refuses an unknown receipt', async () => {
      const result = (await createBuyer()).postReceipt('forged');

      await expect(result).rejects.toMatchObject({ code: 'invalid_receipt' });
    });
  });

  describe('topics', () => {
    async function createTopic(name: string, values: string[]) {
      const topic = (await createClient().signIn()).getTopic(name);
      for (const value of values) {
        await topic.pushMessage(value);
      }
      return topic;
    }

    test('fetches the newest messages, oldest first', async () => {
      const topic = await createTopic('inbox', ['a', 'b', 'c']);

      expect(await topic.fetchValues(2)).toEqual(['b', 'c']);
    });

    test('retains the newest messages when shrinking', async () => {
      const topic = await createTopic('inbox', ['a', 'b', 'c']);

      expect(await topic.shrinkTopic(1)).toEqual({ deletedCount: 2 });
      expect(await topic.fetchValues()).toEqual(['c']);
    });

    test('accepts a name with the reserved characters of a URL', async () => {
      const topic = await createTopic('Café/push 50%2F..?a#b', ['a']);

      expect(await topic.pushMessage('b')).toEqual({ messageCount: 2 });
    });

    test.each([
      ['invalid_request', 'a/../b', 'a'],
      ['invalid_request', 'inbox', 'a\0'],
      ['content_too_large', 'inbox', 'a'.repeat(65_537)],
    ])('responds with %s to a bad push to %j', async (code, name, value) => {
      await expect(createTopic(name, [value])).rejects.toMatchObject({ code });
    });

    test('hides the topic of another account', async () => {
      await createTopic('inbox', ['a']);

      const topic = await createTopic('inbox', []);

      expect(await topic.fetchValues()).toEqual([]);
    });
  });
});
