import {
  AMOUNT_COLUMN,
  buildKeyValueList,
  buildNote,
  buildPinnedTable,
  pinObject,
} from '../objectBuilders';
import { getDay, getFieldKey, PREVIOUS } from '../references';
import type { TemplateDefinition } from '../TemplateDefinition';

export const homeBudget: TemplateDefinition = {
  id: 'home-budget',
  name: 'Home budget',
  description:
    'See what is left to spend, which bills are still to pay, and how close your savings goals are. The sums are done for you.',
  illustration: 'table',
  color: 'blue',
  featuredTypeIds: ['table', 'keyvalue'],
  objects: [
    ...buildPinnedTable(
      'This month',
      [
        { label: 'Category', width: 108 },
        { ...AMOUNT_COLUMN, label: 'Planned' },
        { ...AMOUNT_COLUMN, label: 'Spent' },
        {
          ...AMOUNT_COLUMN,
          label: 'Remaining',
          kind: 'formula',
          formula: 'Planned - Spent',
          width: 108,
        },
      ],
      {
        Groceries: { Planned: 400, Spent: 265 },
        Transport: { Planned: 120, Spent: 74 },
        'Eating out': { Planned: 90, Spent: 112 },
        Household: { Planned: 60, Spent: 18 },
        Fun: { Planned: 100, Spent: 45 },
      },
    ),
    ...buildPinnedTable(
      'Bills',
      [
        { label: 'Bill', width: 132 },
        { ...AMOUNT_COLUMN, label: 'Amount' },
        { label: 'Due day', kind: 'number', width: 84 },
        { label: 'Paid', kind: 'bool', width: 64 },
      ],
      {
        Rent: { Amount: 950, 'Due day': 1, Paid: true },
        Energy: { Amount: 110, 'Due day': 8, Paid: true },
        Internet: { Amount: 35, 'Due day': 20, Paid: false },
        Insurance: { Amount: 24, 'Due day': 26, Paid: false },
      },
    ),
    ...buildPinnedTable(
      'Savings goals',
      [
        { label: 'Goal', width: 116 },
        { ...AMOUNT_COLUMN, label: 'Target' },
        { ...AMOUNT_COLUMN, label: 'Saved' },
        {
          label: 'Progress',
          kind: 'formula',
          formula: 'IFERROR(Saved / Target, 0)',
          width: 96,
          format: { style: 'percent', decimalCount: 0 },
        },
        { label: 'Deadline', kind: 'date' },
      ],
      {
        'Rainy day': { Target: 3000, Saved: 1200, Deadline: getDay(365) },
        Holiday: { Target: 1200, Saved: 780, Deadline: getDay(150) },
      },
    ),
    buildKeyValueList('Money facts', {
      'Take-home pay': '€2,300',
      Payday: 'The 28th',
      'Into savings': '€300',
      'Meter reading': 'The 1st',
    }),
    pinObject(
      buildNote('Start here', [
        'Replace the figures with your own, beginning with your pay in [[Money facts]].',
        '',
        '## Once a week',
        '',
        '- Update Spent in [[This month]] from your bank statement.',
        '- Tick what has gone out in [[Bills]].',
        '- Run **Over budget** in Search to see where to ease off.',
        '',
        '## Once a month',
        '',
        '1. Add whatever is left to [[Savings goals]].',
        '2. Run **Start a new month** in Automations. It sets Spent back to zero and unticks every bill.',
      ]),
    ),
  ],
  links: [
    ['This month', 'peer', 'Bills'],
    ['Savings goals', 'reference', 'Money facts'],
  ],
  savedQueries: [
    {
      name: 'Over budget',
      text: "SELECT record WHERE table = 'This month' AND Remaining < 0",
    },
    {
      name: 'Bills to pay',
      text: `SELECT record WHERE table = 'Bills' AND Paid != true ORDER BY "Due day"`,
    },
  ],
  automations: [
    {
      name: 'Start a new month',
      trigger: { kind: 'manual' },
      steps: [
        ['runQuery', { query: "SELECT record WHERE table = 'This month'" }],
        [
          'setField',
          {
            objects: PREVIOUS,
            field: getFieldKey('This month', 'Spent'),
            value: 0,
          },
        ],
        ['runQuery', { query: "SELECT record WHERE table = 'Bills'" }],
        [
          'setField',
          {
            objects: PREVIOUS,
            field: getFieldKey('Bills', 'Paid'),
            value: false,
          },
        ],
      ],
    },
  ],
};
