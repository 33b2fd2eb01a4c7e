import type { Trigger } from '../../src/models/automations/automation';
import {
  createObjectsParameter,
  createTextParameter,
  type Parameter,
} from '../../src/models/automations/parameters';
import type { BoardBody } from '../../src/models/objectTypes/board';
import { buildSteps, type StepInput } from '../buildSteps';
import type { SampleUniverseName, SampleWriter } from './SampleWriter';

interface SampleAutomation {
  name: string;
  universeName: SampleUniverseName;
  trigger: Trigger;
  steps: StepInput[];
}

const PREVIOUS = { source: 'previous' } as const;
const DOING_COLUMN_INDEX = 1;

async function listSamples(writer: SampleWriter): Promise<SampleAutomation[]> {
  function chooseObject(title: string): Parameter {
    return createObjectsParameter([writer.getObjectId(title)]);
  }

  function createButton(title: string): Trigger {
    return { kind: 'objectButton', objectId: writer.getObjectId(title) };
  }

  const board = await writer.transaction.getLiveObject<BoardBody>(
    writer.getObjectId('Client work'),
  );
  const timelog = chooseObject('Kiln hours');
  const document = chooseObject('Work journal');
  return [
    {
      name: 'Wrap up the day',
      universeName: 'Studio',
      trigger: { kind: 'manual' },
      steps: [
        ['stopTimelog', { timelog }],
        ['getTimelogDuration', { timelog }],
        [
          'appendToMarkdown',
          { text: createTextParameter('Kiln so far: ', PREVIOUS), document },
        ],
        [
          'copyToClipboard',
          { text: createTextParameter({ source: 'step', stepId: 'step-3' }) },
        ],
      ],
    },
    {
      name: 'Start Kiln timer',
      universeName: 'Studio',
      trigger: createButton('Send logo concepts'),
      steps: [['startTimelog', { timelog }]],
    },
    {
      name: 'Start work',
      universeName: 'Studio',
      trigger: {
        kind: 'boardDrop',
        objectId: board.id,
        columnId: board.body.columns[DOING_COLUMN_INDEX].id,
      },
      steps: [
        [
          'getLinkedObjects',
          { objects: { source: 'trigger' }, type: 'timelog' },
        ],
        ['startTimelog', { timelog: PREVIOUS }],
      ],
    },
    {
      name: 'Clip to journal',
      universeName: 'Studio',
      trigger: { kind: 'shortcut' },
      steps: [
        ['pasteFromClipboard'],
        ['appendToMarkdown', { text: createTextParameter(PREVIOUS), document }],
      ],
    },
    {
      name: 'Toggle practice timer',
      universeName: 'Piano practice',
      trigger: createButton('Minuet in G'),
      steps: [['toggleTimelog', { timelog: chooseObject('Practice time') }]],
    },
  ];
}

export async function addAutomations(writer: SampleWriter): Promise<void> {
  const { transaction, ids } = writer;
  await writer.addObjects('Studio', 'markdown', [
    {
      title: 'Work journal',
      body: writer.createMarkdownBody(
        'Sketched three logo routes. The round mark is the strongest.',
      ),
    },
  ]);
  const samples = await listSamples(writer);
  await transaction.saveAutomations(
    samples.map(({ name, universeName, trigger, steps }, index) => ({
      ...transaction.createBaseRecord(),
      createdAt: transaction.currentTime - samples.length + index,
      universeId: ids.universeIds[universeName],
      name,
      trigger,
      steps: buildSteps(steps),
      snoozeUntil: null,
    })),
  );
}
