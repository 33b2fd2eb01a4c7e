import type { TimelineBody } from '../../src/models/objectTypes/timeline';
import type { SampleWriter } from './SampleWriter';

type SampleEntry = [
  dayOffset: number,
  title: string,
  text: string,
  objectTitle?: string,
];

const MILESTONES: SampleEntry[] = [
  [-59, 'First lesson', 'Posture and the five-finger position.'],
  [-36, 'G major scale, two octaves', 'Thumb crossing is even at last.'],
  [-20, 'Played for the family', 'One slip, and kept going.', 'Lesson notes'],
  [
    -6,
    'Set a goal for the year',
    'Twenty minutes, five days a week.',
    'Practice time',
  ],
  [
    -3,
    'Minuet, hands together',
    'First eight bars at 84 bpm.',
    'Learn the Minuet in G',
  ],
];

export async function addTimelines(writer: SampleWriter): Promise<void> {
  const body: TimelineBody = {
    order: 'newest',
    entries: MILESTONES.map(([dayOffset, title, text, objectTitle]) => ({
      id: writer.transaction.createId(),
      date: writer.getDay(dayOffset),
      title,
      text,
      objectId: objectTitle ? writer.getObjectId(objectTitle) : null,
    })),
  };
  await writer.addObjects('Piano practice', 'timeline', [
    { title: 'Milestones', isPinned: true, body },
  ]);
}
