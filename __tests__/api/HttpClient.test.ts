import { CanceledError } from 'axios';
import { ApiClient } from '../../src/api/ApiClient';
import { HttpClient } from '../../src/api/HttpClient';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Sends a request that the server never answers. */
function sendUnansweredRequest() {
  const httpAdapter = jest.fn(
    ({ signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new CanceledError())),
      ),
  );
  const onError = jest.fn();
  new HttpClient({ httpAdapter })
    .sendRequest({ url: '/me' }, {})
    .catch(onError);
  return {
    onError,
    reportProgress: () => httpAdapter.mock.calls[0][0].onUploadProgress(),
  };
}

test.each([
  [19_999, []],
  [20_000, ['timeout']],
])(
  'after %d ms without progress the errors are %j',
  async (elapsedMs, expected) => {
    const { onError } = sendUnansweredRequest();

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(onError.mock.calls.map(([error]) => error.kind)).toEqual(expected);
  },
);

test('progress restarts the timeout', async () => {
  const { onError, reportProgress } = sendUnansweredRequest();
  await jest.advanceTimersByTimeAsync(15_000);

  reportProgress();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(onError).not.toHaveBeenCalled();
});

test('a 200 response that is not JSON is a server error', async () => {
  const api = new ApiClient({
    httpAdapter: async () => ({ status: 200, data: '<html>' }),
  });

  const result = api.postJson('/sync', { cursor: null, records: [] });

  await expect(result).rejects.toMatchObject({ kind: 'server' });
});
