import { i18n } from '../../../i18n';
import type { ValueItem } from '../../../models/automations/values';
import { getLocalDay, isInstant } from '../../../models/dates';
import { foldText } from '../../../models/text';
import type { StepContext, StepDefinition } from '../StepDefinition';
import type { ValueConverter } from '../ValueConverter';
import { createOptions } from './descriptors';

const BINARY_OPERATORS = [
  'equals',
  'notEquals',
  'contains',
  'greaterThan',
  'lessThan',
] as const;
const OPERATORS = ['isNotEmpty', 'isEmpty', ...BINARY_OPERATORS] as const;

/** Subtracts dates if either item is one, and otherwise numbers. Against a day, an instant counts as its local day. */
function getDifference(
  left: ValueItem,
  right: ValueItem,
  converter: ValueConverter,
): number {
  if (left.kind !== 'date' && right.kind !== 'date') {
    return converter.convertToNumber(left) - converter.convertToNumber(right);
  }
  const dates = [left, right].map(item => converter.convertToDate(item));
  const [leftDate, rightDate] = dates.every(isInstant)
    ? dates
    : dates.map(getLocalDay);
  return Date.parse(leftDate) - Date.parse(rightDate);
}

function getComparedText(item: ValueItem, converter: ValueConverter): string {
  return foldText(converter.formatItem(item).trim());
}

function areItemsEqual(
  left: ValueItem,
  right: ValueItem,
  converter: ValueConverter,
): boolean {
  if (left.kind === 'object' && right.kind === 'object') {
    return left.id === right.id;
  }
  const parsedLeft =
    left.kind === 'text'
      ? converter.parseComparableItem(left.text, right)
      : null;
  if (parsedLeft !== null) {
    return getDifference(parsedLeft, right, converter) === 0;
  }
  switch (left.kind) {
    case 'number':
    case 'duration':
    case 'date':
      return getDifference(left, right, converter) === 0;
    case 'bool':
      return (
        left.isTrue ===
        converter.convertToFieldValue([right], { kind: 'bool', options: [] })
      );
    default:
      return (
        getComparedText(left, converter) === getComparedText(right, converter)
      );
  }
}

/** As in a query, a list matches when any item does, and `notEquals` is the opposite of `equals`. */
function evaluateCondition({ args, converter }: StepContext): boolean {
  const value = args.getValue('value');

  function hasMatch(
    isMatch: (left: ValueItem, right: ValueItem) => boolean,
  ): boolean {
    const operand = args.getValue('operand');
    return value.some(left => operand.some(right => isMatch(left, right)));
  }

  switch (args.getOption<(typeof OPERATORS)[number]>('operator')) {
    case 'isNotEmpty':
      return value.length > 0;
    case 'isEmpty':
      return value.length === 0;
    case 'equals':
      return hasMatch((left, right) => areItemsEqual(left, right, converter));
    case 'notEquals':
      return !hasMatch((left, right) => areItemsEqual(left, right, converter));
    case 'contains':
      return hasMatch((left, right) =>
        getComparedText(left, converter).includes(
          getComparedText(right, converter),
        ),
      );
    case 'greaterThan':
      return hasMatch(
        (left, right) => getDifference(left, right, converter) > 0,
      );
    case 'lessThan':
      return hasMatch(
        (left, right) => getDifference(left, right, converter) < 0,
      );
  }
}

const countItems: StepDefinition = {
  kind: 'countItems',
  category: 'logic',
  icon: 'pound',
  objectTypeIds: [],
  parameters: [{ key: 'value', kind: 'reference', isInput: true }],
  output: 'number',
  async runStep({ args }) {
    return {
      value: [{ kind: 'number', number: args.getValue('value').length }],
    };
  },
};

const stopUnless: StepDefinition = {
  kind: 'stopUnless',
  category: 'logic',
  icon: 'call-split',
  objectTypeIds: [],
  parameters: [
    { key: 'value', kind: 'reference', isInput: true },
    {
      key: 'operator',
      kind: 'choice',
      options: createOptions(
        OPERATORS,
        operator => `steps.options.operator.${operator}`,
      ),
      defaultValue: 'isNotEmpty',
    },
    {
      key: 'operand',
      kind: 'text',
      condition: { key: 'operator', values: BINARY_OPERATORS },
    },
  ],
  output: 'previous',
  async runStep(context) {
    const shouldStop = !evaluateCondition(context);
    return {
      value: context.previousValue,
      summary: i18n.t(
        shouldStop
          ? 'steps.summaries.conditionFails'
          : 'steps.summaries.conditionHolds',
      ),
      shouldStop,
    };
  },
};

export const LOGIC_STEPS = [countItems, stopUnless];
