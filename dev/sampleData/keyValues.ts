import type { KeyValueBody } from '../../src/models/objectTypes/keyValue';
import type { SampleWriter } from './SampleWriter';

const TRIP_ESSENTIALS = {
  Departure: 'Sat 27 March, 11:20',
  'Booking code': 'QX7R4M',
  'Rail pass': '14 days, ordinary',
  'Ryokan check-in': '15:00 to 18:00',
  'Daily budget': '¥14,000',
  'Insurance policy': 'TR 2048 7731',
};

export async function addKeyValues(writer: SampleWriter): Promise<void> {
  const body: KeyValueBody = {
    pairs: Object.entries(TRIP_ESSENTIALS).map(([key, value]) => ({
      id: writer.transaction.createId(),
      key,
      value,
    })),
  };
  await writer.addObjects('Japan trip', 'keyvalue', [
    { title: 'Trip essentials', isPinned: true, body },
  ]);
}
