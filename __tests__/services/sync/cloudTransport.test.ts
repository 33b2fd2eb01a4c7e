import { CloudTransport } from '../../../src/services/sync/CloudTransport';

const { signal } = new AbortController();

function createTransport() {
  const postJson = jest
    .fn()
    .mockResolvedValueOnce({ cursor: 'first', hasMore: true })
    .mockResolvedValue({ cursor: 'second', hasMore: false });
  const transport = new CloudTransport({ postJson }, { token: 'token' });
  return {
    postJson,
    exchangeRecords: (cursor, records = []) =>
      transport.exchangeRecords({ cursor, records }, signal),
    listRequests: () => postJson.mock.calls.map(([, request]) => request),
  };
}

test('requests the next page of a pull before it is asked for', async () => {
  const { exchangeRecords, listRequests } = createTransport();

  await exchangeRecords(null);

  expect(listRequests()).toEqual([
    { cursor: null, records: [] },
    { cursor: 'first', records: [] },
  ]);
});

test('returns a prefetched page without another request', async () => {
  const { exchangeRecords, postJson } = createTransport();
  await exchangeRecords(null);

  const page = await exchangeRecords('first');

  expect(page.cursor).toBe('second');
  expect(postJson).toHaveBeenCalledTimes(2);
});

test('does not end a pull with a prefetched page', async () => {
  const { exchangeRecords } = createTransport();
  await exchangeRecords(null);

  const page = await exchangeRecords('first');

  expect(page.hasMore).toBe(true);
});

test.each([
  ['another cursor', { cursor: null, records: [] }],
  ['records to push', { cursor: 'first', records: [{ id: 'note' }] }],
])('ignores the prefetched page for %s', async (_name, request) => {
  const { exchangeRecords, listRequests } = createTransport();
  await exchangeRecords(null);

  await exchangeRecords(request.cursor, request.records);

  expect(listRequests()[2]).toEqual(request);
});

test('reports a failed prefetch when its page is asked for', async () => {
  const { exchangeRecords, postJson } = createTransport();
  postJson.mockRejectedValueOnce(new Error('Connection reset'));
  await exchangeRecords(null);

  await expect(exchangeRecords('first')).rejects.toThrow('Connection reset');
});
