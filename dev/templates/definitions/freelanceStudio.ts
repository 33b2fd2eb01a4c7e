import {
  createFixedParameter,
  createTextParameter,
} from '../../../src/models/automations/parameters';
import {
  AMOUNT_COLUMN,
  buildChecklist,
  buildCustomObject,
  buildCustomType,
  buildNote,
  buildPinnedTable,
  buildTask,
  buildTimelog,
  pinObject,
} from '../objectBuilders';
import {
  createLinkValue,
  createObjectParameter,
  getDay,
  getFieldKey,
  getId,
  PREVIOUS,
  TRIGGER,
} from '../references';
import type { TemplateDefinition } from '../TemplateDefinition';
import { LOGO_PICTURE, PROCESS_DIAGRAM } from './freelanceArtwork';

const LOGO_ASSET_KEY = getId('asset.logo');

const clientType = buildCustomType(
  { name: 'Client', icon: 'account-outline', color: 'slate' },
  [
    { label: 'Stage', kind: 'select', options: ['Lead', 'Active', 'Past'] },
    { label: 'Contact', kind: 'text' },
    { label: 'E-mail', kind: 'text' },
    { label: 'Hourly rate', kind: 'number' },
  ],
);

export const freelanceStudio: TemplateDefinition = {
  id: 'freelance-studio',
  name: 'Freelance studio',
  description:
    'Keep clients, jobs, hours and invoices together. Move a card to Doing and the clock starts by itself.',
  illustration: 'board',
  color: 'emerald',
  featuredTypeIds: ['board', 'table', 'timelog'],
  objectTypes: [clientType],
  pictures: { [LOGO_ASSET_KEY]: LOGO_PICTURE },
  objects: [
    pinObject({
      typeId: 'board',
      title: 'Jobs',
      body: {
        columns: [
          {
            id: 'to-do',
            name: 'To do',
            status: 'open',
            cardIds: [
              'Design the bread bags',
              'Quote for the shop sign',
              'Send the new timetable',
            ].map(getId),
          },
          {
            id: 'doing',
            name: 'Doing',
            status: 'doing',
            cardIds: [getId('Refine the bakery logo')],
          },
          {
            id: 'done',
            name: 'Done',
            status: 'done',
            cardIds: [getId('Launch the booking page')],
          },
        ],
      },
    }),
    ...buildPinnedTable(
      'Invoices',
      [
        { label: 'Invoice', width: 148 },
        {
          ...AMOUNT_COLUMN,
          label: 'Amount',
          kind: 'formula',
          formula: 'Hours * Rate',
        },
        {
          label: 'Status',
          kind: 'select',
          options: ['Draft', 'Sent', 'Paid'],
          width: 80,
        },
        { label: 'Due', kind: 'date' },
        { label: 'Client', kind: 'link', width: 148 },
        { label: 'Hours', kind: 'number', width: 72, total: 'sum' },
        { ...AMOUNT_COLUMN, label: 'Rate', total: 'average' },
      ],
      {
        'Class posters': {
          Client: createLinkValue('Alder Yoga'),
          Hours: 6,
          Rate: 65,
          Status: 'Paid',
          Due: getDay(-18),
        },
        'Brand workshop': {
          Client: createLinkValue('Harbour Bakery'),
          Hours: 4,
          Rate: 75,
          Status: 'Sent',
          Due: getDay(-2),
        },
        'Booking page': {
          Client: createLinkValue('Alder Yoga'),
          Hours: 18,
          Rate: 65,
          Status: 'Sent',
          Due: getDay(27),
        },
      },
    ),
    pinObject(
      buildTimelog('Billable hours', [
        [-3, '09:30', '12:15', 'Alder Yoga: booking page'],
        [-2, '10:00', '12:30', 'Harbour Bakery: logo sketches'],
        [-1, '14:00', '15:45', 'Harbour Bakery: colours'],
      ]),
    ),
    {
      typeId: 'image',
      title: 'Bakery logo',
      body: {
        assetKey: LOGO_ASSET_KEY,
        width: LOGO_PICTURE.width,
        height: LOGO_PICTURE.height,
      },
    },
    pinObject(
      buildNote('Start here', [
        'Every job is a card on [[Jobs]]. Drop one on Doing to start [[Billable hours]], and on Done to stop it.',
        '',
        '## When a client says yes',
        '',
        '1. Add a Client with their hourly rate.',
        '2. Go through [[New client steps]].',
        '3. Add their jobs to the board, and link each one to them.',
        '',
        '## Every Friday',
        '',
        '- Open a client and tap **Draft an invoice**, then fill in the hours in [[Invoices]].',
        '- Run **Unpaid invoices** in Search, and chase anything overdue.',
      ]),
    ),
    buildCustomObject(
      clientType,
      'Harbour Bakery',
      {
        Stage: 'Active',
        Contact: 'Noor Haddad',
        'E-mail': 'noor@example.com',
        'Hourly rate': 75,
      },
      'Opening a second shop. Call after 14:00, when the ovens are off.',
    ),
    buildCustomObject(
      clientType,
      'Alder Yoga',
      {
        Stage: 'Active',
        Contact: 'Tom Okafor',
        'E-mail': 'tom@example.com',
        'Hourly rate': 65,
      },
      'Needs a new timetable every term.',
    ),
    buildCustomObject(
      clientType,
      'Pedal Works',
      {
        Stage: 'Lead',
        Contact: 'Ines Duarte',
        'E-mail': 'ines@example.com',
        'Hourly rate': 75,
      },
      'A bike repair shop, two doors down from the bakery.',
    ),
    buildTask(
      'Refine the bakery logo',
      'doing',
      2,
      'Check that it still reads at the size of a stamp.',
    ),
    buildTask(
      'Design the bread bags',
      'open',
      12,
      'Two sizes, one colour, on brown paper.',
    ),
    buildTask(
      'Quote for the shop sign',
      'open',
      1,
      'Price painted wood and cut vinyl separately.',
    ),
    buildTask(
      'Send the new timetable',
      'open',
      5,
      'An A4 poster, and a square version for social media.',
    ),
    buildTask('Launch the booking page', 'done', -3, 'Live, and invoiced.'),
    buildChecklist('New client steps', [
      'Write down the goal, budget and deadline',
      'Send a quote with two rounds of changes',
      'Get the agreement signed',
      'Invoice the deposit',
      'Book the first review',
    ]),
    { typeId: 'diagram', title: 'How a job runs', body: PROCESS_DIAGRAM },
  ],
  links: [
    ['Refine the bakery logo', 'reference', 'Harbour Bakery'],
    ['Refine the bakery logo', 'reference', 'Bakery logo'],
    ['Design the bread bags', 'reference', 'Harbour Bakery'],
    ['Design the bread bags', 'depends-on', 'Refine the bakery logo'],
    ['Quote for the shop sign', 'reference', 'Pedal Works'],
    ['Send the new timetable', 'reference', 'Alder Yoga'],
    ['Launch the booking page', 'reference', 'Alder Yoga'],
    ['New client steps', 'peer', 'How a job runs'],
  ],
  savedQueries: [
    {
      name: 'Due in the next 7 days',
      text: "SELECT task WHERE status != 'done' AND due <= today+7 ORDER BY due",
    },
    {
      name: 'Unpaid invoices',
      text: "SELECT record WHERE table = 'Invoices' AND Status = 'Sent' ORDER BY Due",
    },
  ],
  automations: [
    {
      name: 'Start the clock',
      trigger: {
        kind: 'boardDrop',
        objectId: getId('Jobs'),
        columnId: 'doing',
      },
      steps: [
        ['startTimelog', { timelog: createObjectParameter('Billable hours') }],
      ],
    },
    {
      name: 'Stop the clock',
      trigger: { kind: 'boardDrop', objectId: getId('Jobs'), columnId: 'done' },
      steps: [
        ['stopTimelog', { timelog: createObjectParameter('Billable hours') }],
      ],
    },
    {
      name: 'Draft an invoice',
      trigger: { kind: 'typeButton', typeId: clientType.id },
      steps: [
        [
          'getField',
          { objects: TRIGGER, field: getFieldKey('Client', 'Hourly rate') },
        ],
        ['getCurrentDate', { dayOffset: 30 }],
        [
          'addTableRow',
          {
            table: createObjectParameter('Invoices'),
            cells: {
              source: 'cells',
              cells: {
                title: createTextParameter('Work for ', TRIGGER),
                [getFieldKey('Invoices', 'Client')]: TRIGGER,
                [getFieldKey('Invoices', 'Rate')]: {
                  source: 'step',
                  stepId: 'step-1',
                },
                [getFieldKey('Invoices', 'Status')]:
                  createFixedParameter('Draft'),
                [getFieldKey('Invoices', 'Due')]: PREVIOUS,
              },
            },
          },
        ],
      ],
    },
  ],
};
