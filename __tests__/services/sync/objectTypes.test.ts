import { createSyncContext } from '../../support/createSyncContext';
import { setTimeZone } from '../../support/setTimeZone';

test('an event syncs to a time zone in which it starts after its last day', async () => {
  const { phone, tablet, universe, syncDevices } = await createSyncContext();
  setTimeZone('America/Denver');
  const event = await phone.objectService.createObject({
    universeId: universe.id,
    typeId: 'event',
    title: 'Glaze firing',
    fields: { start: '2027-03-02T01:00:00.000Z', end: '2027-03-01' },
  });
  setTimeZone('Asia/Tokyo');

  await syncDevices();

  expect(await tablet.findTitle(event.id)).toBe('Glaze firing');
});

test('a table shows the rows that two devices added concurrently', async () => {
  const { phone, tablet, universe, syncDevices } = await createSyncContext();
  const { id } = await phone.tableService.createTable({
    universeId: universe.id,
    title: 'Invoices',
    columns: [{ label: 'Job' }],
    rows: [],
  });
  await syncDevices();

  await phone.tableService.addRow(id, { title: 'Logo' });
  await tablet.tableService.addRow(id, { title: 'Menu' });
  await syncDevices();

  const { rows } = await phone.tableService.readTable(id);
  expect(rows.map(row => row.cells)).toEqual([['Menu'], ['Logo']]);
});

test('a timelog that one device started stops from another', async () => {
  const { phone, tablet, universe, syncDevices } = await createSyncContext();
  const { id } = await phone.objectService.createObject({
    universeId: universe.id,
    typeId: 'timelog',
  });
  await syncDevices();
  await tablet.timelogService.startTimelog(id);
  await syncDevices();

  // By the phone's clock, the session has not started yet.
  await phone.timelogService.stopTimelog(id);
  await syncDevices();

  expect(await tablet.timelogService.listRunningTimelogs(universe.id)).toEqual(
    [],
  );
});
