import { createDirectoryContext } from '../../../support/createDirectoryContext';
import { addImage } from '../../../support/syncedImages';

/** The tablet is in the foreground. */
async function createPollingContext() {
  const context = await createDirectoryContext();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  context.tablet.syncService.startAutomaticSync();
  await jest.advanceTimersByTimeAsync(1);
  return context;
}

afterEach(() => jest.useRealTimers());

test('a new file is read within 15 seconds', async () => {
  const { tablet, note, pushTitle } = await createPollingContext();
  await pushTitle('Edited');

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await tablet.findTitle(note.id)).toBe('Edited');
});

test('an image that arrives after its record is read', async () => {
  const { phone, tablet, note } = await createPollingContext();
  const assetKey = await addImage(phone, note.id);
  await phone.syncNow();
  await jest.advanceTimersByTimeAsync(600_000);

  await phone.syncService.transferAssets();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await tablet.assetService.listStoredKeys()).toEqual([assetKey]);
});

test('polling stops in the background', async () => {
  const { tablet, note, pushTitle } = await createPollingContext();
  tablet.syncService.stopAutomaticSync();
  await pushTitle('Edited');

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await tablet.findTitle(note.id)).toBe('Draft');
});

test('polling an unchanged directory does not change the status', async () => {
  const { tablet } = await createPollingContext();
  const listener = jest.fn();
  tablet.syncService.subscribeToStatus(listener);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(listener).not.toHaveBeenCalled();
});

test('polling detects lost access', async () => {
  const { tablet } = await createPollingContext();
  tablet.platform.externalStorage.hasAccess = false;

  await jest.advanceTimersByTimeAsync(15_000);

  expect(tablet.syncService.getStatus().state).toBe('needsDirectory');
});

test('the server gets only the sign-in requests', async () => {
  const { tablet, note, getNewestKey } = await createPollingContext();

  await addImage(tablet, note.id);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getNewestKey()).toMatch(/\.png$/);
  expect(tablet.httpAdapter.mock.calls.map(([{ url }]) => url)).toEqual([
    '/auth/request',
    '/auth/verify',
  ]);
  expect(tablet.openSocket).not.toHaveBeenCalled();
});
