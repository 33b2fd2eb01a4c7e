import { buildSteps } from '../../../dev/buildSteps';
import { listAllMatches } from '../../../dev/shared/listAllMatches';
import { purgeRecords } from '../../../src/services/trash/purge';
import {
  chooseObjects,
  createAutomationContext,
} from '../../support/createAutomationContext';
import { createSyncContext } from '../../support/createSyncContext';

async function createContextWithAutomation(stepKind = 'getCurrentDate') {
  const context = await createAutomationContext();
  const { id } = await context.createAutomation([[stepKind]]);

  async function repeatRun(runCount: number) {
    for (let index = 0; index < runCount; index += 1) {
      context.clock.setTime(index);
      await context.automationService.runAutomation(id);
    }
  }

  return { ...context, id, repeatRun };
}

describe('snooze', () => {
  test.each([
    [3_599_999, false],
    [3_600_000, true],
  ])('after %i ms, shouldShowResult is %s', async (elapsedMs, expected) => {
    const { automationService, clock, id } =
      await createContextWithAutomation();
    await automationService.snoozeAutomation(id);
    clock.advanceTime(elapsedMs);

    const result = await automationService.runAutomation(id);

    expect(result.shouldShowResult).toBe(expected);
  });

  test('still logs the run', async () => {
    const { automationService, id } = await createContextWithAutomation();
    await automationService.snoozeAutomation(id);

    await automationService.runAutomation(id);

    expect(await automationService.listLatestRuns()).toMatchObject([
      { status: 'ok', output: '5 Mar 2027' },
    ]);
  });

  test('still shows a failed run', async () => {
    const { automationService, id } = await createContextWithAutomation(
      'pasteFromClipboard',
    );
    await automationService.snoozeAutomation(id);

    const result = await automationService.runAutomation(id);

    expect(result.shouldShowResult).toBe(true);
  });

  test('can end early', async () => {
    const { automationService, id } = await createContextWithAutomation();
    await automationService.snoozeAutomation(id);

    await automationService.endSnooze(id);

    expect(await automationService.runAutomation(id)).toMatchObject({
      shouldShowResult: true,
    });
  });
});

describe('run history', () => {
  test('continues with older runs on the next page', async () => {
    const { automationService, id, repeatRun } =
      await createContextWithAutomation();
    await repeatRun(27);
    const { nextCursor } = await automationService.listRunPage(id);

    const page = await automationService.listRunPage(id, nextCursor);

    expect(page).toMatchObject({
      items: [{ startedAt: 1 }, { startedAt: 0 }],
      nextCursor: null,
    });
  });

  test('retains the newest 100 runs', async () => {
    const { repeatRun, selectRows } = await createContextWithAutomation();

    await repeatRun(102);

    expect(
      await selectRows(
        'SELECT count(*) AS count, min(started_at) AS oldest FROM run_logs',
      ),
    ).toEqual([{ count: 100, oldest: 2 }]);
  });

  test('stores only the start of a long output', async () => {
    const { automationService, runSteps } = await createAutomationContext();

    await runSteps(['composeText', { text: 'a'.repeat(20_000) }]);

    const [log] = await automationService.listLatestRuns();
    expect(log.output).toBe(`${'a'.repeat(9_999)}…`);
  });

  test('is purged with its automation', async () => {
    const { automationService, dataStore, id, selectRows } =
      await createContextWithAutomation();
    await automationService.runAutomation(id);
    await automationService.deleteAutomation(id);

    await dataStore.runWrite(transaction =>
      purgeRecords(transaction, 'automation', [id], 'thisDevice'),
    );

    expect(await selectRows('SELECT id FROM run_logs')).toEqual([]);
  });
});

test('rejects more than 200 steps', async () => {
  const { createAutomation } = await createAutomationContext();

  const result = createAutomation(Array(201).fill(['getCurrentDate']));

  await expect(result).rejects.toMatchObject({
    messageKey: 'steps.errors.tooManySteps',
  });
});

test('does not run a deleted automation', async () => {
  const { automationService, id } = await createContextWithAutomation();
  await automationService.deleteAutomation(id);

  await expect(automationService.runAutomation(id)).rejects.toMatchObject({
    messageKey: 'storage.notFound',
  });
});

test('restores a deleted automation', async () => {
  const { automationService, id } = await createContextWithAutomation();
  await automationService.deleteAutomation(id);

  await automationService.restoreAutomation(id);

  expect(await automationService.listAutomations()).toMatchObject([{ id }]);
});

test('gives a duplicate the manual trigger', async () => {
  const { automationService, createAutomation } =
    await createAutomationContext();
  const { id } = await createAutomation([['getCurrentDate']], {
    kind: 'shortcut',
  });

  const copy = await automationService.duplicateAutomation(id);

  expect(copy).toMatchObject({
    name: 'Routine copy',
    trigger: { kind: 'manual' },
    steps: [{ kind: 'getCurrentDate' }],
  });
});

describe('universe', () => {
  test('deletes its automations with it', async () => {
    const { automationService, id, universe, universeService } =
      await createContextWithAutomation();

    await universeService.deleteUniverse(universe.id);

    expect(await automationService.findAutomation(id)).toBeNull();
  });

  test('restores only the automations that were deleted with it', async () => {
    const {
      automationService,
      createAutomation,
      id,
      universe,
      universeService,
    } = await createContextWithAutomation();
    await automationService.deleteAutomation((await createAutomation([])).id);
    await universeService.deleteUniverse(universe.id);

    await universeService.restoreUniverse(universe.id);

    expect(await automationService.listAutomations()).toMatchObject([{ id }]);
  });

  test('points the trigger and steps of a duplicate at the copied objects', async () => {
    const context = await createAutomationContext();
    const timelog = await context.createObject('timelog', 'Hours');
    await context.createAutomation(
      [['startTimelog', { timelog: chooseObjects(timelog) }]],
      { kind: 'objectButton', objectId: timelog.id },
    );

    const { id: universeId } = await context.universeService.duplicateUniverse(
      context.universe.id,
      'Copy',
    );

    const [copiedTimelog] = await listAllMatches(context.queryService, {
      text: 'SELECT timelog',
      universeId,
    });
    const automations = await context.automationService.listAutomations();
    expect(
      automations.find(automation => automation.universeId === universeId),
    ).toMatchObject({
      trigger: { objectId: copiedTimelog.id },
      steps: [{ params: { timelog: chooseObjects(copiedTimelog) } }],
    });
  });
});

test('syncs an automation with a step of an unknown kind', async () => {
  const { phone, tablet, universe, syncDevices } = await createSyncContext();
  const automation = await phone.automationService.createAutomation({
    universeId: universe.id,
    name: 'Routine',
    trigger: { kind: 'shortcut' },
    steps: buildSteps([['composeText', { text: 'Hello' }], ['futureStep']]),
  });

  await syncDevices();

  expect(await tablet.automationService.listAutomations()).toEqual([
    automation,
  ]);
});
