import type { SampleWriter } from './SampleWriter';

export async function addTasks(writer: SampleWriter): Promise<void> {
  await writer.addObjects('Studio', 'task', [
    { title: 'File VAT return', fields: { status: 'done' } },
    { title: 'Update portfolio' },
    { title: 'Collect references', fields: { status: 'done' } },
    { title: 'Spring book covers', fields: { due: writer.getDay(14) } },
    {
      title: 'Kiln colour palette',
      fields: { due: writer.getDay(7) },
      body: {
        text: 'Match the green to the celadon glaze, then check it on uncoated stock.',
      },
    },
    {
      title: 'Lowtide menu layout',
      fields: { status: 'doing', due: writer.getDay(5) },
    },
    { title: 'Chase Fernway', fields: { due: writer.getDay(-2) } },
    { title: 'Order box proofs', fields: { due: writer.getDay(3) } },
    {
      title: 'Send logo concepts',
      fields: { status: 'doing', due: writer.getInstant(0, '14:00') },
      body: { text: 'Three routes for Kiln, in one PDF.' },
    },
  ]);
  await writer.addObjects('Japan trip', 'task', [
    { title: 'Renew passport', fields: { status: 'done' } },
    { title: 'Buy rail pass', fields: { due: writer.getDay(30) } },
    {
      title: 'Book kiln tour',
      fields: { due: writer.getDay(21) },
      body: { text: 'Ask if we can glaze our own cups.' },
    },
  ]);
  await writer.addObjects('Piano practice', 'task', [
    { title: 'Book the tuner', fields: { due: writer.getDay(10) } },
    { title: 'Learn the Minuet in G', fields: { status: 'doing' } },
  ]);
}
