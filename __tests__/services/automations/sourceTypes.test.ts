import type { StepInput } from '../../../dev/buildSteps';
import { indexById } from '../../../src/models/arrays';
import { findStepDefinition } from '../../../src/services/automations/steps';
import { listSources } from '../../../src/services/automations/stepSources';
import {
  chooseObjects,
  createAutomationContext,
  PREVIOUS,
} from '../../support/createAutomationContext';

const [TIMELOG_PARAMETER] = findStepDefinition('stopTimelog').parameters;

test.each<[StepInput, object[]]>([
  [['runQuery', { query: 'SELECT Timelog' }], [PREVIOUS]],
  [['runQuery', { query: 'SELECT "timelog"' }], [PREVIOUS]],
  [['runQuery', { query: 'SELECT *' }], [PREVIOUS]],
  [['runQuery', { query: 'SELECT task' }], []],
  [['runQuery', { query: 'SELECT client' }], []],
  [['addTableRow'], []],
])('after %j, a timelog parameter offers %j', async (input, expected) => {
  const { createWorkflow } = await createAutomationContext();

  const sources = listSources(createWorkflow([input]), 1, TIMELOG_PARAMETER);

  expect(sources).toEqual(expected);
});

test('follows the type of a query through a step that passes its objects on', async () => {
  const { createWorkflow } = await createAutomationContext();
  const workflow = createWorkflow([
    ['runQuery', { query: 'SELECT task' }],
    ['setField', { objects: PREVIOUS }],
  ]);

  expect(listSources(workflow, 2, TIMELOG_PARAMETER)).toEqual([]);
});

test.each([
  ['timelog', [PREVIOUS]],
  ['task', []],
])(
  'after a step on a fixed %s, a timelog parameter offers %j',
  async (typeId, expected) => {
    const { createObject, createWorkflow } = await createAutomationContext();
    const object = await createObject(typeId, 'Glaze');
    const workflow = createWorkflow([
      ['setField', { objects: chooseObjects(object) }],
    ]);

    const sources = listSources(workflow, 1, TIMELOG_PARAMETER, {
      objectsById: indexById([object]),
    });

    expect(sources).toEqual(expected);
  },
);

test('reports a reference to a query of another type as a problem', async () => {
  const { automationService, createWorkflow } = await createAutomationContext();
  const workflow = createWorkflow([
    ['runQuery', { query: 'SELECT task' }],
    ['stopTimelog', { timelog: PREVIOUS }],
  ]);

  const { problemsByStepId } = await automationService.listProblems(workflow);

  expect(problemsByStepId['step-2']).toEqual([
    { kind: 'incompatibleSource', parameterKey: 'timelog' },
  ]);
});
