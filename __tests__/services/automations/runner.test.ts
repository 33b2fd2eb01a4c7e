import { createTextParameter } from '../../../src/models/automations/parameters';
import { VersionRepository } from '../../../src/repositories/VersionRepository';
import {
  chooseObjects,
  createAutomationContext,
  PREVIOUS,
  referToStep,
  TRIGGER,
} from '../../support/createAutomationContext';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Fakes only the timers that the run's deadline uses. */
function installFakeTimers() {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
}

test('passes values from the previous step and from an earlier one', async () => {
  const { runSteps } = await createAutomationContext();

  const result = await runSteps(
    ['composeText', { text: 'one' }],
    ['composeText', { text: 'two' }],
    [
      'composeText',
      { text: createTextParameter(referToStep(1), ' and ', PREVIOUS) },
    ],
  );

  expect(result).toMatchObject({ status: 'ok', output: 'one and two' });
});

test('passes the trigger object to a step', async () => {
  const { automationService, createAutomation, createObject } =
    await createAutomationContext();
  const task = await createObject('task', 'Glaze');
  const automation = await createAutomation(
    [['composeText', { text: createTextParameter('Began ', TRIGGER) }]],
    { kind: 'typeButton', typeId: 'task' },
  );

  const result = await automationService.runAutomation(automation.id, [
    task.id,
  ]);

  expect(result.output).toBe('Began Glaze');
});

test('fails when a step needs a trigger object that the run lacks', async () => {
  const { automationService, createAutomation } =
    await createAutomationContext();
  const automation = await createAutomation(
    [['countItems', { value: TRIGGER }]],
    { kind: 'typeButton', typeId: 'task' },
  );

  const result = await automationService.runAutomation(automation.id);

  expect(result.output).toBe(
    'Step 1 failed: “Value” needs the object of a button or a drop',
  );
});

describe('when step 2 of 3 fails', () => {
  async function runFailingSteps() {
    const context = await createAutomationContext();
    const result = await context.runSteps(
      ['createObject', { type: 'task', title: 'Before' }],
      ['pasteFromClipboard'],
      ['createObject', { type: 'task', title: 'After' }],
    );
    return { ...context, result };
  }

  test('reports the status of each step', async () => {
    const { result } = await runFailingSteps();

    expect(result.steps.map(step => step.status)).toEqual([
      'ok',
      'failed',
      'skipped',
    ]);
  });

  test('keeps only the effect of the earlier step', async () => {
    const { selectRows } = await runFailingSteps();

    expect(await selectRows('SELECT title FROM objects')).toEqual([
      { title: 'Before' },
    ]);
  });

  test('logs the step number and the message', async () => {
    const { automationService } = await runFailingSteps();

    expect(await automationService.listLatestRuns()).toMatchObject([
      {
        status: 'failed',
        output: 'Step 2 failed: Clipboard empty',
        failure: { stepNumber: 2, message: 'Clipboard empty' },
      },
    ]);
  });
});

test('reports only the step kind and the error type of a failure', async () => {
  const { automationService, runSteps } = await createAutomationContext();
  const listener = jest.fn();
  automationService.subscribeToStepFailures(listener);

  await runSteps(['runQuery', { query: 'SELECT secret' }]);

  expect(listener.mock.calls).toEqual([
    [{ stepKind: 'runQuery', errorType: 'query.errors.unknownType' }],
  ]);
});

test('omits the message of an unexpected error from the report', async () => {
  const { automationService, platform, runSteps } =
    await createAutomationContext();
  jest.spyOn(console, 'error').mockImplementation();
  jest
    .spyOn(platform.clipboard, 'readText')
    .mockRejectedValue(new TypeError('secret'));
  const listener = jest.fn();
  automationService.subscribeToStepFailures(listener);

  await runSteps(['pasteFromClipboard']);

  expect(listener.mock.calls).toEqual([
    [{ stepKind: 'pasteFromClipboard', errorType: 'TypeError' }],
  ]);
});

