import type { SampleWriter } from './SampleWriter';

const INVOICES = [
  {
    title: 'Invoice 27-1',
    client: 'Lowtide Café',
    amount: 800,
    status: 'Paid',
    dayOffset: -20,
  },
  {
    title: 'Invoice 27-2',
    client: 'Fernway Books',
    amount: 1260,
    status: 'Late',
    dayOffset: -9,
  },
  {
    title: 'Invoice 27-3',
    client: 'Kiln Ceramics',
    amount: 2400,
    status: 'Sent',
    dayOffset: 12,
  },
];

export async function addRecords(writer: SampleWriter): Promise<void> {
  await writer.addObjects(
    'Studio',
    'record',
    INVOICES.map(({ title, client, amount, status, dayOffset }) => ({
      title,
      fields: {
        Client: { objectId: writer.getObjectId(client) },
        Amount: amount,
        Status: status,
        Due: writer.getDay(dayOffset),
      },
    })),
  );
  await writer.addObjects('Japan trip', 'record', [
    {
      title: 'Ryokan in Kyoto',
      fields: { 'Check-in': writer.getDay(84), Nights: 3, Breakfast: true },
    },
  ]);
}
