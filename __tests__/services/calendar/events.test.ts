import { listAllMatches } from '../../../dev/shared/listAllMatches';
import { EndBeforeStartError } from '../../../src/models/eventRange';
import { duplicateObject } from '../../../src/services/transfer/duplicateObject';
import { moveObject } from '../../../src/services/transfer/moveObject';
import { createCalendarContext } from '../../support/createCalendarContext';

async function createEventContext() {
  const context = await createCalendarContext();
  const event = await context.createEvent('Fair', {
    start: '2027-05-12',
    end: '2027-05-13',
  });
  return { ...context, event };
}

test.each([
  ['2027-05-12', '2027-05-11'],
  ['2027-05-12T10:00:00.000Z', '2027-05-12T09:59:00.000Z'],
  ['2027-05-12T10:00:00.000Z', '2027-05-11'],
])('rejects a new event from %s to %s', async (start, end) => {
  const { createEvent } = await createCalendarContext();

  await expect(createEvent('Fair', { start, end })).rejects.toThrow(
    EndBeforeStartError,
  );
});

test('rejects an update that moves only the start past the end', async () => {
  const { updateFields, event } = await createEventContext();

  await expect(updateFields(event.id, { start: '2027-05-14' })).rejects.toThrow(
    EndBeforeStartError,
  );
});

test('an event created without dates starts at the next full hour', async () => {
  const { createEvent } = await createCalendarContext();

  const event = await createEvent('Call', {});

  expect(event.fields).toEqual({
    start: '2027-03-05T13:00:00.000Z',
    end: '2027-03-05T14:00:00.000Z',
  });
});

test('a query finds an event by its start', async () => {
  const { queryService, createEvent } = await createEventContext();
  await createEvent('Call', { start: '2027-05-11T10:00:00.000Z' });

  const matches = await listAllMatches(queryService, {
    text: "SELECT event WHERE start >= '2027-05-12'",
    universeId: null,
  });

  expect(matches).toMatchObject([{ title: 'Fair' }]);
});

test('deleting a calendar deletes its events', async () => {
  const { trashService, calendar, listAllEvents } = await createEventContext();

  await trashService.deleteObjects([calendar.id]);

  expect(await listAllEvents()).toEqual([]);
});

test('restoring a calendar restores its events', async () => {
  const { trashService, calendar, listAllEvents } = await createEventContext();
  await trashService.deleteObjects([calendar.id]);

  await trashService.restoreObjects([calendar.id]);

  expect(await listAllEvents()).toMatchObject([{ containerId: calendar.id }]);
});

test('duplicating a calendar copies its events into the copy', async () => {
  const { dataStore, calendar, listAllEvents } = await createEventContext();

  const copy = await dataStore.runWrite(transaction =>
    duplicateObject(transaction, calendar.id, 'Copy'),
  );

  expect(await listAllEvents()).toMatchObject([
    { containerId: calendar.id },
    { containerId: copy.id },
  ]);
});

test('the copy of an event is in the same calendar', async () => {
  const { dataStore, calendar, event } = await createEventContext();

  const copy = await dataStore.runWrite(transaction =>
    duplicateObject(transaction, event.id, 'Copy'),
  );

  expect(copy.containerId).toBe(calendar.id);
});

test('a calendar moves to another universe with its events', async () => {
  const { dataStore, calendar, createUniverse, listAllEvents } =
    await createEventContext();
  const home = await createUniverse('Home');

  await dataStore.runWrite(transaction =>
    moveObject(transaction, calendar.id, home.id),
  );

  expect(await listAllEvents()).toMatchObject([
    { universeId: home.id, containerId: calendar.id },
  ]);
});

test('an event that moves to another universe leaves its calendar', async () => {
  const { dataStore, event, createUniverse, listAllEvents } =
    await createEventContext();
  const home = await createUniverse('Home');

  await dataStore.runWrite(transaction =>
    moveObject(transaction, event.id, home.id),
  );

  expect(await listAllEvents()).toMatchObject([
    { universeId: home.id, containerId: null },
  ]);
});
