import { i18n } from '../../../i18n';
import { formatDuration } from '../../../i18n/formatDuration';
import type { ParameterDescriptor } from '../../../models/automations/ParameterDescriptor';
import type { ValueItem } from '../../../models/automations/values';
import {
  MILLISECONDS_PER_MINUTE,
  MILLISECONDS_PER_SECOND,
} from '../../../models/durations';
import {
  findOpenSession,
  getSessionDuration,
  getTotalDuration,
  type TimelogBody,
} from '../../../models/objectTypes/timelog';
import {
  isRunning,
  startSession,
  stopSession,
  toggleSession,
} from '../../timelogs/timelogSessions';
import { readBodies, updateBodies } from '../liveObjects';
import type { StepDefinition, StepKind } from '../StepDefinition';
import { convertToHours } from '../ValueConverter';
import { createOptions, describeTypes } from './descriptors';

const UNITS = ['hoursAndMinutes', 'hours', 'minutes', 'seconds'] as const;

const TIMELOG_INPUT: ParameterDescriptor = {
  key: 'timelog',
  kind: 'objects',
  typeIds: ['timelog'],
  isInput: true,
};

function describeChange(
  previous: TimelogBody,
  next: TimelogBody,
  currentTime: number,
): string {
  const session = findOpenSession(previous);
  if (session === undefined) {
    return i18n.t(
      isRunning(next)
        ? 'steps.summaries.started'
        : 'steps.summaries.notRunning',
    );
  }
  return isRunning(next)
    ? i18n.t('steps.summaries.alreadyRunning')
    : i18n.t('steps.summaries.session', {
        duration: formatDuration(getSessionDuration(session, currentTime)),
      });
}

function defineTimerStep(
  kind: StepKind,
  applyRule: typeof startSession,
): StepDefinition {
  return {
    kind,
    category: 'time',
    ...describeTypes('timelog'),
    parameters: [TIMELOG_INPUT],
    output: 'object',
    outputOriginKey: 'timelog',
    async runStep(context) {
      const summaries: string[] = [];
      const value = await updateBodies<TimelogBody>(
        context,
        'timelog',
        (body, transaction) => {
          const { currentTime } = transaction;
          const nextBody = applyRule(body, currentTime, transaction.createId());
          summaries.push(describeChange(body, nextBody, currentTime));
          return nextBody;
        },
      );
      return { value, summary: value.length === 1 ? summaries[0] : undefined };
    },
  };
}

function createDurationItem(
  durationMs: number,
  unit: (typeof UNITS)[number],
): ValueItem {
  switch (unit) {
    case 'hoursAndMinutes':
      return { kind: 'duration', durationMs };
    case 'hours':
      return { kind: 'number', number: convertToHours(durationMs) };
    case 'minutes':
      return {
        kind: 'number',
        number: Math.floor(durationMs / MILLISECONDS_PER_MINUTE),
      };
    case 'seconds':
      return {
        kind: 'number',
        number: Math.floor(durationMs / MILLISECONDS_PER_SECOND),
      };
  }
}

const getTimelogDuration: StepDefinition = {
  kind: 'getTimelogDuration',
  category: 'time',
  ...describeTypes('timelog'),
  parameters: [
    TIMELOG_INPUT,
    {
      key: 'unit',
      kind: 'choice',
      prefix: 'in',
      options: createOptions(UNITS, unit => `steps.options.unit.${unit}`),
      defaultValue: 'hoursAndMinutes',
    },
  ],
  output: 'duration',
  async runStep(context) {
    const bodies = await readBodies<TimelogBody>(context, 'timelog');
    const durationMs = bodies.reduce(
      (total, body) => total + getTotalDuration(body, context.currentTime),
      0,
    );
    return {
      value: [createDurationItem(durationMs, context.args.getOption('unit'))],
    };
  },
};

export const TIMELOG_STEPS = [
  defineTimerStep('startTimelog', startSession),
  defineTimerStep('stopTimelog', stopSession),
  defineTimerStep('toggleTimelog', toggleSession),
  getTimelogDuration,
];
