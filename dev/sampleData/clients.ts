import { createFieldKey } from '../../src/models/fields';
import type { SampleWriter } from './SampleWriter';

export async function addClients(writer: SampleWriter): Promise<void> {
  const { transaction, ids } = writer;
  const [stageKey, contactKey, dayRateKey, sinceKey, retainerKey] = Array.from(
    { length: 5 },
    () => createFieldKey(transaction.createId()),
  );
  const [clientType] = await transaction.saveCustomTypes([
    {
      ...transaction.createBaseRecord(),
      universeId: ids.universeIds.Studio,
      name: 'Client',
      icon: 'briefcase-outline',
      color: 'slate',
      fields: [
        {
          key: stageKey,
          label: 'Stage',
          kind: 'select',
          options: ['Lead', 'Active', 'Past'],
        },
        { key: contactKey, label: 'Contact', kind: 'text', options: [] },
        { key: dayRateKey, label: 'Day rate', kind: 'number', options: [] },
        { key: sinceKey, label: 'Since', kind: 'date', options: [] },
        { key: retainerKey, label: 'Retainer', kind: 'bool', options: [] },
      ],
    },
  ]);
  await writer.addObjects('Studio', clientType.id, [
    {
      title: 'Kiln Ceramics',
      fields: {
        [stageKey]: 'Active',
        [contactKey]: 'Hélène Marchand',
        [dayRateKey]: 480,
        [sinceKey]: writer.getDay(-60),
        [retainerKey]: true,
      },
      body: { text: 'A two-person pottery. Prefers calls in the morning.' },
    },
    {
      title: 'Fernway Books',
      fields: {
        [stageKey]: 'Active',
        [contactKey]: 'Tom Okafor',
        [dayRateKey]: 420,
        [sinceKey]: writer.getDay(-400),
        [retainerKey]: false,
      },
    },
    {
      title: 'Lowtide Café',
      fields: {
        [stageKey]: 'Active',
        [contactKey]: 'Priya Nair',
        [dayRateKey]: 400,
        [sinceKey]: writer.getDay(-150),
        [retainerKey]: false,
      },
    },
    {
      title: 'Northside Cycles',
      fields: { [stageKey]: 'Lead', [contactKey]: 'Sam Lindqvist' },
    },
  ]);
}
