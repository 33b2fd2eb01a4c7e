import { parseStaff } from '../../sampleData/parseStaff';
import {
  buildChecklist,
  buildNote,
  buildTask,
  buildTimeline,
  buildTimelog,
  pinObject,
} from '../objectBuilders';
import { createObjectParameter, getDay, getId, TRIGGER } from '../references';
import type { TemplateDefinition } from '../TemplateDefinition';

/** The first eight bars of Beethoven's theme, which is in the public domain. */
const ODE_TO_JOY_NOTES = [
  ...parseStaff(
    'treble',
    [
      'E4/4 E4/4 F4/4 G4/4 G4/4 F4/4 E4/4 D4/4 C4/4 C4/4 D4/4 E4/4 E4/4. D4/8 D4/2',
      'E4/4 E4/4 F4/4 G4/4 G4/4 F4/4 E4/4 D4/4 C4/4 C4/4 D4/4 E4/4 D4/4. C4/8 C4/2',
    ].join(' '),
  ),
  ...parseStaff(
    'bass',
    'C3+G3/1 B2+G3/1 C3+G3/1 B2+G3/1 C3+G3/1 B2+G3/1 C3+G3/1 B2+G3/2 C3+G3/2',
  ),
];

const SCALE_NOTES = [
  ...parseStaff('treble', 'G4/4 A4/4 B4/4 C5/4 D5/4 E5/4 F#5/4 G5/4'),
  ...parseStaff('bass', 'G2/4 A2/4 B2/4 C3/4 D3/4 E3/4 F#3/4 G3/4'),
];

export const musicPractice: TemplateDefinition = {
  id: 'music-practice',
  name: 'Music practice',
  description:
    'Write out the pieces you are learning, time each session with one tap, and look back on how far you have come.',
  illustration: 'score',
  color: 'pink',
  featuredTypeIds: ['score', 'timelog', 'timeline'],
  objects: [
    pinObject({
      typeId: 'score',
      title: 'Ode to Joy',
      body: { keySignature: 0, timeSignature: '4/4', notes: ODE_TO_JOY_NOTES },
    }),
    pinObject(
      buildTimelog('Practice time', [
        [-5, '18:00', '18:20', 'Scales, hands separately'],
        [-3, '18:15', '18:45', 'Ode to Joy, right hand'],
        [-2, '07:40', '08:00', 'Left-hand chords'],
        [-1, '18:00', '18:35', 'Bars 1 to 4, hands together'],
      ]),
    ),
    buildTimeline('Progress', [
      {
        date: getDay(-14),
        title: 'First lesson',
        text: 'Posture, and five-finger patterns.',
      },
      {
        date: getDay(-5),
        title: 'A scale without a slip',
        text: 'At 60 beats a minute.',
        objectId: getId('G major scale'),
      },
      {
        date: getDay(-1),
        title: 'Hands together',
        text: 'The first four bars, slowly.',
        objectId: getId('Ode to Joy'),
      },
    ]),
    pinObject(
      buildChecklist('Half-hour routine', [
        'Scales, 5 min',
        'The hardest bar, slowly, 10 min',
        'The whole piece, 10 min',
        'Something just for fun, 5 min',
      ]),
    ),
    pinObject(
      buildNote('Start here', [
        'A little every day beats a lot once a week.',
        '',
        '1. Open a piece from [[Repertoire]] and tap **Start or stop practice**. The time goes into [[Practice time]].',
        '2. Follow the [[Half-hour routine]].',
        '3. When a piece comes together, tap **Mark a milestone** to add it to [[Progress]].',
        '',
        'After a lesson, make a task for each thing to work on. **Practice goals** in Search lists them.',
      ]),
    ),
    {
      typeId: 'score',
      title: 'G major scale',
      body: { keySignature: 1, timeSignature: '4/4', notes: SCALE_NOTES },
    },
    {
      typeId: 'list',
      title: 'Repertoire',
      body: { itemIds: ['Ode to Joy', 'G major scale'].map(getId) },
    },
    buildTask(
      'Play Ode to Joy from memory',
      'doing',
      7,
      'Count the dotted rhythm in bars 4 and 8 aloud.',
    ),
    buildTask(
      'Bring the scale up to 80 bpm',
      'open',
      14,
      'Add four beats a minute after three clean runs.',
    ),
  ],
  links: [
    ['Play Ode to Joy from memory', 'reference', 'Ode to Joy'],
    ['Bring the scale up to 80 bpm', 'reference', 'G major scale'],
  ],
  savedQueries: [
    {
      name: 'Practice goals',
      text: "SELECT task WHERE status != 'done' ORDER BY due",
    },
  ],
  automations: [
    {
      name: 'Start or stop practice',
      trigger: { kind: 'typeButton', typeId: 'score' },
      steps: [
        ['toggleTimelog', { timelog: createObjectParameter('Practice time') }],
      ],
    },
    {
      name: 'Mark a milestone',
      trigger: { kind: 'typeButton', typeId: 'score' },
      steps: [
        [
          'addToTimeline',
          { objects: TRIGGER, timeline: createObjectParameter('Progress') },
        ],
      ],
    },
  ],
};
