import {
  chooseObjects,
  createAutomationContext,
  PREVIOUS,
} from '../../support/createAutomationContext';
import { START_TIME } from '../../support/createTestContext';

const CLOSED_SESSION = { id: 'closed', start: 0, end: 5_400_000 };
const OPEN_SESSION = { id: 'open', start: START_TIME - 5000 };

describe('timelog steps', () => {
  async function createTimelogContext(sessions: object[]) {
    const context = await createAutomationContext();
    const timelog = await context.createObject('timelog', 'Hours', {
      body: { sessions },
    });
    return { ...context, timelog };
  }

  const STARTED_SESSION = { id: expect.any(String), start: START_TIME };
  const STOPPED_SESSION = { ...OPEN_SESSION, end: START_TIME };

  test.each([
    ['startTimelog', 'Started', [], [STARTED_SESSION]],
    ['startTimelog', 'Already running', [OPEN_SESSION], [OPEN_SESSION]],
    ['stopTimelog', 'Session 5 s', [OPEN_SESSION], [STOPPED_SESSION]],
    ['stopTimelog', 'Wasn’t running', [], []],
    ['toggleTimelog', 'Started', [], [STARTED_SESSION]],
    ['toggleTimelog', 'Session 5 s', [OPEN_SESSION], [STOPPED_SESSION]],
  ])('%s: %s', async (kind, summary, sessions, expectedSessions) => {
    const { readObject, runSteps, timelog } = await createTimelogContext(
      sessions,
    );

    const result = await runSteps([kind, { timelog: chooseObjects(timelog) }]);

    expect(result.steps).toMatchObject([{ summary }]);
    expect((await readObject(timelog)).body).toEqual({
      sessions: expectedSessions,
    });
  });

  test.each([
    ['hoursAndMinutes', '1 h 30 min'],
    ['hours', '1.5'],
    ['minutes', '90'],
    ['seconds', '5405'],
  ])('getTimelogDuration in %s gives %s', async (unit, expected) => {
    const { runSteps, timelog } = await createTimelogContext([
      CLOSED_SESSION,
      OPEN_SESSION,
    ]);

    const result = await runSteps([
      'getTimelogDuration',
      { timelog: chooseObjects(timelog), unit },
    ]);

    expect(result.output).toBe(expected);
  });

  test('getTimelogDuration adds up a list of timelogs', async () => {
    const { createObject, runSteps } = await createTimelogContext([
      CLOSED_SESSION,
    ]);
    await createObject('timelog', 'Other', {
      body: { sessions: [CLOSED_SESSION] },
    });

    const result = await runSteps(
      ['runQuery', { query: 'SELECT timelog' }],
      ['getTimelogDuration', { timelog: PREVIOUS }],
    );

    expect(result.output).toBe('3 h');
  });

  test('startTimelog succeeds on an empty list', async () => {
    const { runSteps } = await createAutomationContext();

    const result = await runSteps(
      ['runQuery', { query: 'SELECT timelog' }],
      ['startTimelog', { timelog: PREVIOUS }],
    );

    expect(result.steps[1]).toMatchObject({
      status: 'ok',
      summary: 'No objects',
    });
  });
});

describe('timeline steps', () => {
  async function createTimelineContext() {
    const context = await createAutomationContext();
    const tasks = await context.createObjects('task', 2);
    const timelineObject = await context.createObject('timeline', 'Project');
    const timeline = chooseObjects(timelineObject);
    await context.runSteps([
      'addToTimeline',
      { objects: chooseObjects(...tasks), timeline, date: '2027-04-01' },
    ]);
    const readBody = async () =>
      (await context.readObject(timelineObject)).body;
    return { ...context, tasks, timeline, readBody };
  }

  test('addToTimeline adds a dated entry for each object', async () => {
    const { readBody, tasks } = await createTimelineContext();

    expect(await readBody()).toMatchObject({
      entries: [
        { date: '2027-04-01', objectId: tasks[0].id },
        { date: '2027-04-01', objectId: tasks[1].id },
      ],
    });
  });

  test('addToTimeline defaults to the time of the run', async () => {
    const { readBody, runSteps, tasks, timeline } =
      await createTimelineContext();

    await runSteps([
      'addToTimeline',
      { objects: chooseObjects(tasks[0]), timeline },
    ]);

    expect(await readBody()).toHaveProperty(
      'entries.2.date',
      '2027-03-05T12:00:00.000Z',
    );
  });

  test('addToTimeline fails on text that is not a date', async () => {
    const { runSteps, tasks, timeline } = await createTimelineContext();

    const result = await runSteps(
      ['composeText', { text: 'soon' }],
      [
        'addToTimeline',
        { objects: chooseObjects(...tasks), timeline, date: PREVIOUS },
      ],
    );

    expect(result.output).toBe('Step 2 failed: “soon” isn’t a date');
  });

  test('getTimelineObjects omits deleted objects', async () => {
    const { deleteObject, runSteps, tasks, timeline } =
      await createTimelineContext();
    await deleteObject(tasks[0].id);

    const result = await runSteps(['getTimelineObjects', { timeline }]);

    expect(result.output).toBe('Object 2');
  });

  test('removeFromTimeline removes only the given objects', async () => {
    const { readBody, runSteps, tasks, timeline } =
      await createTimelineContext();

    await runSteps([
      'removeFromTimeline',
      { objects: chooseObjects(tasks[0]), timeline },
    ]);

    expect(await readBody()).toMatchObject({
      entries: [{ objectId: tasks[1].id }],
    });
  });
});

test.each([
  [{}, '5 Mar 2027'],
  [{ dayOffset: -5 }, '28 Feb 2027'],
  [{ precision: 'instant', dayOffset: 1 }, '6 Mar 2027, 12:00'],
  [
    { dayOffset: 1.5 },
    'Step 1 failed: “Days from today” needs a whole number from -10,000 to 10,000',
  ],
])('getCurrentDate with %j gives "%s"', async (params, expected) => {
  const { runSteps } = await createAutomationContext();

  const result = await runSteps(['getCurrentDate', params]);

  expect(result.output).toBe(expected);
});
