import {
  buildChecklist,
  buildCustomObject,
  buildCustomType,
  buildNote,
  buildTimeline,
  buildTimelog,
  pinObject,
} from '../objectBuilders';
import {
  createObjectParameter,
  getDay,
  getFieldKey,
  getId,
  getInstant,
  PREVIOUS,
  TRIGGER,
} from '../references';
import type { TemplateDefinition } from '../TemplateDefinition';

const habitType = buildCustomType(
  { name: 'Habit', icon: 'star-outline', color: 'orange' },
  [
    { label: 'Cue', kind: 'text' },
    { label: 'Last done', kind: 'date' },
  ],
);

export const habitTracker: TemplateDefinition = {
  id: 'habit-tracker',
  name: 'Habit tracker',
  description:
    'Tick off each habit with one tap, see what is left for today, and watch the days add up.',
  illustration: 'chart',
  color: 'orange',
  featuredTypeIds: ['timelog', 'checklist'],
  objectTypes: [habitType],
  objects: [
    pinObject(
      buildTimeline('Habit log', [
        { date: getInstant(-2, '07:15'), objectId: getId('Stretch') },
        { date: getInstant(-2, '21:55'), objectId: getId('Read') },
        { date: getInstant(-1, '13:20'), objectId: getId('Walk outside') },
        { date: getInstant(-1, '22:05'), objectId: getId('Read') },
      ]),
    ),
    pinObject(
      buildTimelog('Reading time', [
        [-6, '21:30', '21:40', 'Chapter 1'],
        [-5, '21:30', '21:50', 'Chapter 2'],
        [-4, '21:45', '22:00', 'Chapter 3'],
        [-2, '21:30', '21:55', 'Chapter 4'],
        [-1, '21:30', '22:05', 'Chapters 5 and 6'],
      ]),
    ),
    pinObject(
      buildChecklist('Evening routine', [
        'Log today’s habits',
        'Put walking shoes by the door',
        'Charge the phone in another room',
        'Open the book',
      ]),
    ),
    buildCustomObject(
      habitType,
      'Read',
      { Cue: 'In bed', 'Last done': getDay(-1) },
      'Aim for twenty minutes. On a hard day, one page counts.',
    ),
    buildCustomObject(
      habitType,
      'Walk outside',
      { Cue: 'After lunch', 'Last done': getDay(-1) },
      'Aim for half an hour. On a hard day, once round the block counts.',
    ),
    buildCustomObject(
      habitType,
      'Stretch',
      { Cue: 'While the kettle boils', 'Last done': getDay(-2) },
      'Aim for five minutes. On a hard day, one stretch counts.',
    ),
    pinObject(
      buildNote('Start here', [
        'Choose no more than three habits, and give each a cue: something you already do every day.',
        '',
        '1. Run **Left for today** in Search.',
        '2. When you have done one, open it and tap **Done today**. It goes into the [[Habit log]].',
        '3. Once a week, answer the questions in [[Weekly review]].',
        '',
        'Missed a day? Just do the smallest version tomorrow.',
      ]),
    ),
    buildNote(
      'Weekly review',
      [
        'Look through the [[Habit log]] and [[Reading time]] first.',
        '',
        '## Which habit came easily, and why?',
        '',
        '## What got in the way?',
        '',
        '## What one thing will I change?',
      ],
      'markdown',
    ),
  ],
  links: [
    ['Read', 'reference', 'Reading time'],
    ['Evening routine', 'reference', 'Read'],
    ['Evening routine', 'reference', 'Walk outside'],
  ],
  savedQueries: [
    { name: 'Left for today', text: 'SELECT Habit WHERE "Last done" != today' },
  ],
  automations: [
    {
      name: 'Done today',
      trigger: { kind: 'typeButton', typeId: habitType.id },
      steps: [
        ['getCurrentDate'],
        [
          'setField',
          {
            objects: TRIGGER,
            field: getFieldKey('Habit', 'Last done'),
            value: PREVIOUS,
          },
        ],
        [
          'addToTimeline',
          { objects: TRIGGER, timeline: createObjectParameter('Habit log') },
        ],
      ],
    },
  ],
};