test('carries the violation of a step that would pass the free limit', async () => {
  const { createObjects, runSteps } = await createAutomationContext();
  await createObjects('task', 50);

  const result = await runSteps([
    'createObject',
    { type: 'task', title: 'Extra' },
  ]);

  expect(result.failure.violation).toEqual({
    resource: 'objects',
    requiredCount: 51,
    limit: 50,
  });
});

test('adds the replaced version to History', async () => {
  const { createObject, runSteps, selectRows } =
    await createAutomationContext();
  const task = await createObject('task', 'Old');

  await runSteps([
    'setField',
    { objects: chooseObjects(task), field: 'title', value: 'New' },
  ]);

  expect(await selectRows('SELECT reason, title FROM object_versions')).toEqual(
    [{ reason: 'automation', title: 'Old' }],
  );
});

test('reads what an open editor has not saved yet', async () => {
  const { createObject, editingService, runSteps } =
    await createAutomationContext();
  const task = await createObject('task', 'Old');
  const { session, openSession } = editingService.createSession({
    objectId: task.id,
  });
  const closeSession = openSession();
  await session.loadObject();
  session.updateObject(object => ({ ...object, title: 'Typed' }));

  const result = await runSteps(['runQuery', { query: 'SELECT task' }]);
  await closeSession();

  expect(result.output).toBe('Typed');
});

test('loses no write when two runs overlap', async () => {
  const { automationService, createAutomation, createObject, readObject } =
    await createAutomationContext();
  const journal = await createObject('markdown', 'Journal');
  const { id } = await createAutomation([
    ['appendToMarkdown', { text: '- entry', document: chooseObjects(journal) }],
  ]);

  await Promise.all([
    automationService.runAutomation(id),
    automationService.runAutomation(id),
  ]);

  expect((await readObject(journal)).body).toMatchObject({
    text: '- entry\n- entry',
  });
});

describe('timeout', () => {
  test('fails a step that never settles', async () => {
    const { platform, runSteps } = await createAutomationContext();
    installFakeTimers();
    jest
      .spyOn(platform.clipboard, 'readText')
      .mockImplementation(
        () => new Promise(() => jest.advanceTimersByTime(60_000)),
      );

    const result = await runSteps(['pasteFromClipboard']);

    expect(result.output).toBe('Step 1 failed: Timed out after 60 seconds');
  });

  test.each([
    [59_999, [{ title: 'Late' }]],
    [60_000, []],
  ])(
    'after a step of %i ms whose timer has not fired, stores %j',
    async (durationMs, expectedRows) => {
      const { clock, platform, runSteps, selectRows } =
        await createAutomationContext();
      jest
        .spyOn(platform.clipboard, 'readText')
        .mockImplementation(async () => {
          clock.advanceTime(durationMs);
          return 'Late';
        });

      await runSteps(
        ['pasteFromClipboard'],
        ['createObject', { type: 'task', title: PREVIOUS }],
      );

      expect(await selectRows('SELECT title FROM objects')).toEqual(
        expectedRows,
      );
    },
  );

  test('rolls back a write that is in progress', async () => {
    const { runSteps, selectRows } = await createAutomationContext();
    installFakeTimers();
    jest
      .spyOn(VersionRepository.prototype, 'insertVersions')
      .mockImplementation(async () => jest.advanceTimersByTime(60_000));

    await runSteps(['createObject', { type: 'task', title: 'Late' }]);

    expect(await selectRows('SELECT title FROM objects')).toEqual([]);
  });

  test('counts a step whose write committed as completed', async () => {
    const { automationService, createAutomation, dataStore } =
      await createAutomationContext();
    const { id } = await createAutomation([
      ['createObject', { type: 'task', title: 'Saved' }],
      ['getCurrentDate'],
    ]);
    installFakeTimers();
    dataStore.subscribeToChanges(() => jest.advanceTimersByTime(60_000));

    const result = await automationService.runAutomation(id);

    expect(result.steps.map(step => step.status)).toEqual(['ok', 'failed']);
  });
});
