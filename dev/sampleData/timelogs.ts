import type { TimelogBody } from '../../src/models/objectTypes/timelog';
import type { SampleWriter } from './SampleWriter';

type SampleSession = [
  dayOffset: number,
  start: string,
  end: string,
  text?: string,
];

export async function addTimelogs(writer: SampleWriter): Promise<void> {
  function createBody(sessions: SampleSession[]): TimelogBody {
    return {
      sessions: sessions.map(([dayOffset, start, end, text = '']) => ({
        id: writer.transaction.createId(),
        start: Date.parse(writer.getInstant(dayOffset, start)),
        end: Date.parse(writer.getInstant(dayOffset, end)),
        text,
      })),
    };
  }

  await writer.addObjects('Studio', 'timelog', [
    {
      title: 'Kiln hours',
      isPinned: true,
      body: createBody([
        [-12, '10:00', '12:15', 'Site visit'],
        [-9, '14:00', '15:30'],
        [-5, '11:00', '11:45'],
        [-4, '09:00', '12:30', 'Sketching'],
        [-3, '12:15', '17:00'],
        [-2, '09:30', '12:00'],
        [-1, '09:10', '10:40'],
        [-1, '13:30', '16:05', 'Lettering'],
      ]),
    },
  ]);
  await writer.addObjects('Piano practice', 'timelog', [
    {
      title: 'Practice time',
      body: createBody([
        [-4, '19:00', '19:25'],
        [-2, '18:40', '19:00'],
        [-1, '19:10', '19:45'],
      ]),
    },
  ]);
}
