import { createSyncContext } from '../../support/createSyncContext';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function createAutomaticContext() {
  const context = await createSyncContext();
  // The jitter then leaves each delay at its maximum.
  jest.spyOn(Math, 'random').mockReturnValue(1);
  context.phone.syncService.startAutomaticSync();
  context.tablet.syncService.startAutomaticSync();
  await jest.advanceTimersByTimeAsync(0);
  context.phone.httpAdapter.mockClear();
  return context;
}

test.each([
  [999, 'Draft'],
  [1000, 'Edited'],
])(
  '%d ms after an edit the other device shows %j',
  async (elapsedMs, expected) => {
    const { phone, tablet, note } = await createAutomaticContext();

    await phone.renameObject(note.id, 'Edited');
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(await tablet.findTitle(note.id)).toBe(expected);
  },
);

test('an idle device makes no request', async () => {
  const { phone } = await createAutomaticContext();

  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(phone.httpAdapter).not.toHaveBeenCalled();
});

test('an offline device counts its edits and makes no request', async () => {
  const { phone, note } = await createAutomaticContext();
  phone.networkStatus.setOnline(false);

  await phone.renameObject(note.id, 'Edited');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.syncService.getStatus()).toMatchObject({
    state: 'offline',
    pendingCount: 1,
  });
  expect(phone.httpAdapter).not.toHaveBeenCalled();
});

test('pushes at once on reconnect', async () => {
  const { phone, tablet, note } = await createAutomaticContext();
  phone.networkStatus.setOnline(false);
  await phone.renameObject(note.id, 'Edited');

  phone.networkStatus.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(await tablet.findTitle(note.id)).toBe('Edited');
});

test.each([
  [1900, 1],
  [2000, 2],
  [5900, 2],
  [6000, 3],
  [14_000, 4],
])(
  '%d ms after a failure it has made %d attempts',
  async (elapsedMs, expected) => {
    const { server, phone } = await createAutomaticContext();
    server.setSwitches({ refusalStatus: 500 });

    await phone.syncNow();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(phone.httpAdapter).toHaveBeenCalledTimes(expected);
  },
);

test('the socket reconnects after an outage', async () => {
  const { server, phone, tablet, note } = await createAutomaticContext();
  server.setSwitches({ isOffline: true });
  await phone.renameObject(note.id, 'Edited');
  await jest.advanceTimersByTimeAsync(10_000);

  server.setSwitches({ isOffline: false });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await tablet.findTitle(note.id)).toBe('Edited');
});

test('runs do not overlap', async () => {
  const { server, phone } = await createAutomaticContext();
  server.setSwitches({ delayMs: 5000 });
  phone.syncNow();
  await jest.advanceTimersByTimeAsync(1000);

  phone.syncNow();
  await jest.advanceTimersByTimeAsync(1000);

  expect(phone.httpAdapter).toHaveBeenCalledTimes(1);
});
