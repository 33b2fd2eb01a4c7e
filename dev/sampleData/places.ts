import type { Pin } from '../../src/models/objectTypes/map';
import { createLink } from '../../src/services/links/linkWrites';
import { buildPin } from '../../src/services/places/pins';
import type { SampleWriter } from './SampleWriter';

const LOCATIONS = [
  {
    title: 'Tokyo',
    fields: { lat: 35.68, lon: 139.77, address: 'Marunouchi' },
  },
  {
    title: 'Hakone',
    fields: { lat: 35.23, lon: 139.03, address: 'Lake Ashi, Kanagawa' },
  },
  {
    title: 'Kyoto',
    fields: { lat: 35.01, lon: 135.77, address: 'Higashiyama Ward' },
    body: { text: 'Four nights. Take bus 206 from the station.' },
  },
];

const PLAIN_PINS = [
  { label: 'Nikko', lat: 36.75, lon: 139.6 },
  { label: 'Kanazawa', lat: 36.56, lon: 136.66 },
  { label: 'Naoshima', lat: 34.46, lon: 133.99 },
  { label: 'Hiroshima', lat: 34.39, lon: 132.46 },
];

export async function addPlaces(writer: SampleWriter): Promise<void> {
  const { transaction } = writer;
  await writer.addObjects('Japan trip', 'location', LOCATIONS);
  const pins: Pin[] = [
    ...LOCATIONS.map(({ title, fields }) => ({
      ...buildPin(transaction.createId(), fields),
      objectId: writer.getObjectId(title),
    })),
    ...PLAIN_PINS.map(pin => buildPin(transaction.createId(), pin, pin.label)),
  ];
  await writer.addObjects('Japan trip', 'map', [
    { title: 'Spring route', isPinned: true, body: { pins } },
  ]);
  for (const title of ['Ryokan in Kyoto', 'Tea tasting']) {
    await createLink(
      transaction,
      writer.getObjectId(title),
      writer.getObjectId('Kyoto'),
      'reference',
    );
  }
}
