import {
  EMPTY_STEP_FILTER,
  filterSteps,
  type StepFilter,
} from '../../../../src/services/automations/editing/filterSteps';

test.each<[Partial<StepFilter>, string[]]>([
  [{ category: 'clipboard' }, ['copyToClipboard', 'pasteFromClipboard']],
  [{ typeIds: ['grid', 'list'] }, ['addToList', 'removeFromGrid']],
  [{ category: 'time', typeIds: ['grid'] }, []],
  [{ searchText: ' TIMELOG dur' }, ['getTimelogDuration']],
  [{ searchText: 'remove', typeIds: ['board'] }, ['removeFromBoard']],
])('the filter %j lists %j', (filter, expectedKinds) => {
  const definitions = filterSteps({ ...EMPTY_STEP_FILTER, ...filter });

  expect(definitions.map(({ kind }) => kind)).toEqual(expectedKinds);
});
