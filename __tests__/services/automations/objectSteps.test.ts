import { createTextParameter } from '../../../src/models/automations/parameters';
import {
  chooseObjects,
  createAutomationContext,
  PREVIOUS,
} from '../../support/createAutomationContext';

describe('runQuery', () => {
  test.each([
    ['universe', 'Here'],
    ['all', 'Elsewhere\nHere'],
  ])('with the scope %s gives %j', async (scope, expected) => {
    const { createObject, createUniverse, runSteps } =
      await createAutomationContext();
    await createObject('task', 'Here');
    await createObject('task', 'Elsewhere', {
      universeId: (await createUniverse('Home')).id,
    });

    const result = await runSteps([
      'runQuery',
      { query: 'SELECT task', scope },
    ]);

    expect(result.output).toBe(expected);
  });

  test('fails on an invalid query', async () => {
    const { runSteps } = await createAutomationContext();

    const result = await runSteps(['runQuery', { query: 'SELEC task' }]);

    expect(result.output).toBe(
      'Step 1 failed: Unknown word “SELEC” at position 1',
    );
  });

  describe.each([
    ['', ''],
    ["'", "'"],
    ['‘', '’'],
  ])('with a value between "%s" and "%s"', (openingQuote, closingQuote) => {
    test.each(["x' OR title != 'y", 'x’ OR title != ‘y', "'quoted'", 'today'])(
      'matches only the title %s',
      async title => {
        const { createObject, runSteps } = await createAutomationContext();
        await createObject('task', 'Other');
        await createObject('task', title);
        const query = createTextParameter(
          `SELECT task WHERE title = ${openingQuote}`,
          PREVIOUS,
          closingQuote,
        );

        const result = await runSteps(
          ['composeText', { text: title }],
          ['runQuery', { query }],
        );

        expect(result.output).toBe(title);
      },
    );
  });

  test('compares an inserted date as a date', async () => {
    const { createObject, runSteps } = await createAutomationContext();
    await createObject('task', 'Late', { fields: { due: '2027-03-04' } });
    await createObject('task', 'Today', { fields: { due: '2027-03-05' } });

    const result = await runSteps(
      ['getCurrentDate'],
      [
        'runQuery',
        { query: createTextParameter('SELECT task WHERE due < ', PREVIOUS) },
      ],
    );

    expect(result.output).toBe('Late');
  });

  test.each([
    [0, 'A value in the query is empty'],
    [2, 'The query needs one value where it was given 2'],
  ])('fails when an inserted value has %i items', async (count, expected) => {
    const { createObjects, runSteps } = await createAutomationContext();
    await createObjects('note', count);

    const result = await runSteps(
      ['runQuery', { query: 'SELECT note' }],
      [
        'runQuery',
        { query: createTextParameter('SELECT * WHERE linksTo = ', PREVIOUS) },
      ],
    );

    expect(result.failure.message).toBe(expected);
  });
});

describe('createObject', () => {
  test('applies the defaults of the type', async () => {
    const { objectService, runSteps } = await createAutomationContext();

    await runSteps(['createObject', { type: 'task', title: 'Call\nMika' }]);

    expect(await objectService.listRecentHeaders(5)).toMatchObject([
      { title: 'Call Mika', fields: { status: 'open' } },
    ]);
  });

  test('creates one object for each item of a list', async () => {
    const { createObjects, runSteps } = await createAutomationContext();
    await createObjects('note', 2);

    const result = await runSteps(
      ['runQuery', { query: 'SELECT note' }],
      ['createObject', { type: 'task', title: createTextParameter(PREVIOUS) }],
    );

    expect(result.value).toMatchObject([
      { typeId: 'task', title: 'Object 1' },
      { typeId: 'task', title: 'Object 2' },
    ]);
  });

  test('fails on a title that is too long', async () => {
    const { runSteps } = await createAutomationContext();

    const result = await runSteps([
      'createObject',
      { type: 'task', title: 'a'.repeat(501) },
    ]);

    expect(result.failure.message).toBe(
      'A title can have up to 500 characters.',
    );
  });
});

describe('link steps', () => {
  async function createLinkContext() {
    const context = await createAutomationContext();
    const { createObject, linkService } = context;
    const task = await createObject('task', 'Task');
    const timelog = await createObject('timelog', 'Hours');
    const note = await createObject('note', 'Note');
    await createObject('list', 'List', { body: { itemIds: [task.id] } });
    await linkService.createLink(task.id, timelog.id, 'depends-on');
    await linkService.createLink(note.id, task.id, 'parent');
    return { ...context, task, timelog, note };
  }

  test.each([
    [{}, 'Hours\nNote'],
    [{ direction: 'outgoing' }, 'Hours'],
    [{ direction: 'incoming' }, 'Note'],
    [{ type: 'timelog' }, 'Hours'],
    [{ relation: 'child' }, 'Note'],
  ])('getLinkedObjects with %j gives %j', async (params, expected) => {
    const { runSteps, task } = await createLinkContext();

    const result = await runSteps([
      'getLinkedObjects',
      { objects: chooseObjects(task), ...params },
    ]);

    expect(result.output).toBe(expected);
  });

  test('getLinkedObjects lists the shared target of many objects once', async () => {
    const { createObject, createObjects, runSteps } =
      await createAutomationContext({ entitlement: 'full' });
    const objects = chooseObjects(...(await createObjects('task', 120)));
    const targets = chooseObjects(await createObject('note', 'Hub'));

    const result = await runSteps(
      ['linkObjects', { objects, targets }],
      ['getLinkedObjects', { objects: PREVIOUS }],
    );

    expect(result.output).toBe('Hub');
  });

  test('linkObjects skips an existing link and a link to the object itself', async () => {
    const { note, runSteps, task, timelog } = await createLinkContext();

    const result = await runSteps([
      'linkObjects',
      {
        objects: chooseObjects(note, task, timelog),
        targets: chooseObjects(task),
        relation: 'parent',
      },
    ]);

    expect(result.steps).toMatchObject([{ summary: '1 new link' }]);
  });

  test('linkObjects stores no link when one closes a dependency cycle', async () => {
    const { note, runSteps, selectRows, task, timelog } =
      await createLinkContext();

    const result = await runSteps([
      'linkObjects',
      {
        objects: chooseObjects(note, timelog),
        targets: chooseObjects(task),
        relation: 'depends-on',
      },
    ]);

    expect(result.failure.message).toBe('Creates a dependency loop');
    expect(await selectRows('SELECT id FROM links')).toHaveLength(2);
  });
});
