import {
  countEventsByDay,
  listAgendaItems,
} from '../../../src/services/calendar/agenda';
import {
  getMonthIndex,
  getMonthRange,
  listWeeks,
} from '../../../src/services/calendar/months';
import {
  createCalendarContext,
  TIME_ZONES,
  type CalendarContext,
} from '../../support/createCalendarContext';
import { explainQueryPlans } from '../../support/explainQueryPlans';
import { setTimeZone } from '../../support/setTimeZone';

const MAY = { firstDay: '2027-05-01', lastDay: '2027-05-31' };

function listMayEvents({ calendarService, calendar }: CalendarContext) {
  return calendarService.listEvents({ calendarId: calendar.id, ...MAY });
}

async function listMarkedDays(context: CalendarContext) {
  const countsByDay = countEventsByDay(await listMayEvents(context), MAY);
  return [...countsByDay].filter(([, count]) => count > 0).map(([day]) => day);
}

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  test('an all-day event on 12 May is on 12 May', async () => {
    const context = await createCalendarContext();
    await context.createEvent('Fair', {
      start: '2027-05-12',
      end: '2027-05-12',
    });

    expect(await listMarkedDays(context)).toEqual(['2027-05-12']);
  });

  test('a month starts and ends at local midnight', async () => {
    const context = await createCalendarContext();
    for (const time of [
      '04-30T23:59',
      '05-01T00:00',
      '05-31T23:59',
      '06-01T00:00',
    ]) {
      await context.createEvent(time, {
        start: new Date(`2027-${time}`).toISOString(),
      });
    }

    expect(await listMayEvents(context)).toMatchObject([
      { title: '05-01T00:00' },
      { title: '05-31T23:59' },
    ]);
  });
});

test.each(['2027-04-30', '2027-04-10', '2026-09-01', '1990-01-01'])(
  'an event from %s to 2 May marks each of its days in May',
  async start => {
    const context = await createCalendarContext();
    await context.createEvent('Lease', { start, end: '2027-05-02' });

    expect(await listMarkedDays(context)).toEqual(['2027-05-01', '2027-05-02']);
  },
);

test('a moved event marks only its new day', async () => {
  const context = await createCalendarContext();
  const event = await context.createEvent('Fair', { start: '2027-05-12' });

  await context.updateFields(event.id, { start: '2027-05-20' });

  expect(await listMarkedDays(context)).toEqual(['2027-05-20']);
});

test('a deleted event leaves the month', async () => {
  const context = await createCalendarContext();
  const event = await context.createEvent('Fair', { start: '2027-05-12' });

  await context.trashService.deleteObjects([event.id]);

  expect(await listMayEvents(context)).toEqual([]);
});

test('a month omits the events of other calendars', async () => {
  const context = await createCalendarContext();
  const otherCalendar = await context.createObject('calendar', 'Home');
  await context.createObject('event', 'Fair', {
    containerId: otherCalendar.id,
    fields: { start: '2027-05-12' },
  });

  expect(await listMayEvents(context)).toEqual([]);
});

test('the agenda lists all-day events first, then the others by time', async () => {
  const context = await createCalendarContext();
  await context.createEvent('Train', {
    start: '2027-05-12T22:00:00.000Z',
    end: '2027-05-13T06:00:00.000Z',
  });
  await context.createEvent('Lunch', {
    start: '2027-05-12T12:00:00.000Z',
    end: '2027-05-12T13:00:00.000Z',
  });
  await context.createEvent('Party', {
    start: '2027-05-11T20:00:00.000Z',
    end: '2027-05-12T01:00:00.000Z',
  });
  await context.createEvent('Fair', { start: '2027-05-12' });

  expect(
    listAgendaItems(await listMayEvents(context), '2027-05-12'),
  ).toMatchObject([
    { title: 'Fair', segment: 'allDay' },
    { title: 'Party', segment: 'end' },
    { title: 'Lunch', segment: 'whole' },
    { title: 'Train', segment: 'start' },
  ]);
});

test('a month is read from index ranges that are bounded at both ends', async () => {
  const context = await createCalendarContext();

  expect(
    await explainQueryPlans(context, () => listMayEvents(context)),
  ).toEqual([
    expect.stringContaining(
      'event_ranges_by_start (container_id=? AND max_duration=? AND start_time>? AND start_time<?)',
    ),
  ]);
});

test('two months after December 2027 is a February of 29 days', () => {
  expect(getMonthRange(getMonthIndex('2027-12-31') + 2)).toEqual({
    firstDay: '2028-02-01',
    lastDay: '2028-02-29',
  });
});

test.each([
  [1, '2027-04-26', '2027-06-06'],
  [0, '2027-04-25', '2027-06-05'],
  [6, '2027-05-01', '2027-06-04'],
])(
  'with firstDayOfWeek %i, the weeks of May run from %s to %s',
  (firstDayOfWeek, firstDay, lastDay) => {
    const days = listWeeks(MAY, firstDayOfWeek).flat();

    expect([days[0], days.at(-1)]).toEqual([firstDay, lastDay]);
  },
);
