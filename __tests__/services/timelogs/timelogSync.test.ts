import { createSyncContext } from '../../support/createSyncContext';

/** The phone starts the timelog at 13:00 and the tablet at 14:00, before they sync. */
async function startOnBothDevices() {
  const context = await createSyncContext();
  const { phone, tablet, universe, syncDevices } = context;
  const { id: timelogId } = await phone.objectService.createObject({
    universeId: universe.id,
    typeId: 'timelog',
    title: 'Hours',
  });
  await syncDevices();
  phone.clock.setTime(Date.parse('2027-03-05T13:00Z'));
  tablet.clock.setTime(Date.parse('2027-03-05T14:00Z'));
  await phone.timelogService.startTimelog(timelogId);
  await tablet.timelogService.startTimelog(timelogId);
  await syncDevices();
  return { ...context, timelogId };
}

test('the later of two offline starts is the only open session', async () => {
  const { phone, timelogId } = await startOnBothDevices();

  expect(await phone.objectService.findObject(timelogId)).toMatchObject({
    body: { sessions: [{ start: Date.parse('2027-03-05T14:00Z') }] },
  });
});

test('the earlier of two offline starts is kept as a conflict', async () => {
  const { phone } = await startOnBothDevices();

  expect(await phone.conflictService.listConflicts()).toMatchObject([
    { title: 'Hours', isFromThisDevice: true, isSeen: false },
  ]);
});
