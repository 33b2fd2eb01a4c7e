import {
  getTotalDuration,
  timelogType,
} from '../../../src/models/objectTypes/timelog';
import {
  moveSession,
  removeSession,
  saveSession,
  startSession,
  stopSession,
  suggestSession,
  toggleSession,
} from '../../../src/services/timelogs/timelogSessions';

const parseTime = (time: string) => Date.parse(`2027-03-05T${time}Z`);

function createSession(id: string, start: string, end: string) {
  return { id, start: parseTime(start), end: parseTime(end) };
}

const NOW = parseTime('12:00');
const RUNNING = { sessions: [{ id: 'a', start: 1000 }] };
const STOPPED = { sessions: [{ id: 'a', start: 1000, end: 6000 }] };
const MORNING = {
  sessions: [
    createSession('closed', '09:00', '10:00:30'),
    { id: 'open', start: parseTime('11:00') },
  ],
};

test('start opens a session', () => {
  expect(startSession({ sessions: [] }, 1000, 'a')).toEqual(RUNNING);
});

test('start does nothing to a running timelog', () => {
  expect(startSession(RUNNING, 2000, 'b')).toBe(RUNNING);
});

test('stop closes the open session', () => {
  expect(stopSession(RUNNING, 6000)).toEqual(STOPPED);
});

test('stop does nothing to a stopped timelog', () => {
  expect(stopSession(STOPPED, 9000)).toBe(STOPPED);
});

test('stop never ends a session before its start', () => {
  expect(stopSession(RUNNING, 500).sessions[0].end).toBe(1000);
});

test('toggle starts a stopped timelog', () => {
  expect(toggleSession(STOPPED, 9000, 'b').sessions[1]).toEqual({
    id: 'b',
    start: 9000,
  });
});

test('toggle stops a running timelog', () => {
  expect(toggleSession(RUNNING, 6000, 'b')).toEqual(STOPPED);
});

test('the duration counts an open session until now', () => {
  expect(getTotalDuration(MORNING, NOW)).toBe(7_230_000);
});

test('adds a session that ends where another starts', () => {
  const session = createSession('new', '08:00', '09:00');

  expect(saveSession(MORNING, session, NOW).sessions).toEqual([
    ...MORNING.sessions,
    session,
  ]);
});

test('edits a session without an overlap with itself', () => {
  const session = createSession('closed', '08:30', '09:30');

  expect(saveSession(MORNING, session, NOW).sessions[0]).toEqual(session);
});

test.each([
  ['08:00', '07:00', 'must end after it starts'],
  ['08:00', '08:00', 'must end after it starts'],
  ['12:30', '13:00', 'in the future'],
  ['08:30', '09:30', 'otherSessionId=closed'],
  ['08:00', '10:30', 'otherSessionId=closed'],
  ['11:15', '11:30', 'otherSessionId=open'],
])('rejects a session from %s to %s: %s', (start, end, expected) => {
  expect(() =>
    saveSession(MORNING, createSession('new', start, end), NOW),
  ).toThrow(expected);
});

test('a session may start in the minute in which the previous one ended', () => {
  const body = saveSession(
    MORNING,
    createSession('new', '10:00', '10:30'),
    NOW,
  );

  expect(body.sessions[2]).toEqual(createSession('new', '10:00:30', '10:30'));
});

test('an edit does not reopen a session that was stopped meanwhile', () => {
  expect(saveSession(STOPPED, { id: 'a', start: 500 }, NOW).sessions).toEqual([
    { id: 'a', start: 500, end: 6000 },
  ]);
});

test('deletes a session', () => {
  expect(removeSession(STOPPED, 'a')).toEqual({ sessions: [] });
});

test('a moved session keeps its duration', () => {
  expect(moveSession(STOPPED.sessions[0], 2000).end).toBe(7000);
});

test('suggests the last hour that no session overlaps', () => {
  expect(suggestSession(MORNING, NOW, 'new')).toEqual(
    createSession('new', '08:00', '09:00'),
  );
});

test('converts sessions to Markdown', () => {
  const sessions = [
    { ...createSession('a', '09:00', '10:30'), text: 'Sketching' },
  ];

  expect(timelogType.convertToMarkdown({ sessions })).toBe(
    '- 5 Mar 2027, 09:00 – 5 Mar 2027, 10:30 (1:30:00) Sketching',
  );
});
