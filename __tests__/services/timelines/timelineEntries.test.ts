import {
  isEntryVisible,
  listOrderedEntries,
  timelineType,
  type TimelineBody,
  type TimelineEntry,
} from '../../../src/models/objectTypes/timeline';
import {
  addTimelineObjects,
  createEntry,
  groupByMonth,
  listTimelineObjectIds,
  removeEntry,
  removeTimelineObjects,
  reverseOrder,
  saveEntry,
} from '../../../src/services/timelines/timelineEntries';
import { setTimeZone } from '../../support/setTimeZone';

const TEXT_ENTRY = { ...createEntry('text', '2027-03-05'), title: 'Lesson' };
const OBJECT_ENTRY = {
  ...createEntry('object', '2027-02-01'),
  objectId: 'task',
};
const MIXED_ENTRY = {
  ...createEntry('mixed', '2027-03-05T14:00:00.000Z'),
  text: 'Recital',
  objectId: 'note',
};

function createBody(...entries: TimelineEntry[]): TimelineBody {
  return { entries, order: 'newest' };
}

const BODY = createBody(TEXT_ENTRY, OBJECT_ENTRY, MIXED_ENTRY);

test.each([TEXT_ENTRY, OBJECT_ENTRY, MIXED_ENTRY])(
  'adds the $id entry',
  entry => {
    expect(saveEntry(createBody(), entry).entries).toEqual([entry]);
  },
);

test('rejects an entry with neither text nor an object', () => {
  expect(() => saveEntry(BODY, { ...TEXT_ENTRY, title: '  ' })).toThrow(
    'entry is empty',
  );
});

test('edits an entry', () => {
  const entry = { ...TEXT_ENTRY, date: '2026-12-24' };

  expect(saveEntry(createBody(TEXT_ENTRY), entry).entries).toEqual([entry]);
});

test('deletes an entry', () => {
  expect(removeEntry(BODY, 'object').entries).toEqual([
    TEXT_ENTRY,
    MIXED_ENTRY,
  ]);
});

test('lists the newest entry first', () => {
  expect(listOrderedEntries(BODY)).toEqual([
    MIXED_ENTRY,
    TEXT_ENTRY,
    OBJECT_ENTRY,
  ]);
});

test('lists the oldest entry first when reversed', () => {
  expect(listOrderedEntries(reverseOrder(BODY))).toEqual([
    OBJECT_ENTRY,
    TEXT_ENTRY,
    MIXED_ENTRY,
  ]);
});

test.each([
  ['America/Los_Angeles', '2027-05-01', '2027-05-01'],
  ['Asia/Kolkata', '2027-05-01', '2027-05-01'],
  ['Pacific/Auckland', '2027-04-30', '2027-04-01'],
  ['America/Los_Angeles', '2027-05-01T03:00:00.000Z', '2027-04-01'],
  ['Asia/Kolkata', '2027-04-30T18:45:00.000Z', '2027-05-01'],
  ['Pacific/Auckland', '2027-04-30T13:00:00.000Z', '2027-05-01'],
])('in %s, %s is in the month of %s', (timeZone, date, expected) => {
  setTimeZone(timeZone);

  expect(groupByMonth([createEntry('a', date)])[0].firstDay).toBe(expected);
});

test('groups the entries of one month', () => {
  expect(groupByMonth(listOrderedEntries(BODY))).toEqual([
    { firstDay: '2027-03-01', entries: [MIXED_ENTRY, TEXT_ENTRY] },
    { firstDay: '2027-02-01', entries: [OBJECT_ENTRY] },
  ]);
});

test('a deleted object hides only an entry without text', () => {
  expect(
    BODY.entries.filter(entry => isEntryVisible(entry, new Map())),
  ).toEqual([TEXT_ENTRY, MIXED_ENTRY]);
});

test('adds an object at most once for one date', () => {
  const body = addTimelineObjects(
    createBody(OBJECT_ENTRY),
    ['task', 'note', 'note'],
    '2027-02-01',
    () => 'new',
  );

  expect(body.entries).toEqual([
    OBJECT_ENTRY,
    { id: 'new', date: '2027-02-01', title: '', text: '', objectId: 'note' },
  ]);
});

test('lists the objects in the order of the timeline', () => {
  expect(listTimelineObjectIds(BODY)).toEqual(['note', 'task']);
});

test('removing objects keeps the text of their entries', () => {
  expect(removeTimelineObjects(BODY, ['task', 'note']).entries).toEqual([
    TEXT_ENTRY,
    { ...MIXED_ENTRY, objectId: null },
  ]);
});

test('a copy refers to the copied objects', () => {
  const body = timelineType.remapIds?.(BODY, id => `${id}-copy`);

  expect(body?.entries.map(entry => entry.objectId)).toEqual([
    null,
    'task-copy',
    'note-copy',
  ]);
});

test('converts the visible entries to Markdown', () => {
  expect(
    timelineType.convertToMarkdown(BODY, new Map([['note', 'Programme']])),
  ).toBe('- 5 Mar 2027, 14:00: Recital\n  Programme\n- 5 Mar 2027: Lesson');
});

test('the summary is the newest text, which no deleted object can change', () => {
  const body = createBody(TEXT_ENTRY, MIXED_ENTRY, {
    ...OBJECT_ENTRY,
    date: '2027-04-01',
  });

  expect(timelineType.getSummary(body)).toEqual({ excerpt: 'Recital' });
});
