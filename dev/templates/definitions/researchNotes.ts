import { createTextParameter } from '../../../src/models/automations/parameters';
import type { Point } from '../../../src/models/geometry';
import type { InkColor, Stroke } from '../../../src/models/objectTypes/drawing';
import { encodePoints } from '../../../src/services/drawings/polylines';
import {
  buildCustomObject,
  buildCustomType,
  buildNote,
  pinObject,
} from '../objectBuilders';
import { getFieldKey, getId, PREVIOUS, TRIGGER } from '../references';
import type { TemplateDefinition } from '../TemplateDefinition';

const SEGMENT_COUNT = 24;

const QUESTION = 'What makes learning last?';
const SPACING = 'Space it out';
const TESTING = 'Test yourself';
const EBBINGHAUS = 'On memory';
const CEPEDA = 'Distributed practice in verbal recall tasks';
const ROEDIGER = 'Test-enhanced learning';

const OUTLINE_EDGES = [
  [QUESTION, SPACING],
  [SPACING, EBBINGHAUS],
  [SPACING, CEPEDA],
  [QUESTION, TESTING],
  [TESTING, ROEDIGER],
];

const sourceType = buildCustomType(
  { name: 'Source', icon: 'book-outline', color: 'slate' },
  [
    { label: 'Authors', kind: 'text' },
    { label: 'Year', kind: 'number' },
    {
      label: 'Status',
      kind: 'select',
      options: ['To read', 'Reading', 'Read'],
    },
  ],
);

/** Calls `getPoint` with fractions from 0 to 1. */
function buildStroke(
  id: string,
  color: InkColor,
  getPoint: (fraction: number) => Point,
): Stroke {
  const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
    getPoint(index / SEGMENT_COUNT),
  );
  return { id, tool: 'pen', color, width: 4, points: encodePoints(points) };
}

/** Two axes, and a curve that falls less after each review. */
const strokes = [
  buildStroke('y-axis', 'ink', fraction => ({ x: 20, y: 20 + 200 * fraction })),
  buildStroke('x-axis', 'ink', fraction => ({
    x: 20 + 320 * fraction,
    y: 220,
  })),
  ...[150, 95, 45].map((drop, index) =>
    buildStroke(`curve-${index}`, 'blue', fraction => ({
      x: 32 + 100 * (index + fraction),
      y: 40 + drop * (1 - Math.exp(-3 * fraction)),
    })),
  ),
];

export const researchNotes: TemplateDefinition = {
  id: 'research-notes',
  name: 'Research notes',
  description:
    'Go from a question to a draft. Keep each idea in its own note, linked to the sources that back it up.',
  illustration: 'notes',
  color: 'amber',
  featuredTypeIds: ['note', 'hierarchy', 'layout'],
  objectTypes: [sourceType],
  objects: [
    pinObject({
      typeId: 'hierarchy',
      title: 'Outline',
      body: {
        nodes: [...new Set(OUTLINE_EDGES.flat())].map(title => ({
          id: getId(title),
          isCollapsed: false,
        })),
        edges: OUTLINE_EDGES.map(([parent, child]) => ({
          fromId: getId(parent),
          toId: getId(child),
          kind: 'child',
        })),
      },
    }),
    buildNote(SPACING, [
      'The same hours of study go further when they are spread over days.',
      '',
      `- Forgetting is fastest just after learning: [[${EBBINGHAUS}]].`,
      '- Each review slows it down, as sketched in [[Forgetting curve]].',
      `- How long should the gaps be? Look in [[${CEPEDA}]].`,
    ]),
    { typeId: 'drawing', title: 'Forgetting curve', body: { strokes } },
    pinObject({
      typeId: 'layout',
      title: 'Desk',
      body: {
        items: [
          {
            id: 'heading',
            kind: 'text',
            style: 'heading',
            text: QUESTION,
            x: 0,
            y: 0,
            w: 368,
            h: 48,
          },
          {
            id: 'spacing',
            kind: 'object',
            objId: getId(SPACING),
            x: 0,
            y: 64,
            w: 176,
            h: 160,
          },
          {
            id: 'testing',
            kind: 'object',
            objId: getId(TESTING),
            x: 192,
            y: 64,
            w: 176,
            h: 160,
          },
          {
            id: 'curve',
            kind: 'object',
            objId: getId('Forgetting curve'),
            x: 0,
            y: 240,
            w: 176,
            h: 160,
          },
          {
            id: 'question',
            kind: 'text',
            style: 'sticky',
            text: 'Does this hold for skills as well as facts?',
            x: 192,
            y: 240,
            w: 176,
            h: 112,
          },
        ],
      },
    }),
    pinObject(
      buildNote('Start here', [
        `Begin with one question, like [[${QUESTION}]]`,
        '',
        '1. Add a Source for each book or paper. **Reading list** in Search shows those you have not finished.',
        '2. Open a source and tap **Take notes** for a note that links back to it.',
        '3. Keep to one idea a note, in your own words.',
        '4. Spread the notes out on the [[Desk]], order them in the [[Outline]], then write the [[Draft]].',
      ]),
    ),
    pinObject(
      buildNote(
        'Draft',
        [
          '# Learning that lasts',
          '',
          'Rereading feels productive, but two less comfortable habits do more.',
          '',
          '## The evidence',
          '',
          `1. [[${SPACING}]]`,
          `2. [[${TESTING}]]`,
          '',
          '## Open questions',
          '',
          '- Does this hold for skills as well as facts?',
        ],
        'markdown',
      ),
    ),
    buildNote(QUESTION, [
      'Which ways of studying still pay off a month later?',
      '',
      `Two leads so far: [[${SPACING}]] and [[${TESTING}]].`,
    ]),
    buildNote(TESTING, [
      'Recalling something strengthens it more than reading it again.',
      '',
      `In [[${ROEDIGER}]], rereading won after five minutes, but recall practice won after a week.`,
    ]),
    {
      typeId: 'text',
      title: 'Search terms',
      body: {
        text: 'spacing effect\ndistributed practice\nretrieval practice\ninterleaving',
      },
    },
    buildCustomObject(
      sourceType,
      EBBINGHAUS,
      { Authors: 'Ebbinghaus', Year: 1885, Status: 'Read' },
      'He learnt lists of nonsense syllables, and timed how long they took to relearn.',
    ),
    buildCustomObject(
      sourceType,
      ROEDIGER,
      { Authors: 'Roediger and Karpicke', Year: 2006, Status: 'Reading' },
      'Students either reread a passage or wrote down what they remembered of it.',
    ),
    buildCustomObject(
      sourceType,
      CEPEDA,
      { Authors: 'Cepeda and others', Year: 2006, Status: 'To read' },
      'A review of experiments on spacing.',
    ),
  ],
  links: [
    [SPACING, 'peer', TESTING],
    [QUESTION, 'reference', 'Search terms'],
  ],
  savedQueries: [
    { name: 'Reading list', text: "SELECT Source WHERE Status != 'Read'" },
  ],
  automations: [
    {
      name: 'Take notes',
      trigger: { kind: 'typeButton', typeId: sourceType.id },
      steps: [
        [
          'setField',
          {
            objects: TRIGGER,
            field: getFieldKey('Source', 'Status'),
            value: 'Reading',
          },
        ],
        [
          'createObject',
          { type: 'note', title: createTextParameter('Notes: ', TRIGGER) },
        ],
        ['linkObjects', { objects: PREVIOUS, targets: TRIGGER }],
      ],
    },
  ],
};
