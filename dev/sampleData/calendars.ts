import type { EventRange } from '../../src/models/eventRange';
import { createLink } from '../../src/services/links/linkWrites';
import type { SampleWriter } from './SampleWriter';

const LINKS = [
  ['Lowtide menu call', 'Lowtide Café'],
  ['Kiln logo review', 'Send logo concepts'],
  ['Kiln logo review', 'Kiln Ceramics'],
];

export async function addCalendars(writer: SampleWriter): Promise<void> {
  function createRange(
    dayOffset: number,
    from: string,
    to: string,
  ): EventRange {
    return {
      start: writer.getInstant(dayOffset, from),
      end: writer.getInstant(dayOffset, to),
    };
  }

  await writer.addObjects('Studio', 'calendar', [{ title: 'Studio calendar' }]);
  const containerId = writer.getObjectId('Studio calendar');
  const events = [
    { title: 'Lowtide menu call', fields: createRange(0, '10:30', '11:00') },
    {
      title: 'Lunch at the print shop',
      fields: { ...createRange(0, '12:30', '13:15'), location: 'Mill Lane' },
    },
    {
      title: 'Kiln logo review',
      fields: {
        ...createRange(0, '15:00', '16:00'),
        location: 'Kiln workshop',
      },
      body: { text: 'Bring the three routes, printed at actual size.' },
    },
    {
      title: 'Box press check',
      fields: { start: writer.getDay(4), end: writer.getDay(5) },
    },
  ];
  await writer.addObjects(
    'Studio',
    'event',
    events.map(event => ({ ...event, containerId })),
  );
  for (const titles of LINKS) {
    const [fromId, toId] = titles.map(title => writer.getObjectId(title));
    await createLink(writer.transaction, fromId, toId, 'reference');
  }
}
