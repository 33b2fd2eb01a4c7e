import type { StepInput } from '../../../dev/buildSteps';
import type { Trigger } from '../../../src/models/automations/automation';
import { createTextParameter } from '../../../src/models/automations/parameters';
import { findStepDefinition } from '../../../src/services/automations/steps';
import {
  createStep,
  listSources,
} from '../../../src/services/automations/stepSources';
import {
  chooseObjects,
  createAutomationContext,
  PREVIOUS,
  referToStep,
  TRIGGER,
} from '../../support/createAutomationContext';

const MISSING_ID = '00000000-0000-4000-8000-000000000000';

describe.each([
  ['startTimelog', 'timelog'],
  ['stopTimelog', 'timelog'],
  ['toggleTimelog', 'timelog'],
  ['getTimelogDuration', 'timelog'],
  ['addToTimeline', 'timeline'],
  ['getTimelineObjects', 'timeline'],
  ['removeFromTimeline', 'timeline'],
  ['appendToMarkdown', 'document'],
  ['addToList', 'list'],
  ['removeFromBoard', 'board'],
  ['removeFromGrid', 'grid'],
  ['addChecklistItem', 'checklist'],
  ['setValue', 'keyValue'],
  ['getShapeIds', 'diagram'],
])('%s', (kind, targetKey) => {
  test('fails on an object of another type', async () => {
    const { createObject, runSteps } = await createAutomationContext();
    await createObject('task', 'Glaze');

    const result = await runSteps(
      ['runQuery', { query: 'SELECT *' }],
      [
        kind,
        { objects: PREVIOUS, text: 'Text', key: 'Key', [targetKey]: PREVIOUS },
      ],
    );

    expect(result.output).toMatch(
      'Step 2 failed: “Glaze” is the wrong type of object',
    );
  });
});

test('getLinkedObjects fails on a deleted object', async () => {
  const { createObject, deleteObject, runSteps } =
    await createAutomationContext();
  const task = await createObject('task', 'Glaze');
  await deleteObject(task.id);

  const result = await runSteps([
    'getLinkedObjects',
    { objects: chooseObjects(task) },
  ]);

  expect(result.failure.message).toBe(
    'What you chose for “Objects” has been deleted',
  );
});

test.each<[StepInput, string]>([
  [['copyToClipboard'], 'Fill in “Text”'],
  [
    ['countItems', { value: PREVIOUS }],
    '“Value” uses a step that was removed or comes later',
  ],
  [['futureStep'], 'Update Asterism to use this step'],
])('running %j fails with "%s"', async (input, expected) => {
  const { runSteps } = await createAutomationContext();

  const result = await runSteps(input);

  expect(result.failure.message).toBe(expected);
});

test.each<[StepInput, string[]]>([
  [['composeText', { text: ' ' }], ['incomplete']],
  [['stopUnless', { value: PREVIOUS }], []],
  [['stopUnless', { value: PREVIOUS, operator: 'equals' }], ['incomplete']],
  [['countItems', { value: referToStep(1) }], []],
  [['countItems', { value: referToStep(3) }], ['invalidReference']],
  [
    ['composeText', { text: createTextParameter(referToStep(9)) }],
    ['invalidReference'],
  ],
  [['countItems', { value: TRIGGER }], ['missingTriggerObject']],
  [['startTimelog', { timelog: PREVIOUS }], ['incompatibleSource']],
  [
    ['startTimelog', { timelog: chooseObjects({ id: MISSING_ID }) }],
    ['deletedTarget'],
  ],
  [['createObject', { type: MISSING_ID, title: 'A' }], ['deletedTarget']],
  [
    ['getField', { field: `field:${MISSING_ID}` }],
    ['incomplete', 'deletedTarget'],
  ],
  [['getCurrentDate', { precision: 'futureOption' }], ['unknownKind']],
  [['futureStep'], ['unknownKind']],
])(
  'between two date steps, %j has the problems %j',
  async (input, expected) => {
    const { automationService, createWorkflow } =
      await createAutomationContext();
    const workflow = createWorkflow([
      ['getCurrentDate'],
      input,
      ['getCurrentDate'],
    ]);

    const { problemsByStepId } = await automationService.listProblems(workflow);

    expect(problemsByStepId['step-2'].map(problem => problem.kind)).toEqual(
      expected,
    );
  },
);

describe('sources', () => {
  const TASK_BUTTON: Trigger = { kind: 'typeButton', typeId: 'task' };

  test.each([
    ['composeText', 0, [PREVIOUS, referToStep(2), referToStep(1), TRIGGER]],
    ['setField', 0, [referToStep(2), referToStep(1), TRIGGER]],
    ['stopTimelog', 0, [referToStep(2), referToStep(1)]],
    ['addToList', 1, [referToStep(1)]],
    ['addToTimeline', 2, [PREVIOUS]],
    ['addToBoard', 1, []],
  ])(
    '%s offers the references that fit parameter %i',
    async (kind, parameterIndex, expected) => {
      const { createWorkflow } = await createAutomationContext();
      const workflow = createWorkflow(
        [['runQuery'], ['startTimelog'], ['getCurrentDate']],
        TASK_BUTTON,
      );

      const sources = listSources(
        workflow,
        3,
        findStepDefinition(kind).parameters[parameterIndex],
      );

      expect(sources).toEqual(expected);
    },
  );

  test.each<[string, StepInput[], object]>([
    ['setField', [], { objects: TRIGGER }],
    ['stopTimelog', [], {}],
    [
      'stopTimelog',
      [['getLinkedObjects', { type: 'timelog' }]],
      { timelog: PREVIOUS },
    ],
    [
      'copyToClipboard',
      [['getCurrentDate']],
      { text: createTextParameter(PREVIOUS) },
    ],
    [
      'styleShapes',
      [['getShapeIds', { diagram: chooseObjects({ id: 'flow' }) }]],
      { diagram: chooseObjects({ id: 'flow' }), shapes: PREVIOUS },
    ],
    ['runQuery', [], { scope: { source: 'fixed', value: 'universe' } }],
  ])(
    'a new %s step after %j has its defaults',
    async (kind, inputs, expected) => {
      const { createWorkflow } = await createAutomationContext();

      const step = createStep(
        findStepDefinition(kind),
        'new',
        createWorkflow(inputs, TASK_BUTTON),
      );

      expect(step.params).toEqual(expected);
    },
  );
});
