import { buildSteps } from '../../../../dev/buildSteps';
import {
  createFixedParameter,
  createObjectsParameter,
} from '../../../../src/models/automations/parameters';
import {
  moveStep,
  setStepParameter,
  duplicateStep,
} from '../../../../src/services/automations/editing/stepEdits';
import {
  PREVIOUS,
  referToStep,
  TRIGGER,
} from '../../../support/createAutomationContext';

const BOARD_STEPS = buildSteps([
  ['addToBoard', { board: createObjectsParameter(['a']), column: 'doing' }],
]);

test('choosing another board clears the column', () => {
  const [step] = setStepParameter(
    BOARD_STEPS,
    'step-1',
    'board',
    createObjectsParameter(['b']),
  );

  expect(Object.keys(step.params)).toEqual(['board']);
});

test('choosing the same board again keeps the column', () => {
  const [step] = setStepParameter(
    BOARD_STEPS,
    'step-1',
    'board',
    createObjectsParameter(['a']),
  );

  expect(Object.keys(step.params)).toEqual(['board', 'column']);
});

test('choosing another field clears the value', () => {
  const steps = buildSteps([['setField', { field: 'status', value: 'done' }]]);

  const [step] = setStepParameter(
    steps,
    'step-1',
    'field',
    createFixedParameter('due'),
  );

  expect(step.params).toStrictEqual({
    field: { source: 'fixed', value: 'due' },
  });
});

test('moving a step that was deleted elsewhere changes nothing', () => {
  expect(moveStep(BOARD_STEPS, 'deleted', 0)).toEqual(BOARD_STEPS);
});

test.each([
  [PREVIOUS, referToStep(1)],
  [TRIGGER, TRIGGER],
  [
    { source: 'text', parts: ['At ', PREVIOUS] },
    { source: 'text', parts: ['At ', referToStep(1)] },
  ],
  [
    { source: 'cells', cells: { due: PREVIOUS } },
    { source: 'cells', cells: { due: referToStep(1) } },
  ],
])('the copy of a second step that reads %j reads %j', (value, expected) => {
  const steps = buildSteps([['getCurrentDate'], ['countItems', { value }]]);

  const [, , copy] = duplicateStep(steps, 'step-2', 'copy');

  expect(copy).toMatchObject({ id: 'copy', params: { value: expected } });
});
