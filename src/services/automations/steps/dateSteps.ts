import { addDays, getLocalDay, replaceDay } from '../../../models/dates';
import type { StepDefinition } from '../StepDefinition';
import { createOptions } from './descriptors';

const MAX_DAY_OFFSET = 10_000;

const getCurrentDate: StepDefinition = {
  kind: 'getCurrentDate',
  category: 'time',
  icon: 'calendar-today',
  objectTypeIds: [],
  parameters: [
    {
      key: 'precision',
      kind: 'choice',
      options: createOptions(
        ['day', 'instant'],
        value => `steps.options.precision.${value}`,
      ),
      defaultValue: 'day',
    },
    {
      key: 'dayOffset',
      kind: 'number',
      prefix: 'plusDays',
      placeholder: 'none',
      min: -MAX_DAY_OFFSET,
      max: MAX_DAY_OFFSET,
    },
  ],
  output: 'date',
  async runStep({ args, currentTime }) {
    const dayOffset = args.hasParameter('dayOffset')
      ? args.getNumber('dayOffset')
      : 0;
    const day = addDays(getLocalDay(currentTime), dayOffset);
    const date =
      args.getOption('precision') === 'day'
        ? day
        : replaceDay(new Date(currentTime).toISOString(), day);
    return { value: [{ kind: 'date', date }] };
  },
};

export const DATE_STEPS = [getCurrentDate];
