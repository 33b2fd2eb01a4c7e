import { z } from 'zod';
import { MemoryServer } from '../../../dev/memoryServer/MemoryServer';
import {
  createSignedInDevice,
  createTestDevice,
} from '../../support/createSyncContext';

const BUNDLED_ENTRY = { id: 'boards', title: 'Bundled' };
const SERVER_ENTRY = { id: 'maps', title: 'From the server' };

const catalogue = {
  name: 'tutorials' as const,
  entrySchema: z.object({ id: z.string(), title: z.string() }),
  loadBundledEntries: () => [BUNDLED_ENTRY],
};

async function createCatalogueContext() {
  const device = await createSignedInDevice();

  /** Refreshes both catalogues from a server that answers with `data`. */
  async function refreshWith(data: unknown) {
    const sendResponse = async config => ({ status: 200, config, data });
    device.httpAdapter
      .mockImplementationOnce(sendResponse)
      .mockImplementationOnce(sendResponse);
    await device.catalogueService.refreshCatalogues();
  }

  return {
    server: device.server,
    device,
    refreshWith,
    listEntries: () => device.catalogueService.listEntries(catalogue),
    listRequestUrls: () =>
      device.httpAdapter.mock.calls.map(([{ url }]) => url),
  };
}

test('makes no request while signed out', async () => {
  const device = await createTestDevice(new MemoryServer());

  await device.catalogueService.refreshCatalogues();

  expect(device.httpAdapter).not.toHaveBeenCalled();
});

test('requests each catalogue once within six hours', async () => {
  const { device, listRequestUrls } = await createCatalogueContext();
  await device.catalogueService.refreshCatalogues();
  device.clock.advanceTime(6 * 3_600_000 - 1);

  await device.catalogueService.refreshCatalogues();

  expect(listRequestUrls()).toEqual(['/templates', '/tutorials']);
});

test('keeps the server’s entries across a restart', async () => {
  const { device, refreshWith, listEntries } = await createCatalogueContext();
  await refreshWith({ entries: [SERVER_ENTRY] });

  await device.restartApp();

  expect(await listEntries()).toEqual([SERVER_ENTRY, BUNDLED_ENTRY]);
});

test('prefers the server’s version of a bundled entry', async () => {
  const { refreshWith, listEntries } = await createCatalogueContext();

  await refreshWith({ entries: [{ id: 'boards', title: 'Updated' }] });

  expect(await listEntries()).toEqual([{ id: 'boards', title: 'Updated' }]);
});

test('ignores only the invalid entries', async () => {
  const { refreshWith, listEntries } = await createCatalogueContext();

  await refreshWith({ entries: [null, { id: 'boards' }, SERVER_ENTRY] });

  expect(await listEntries()).toEqual([SERVER_ENTRY, BUNDLED_ENTRY]);
});

test.each([
  ['a proxy’s page', '<html>'],
  ['an empty body', null],
  [
    'a catalogue too large to store',
    { entries: [{ id: 'maps', title: 'x'.repeat(600_000) }] },
  ],
])('lists the bundled entries after %s', async (_name, body) => {
  const { refreshWith, listEntries } = await createCatalogueContext();

  await refreshWith(body);

  expect(await listEntries()).toEqual([BUNDLED_ENTRY]);
});

test('keeps the cache when the server fails', async () => {
  const { server, device, refreshWith, listEntries } =
    await createCatalogueContext();
  await refreshWith({ entries: [SERVER_ENTRY] });
  device.clock.advanceTime(6 * 3_600_000);
  server.setSwitches({ refusalStatus: 500 });

  await device.catalogueService.refreshCatalogues();

  expect(await listEntries()).toEqual([SERVER_ENTRY, BUNDLED_ENTRY]);
});

test('returns to the bundled entries after sign-out', async () => {
  const { device, refreshWith, listEntries } = await createCatalogueContext();
  await refreshWith({ entries: [SERVER_ENTRY] });
  await device.accountService.signOut();

  await device.catalogueService.refreshCatalogues();

  expect(await listEntries()).toEqual([BUNDLED_ENTRY]);
});
