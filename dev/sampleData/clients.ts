import type { SampleWriter } from './SampleWriter';

export async function addClients(writer: SampleWriter): Promise<void> {
  const { transaction, ids } = writer;
  const [clientType] = await transaction.saveCustomTypes([
    {
      ...transaction.createBaseRecord(),
      universeId: ids.universeIds.Studio,
      name: 'Client',
      icon: 'briefcase-outline',
      color: 'slate',
      fields: [
        {
          key: 'stage',
          label: 'Stage',
          kind: 'select',
          options: ['Lead', 'Active', 'Past'],
        },
        { key: 'contact', label: 'Contact', kind: 'text', options: [] },
        { key: 'dayRate', label: 'Day rate', kind: 'number', options: [] },
        { key: 'since', label: 'Since', kind: 'date', options: [] },
        { key: 'retainer', label: 'Retainer', kind: 'bool', options: [] },
      ],
    },
  ]);
  await writer.addObjects('Studio', clientType.id, [
    {
      title: 'Kiln Ceramics',
      isPinned: true,
      fields: {
        stage: 'Active',
        contact: 'Hélène Marchand',
        dayRate: 480,
        since: writer.getDay(-60),
        retainer: true,
      },
      body: { text: 'A two-person pottery. Prefers calls in the morning.' },
    },
    {
      title: 'Fernway Books',
      fields: {
        stage: 'Active',
        contact: 'Tom Okafor',
        dayRate: 420,
        since: writer.getDay(-400),
        retainer: false,
      },
    },
    {
      title: 'Lowtide Café',
      fields: {
        stage: 'Active',
        contact: 'Priya Nair',
        dayRate: 400,
        since: writer.getDay(-150),
        retainer: false,
      },
    },
    {
      title: 'Northside Cycles',
      fields: { stage: 'Lead', contact: 'Sam Lindqvist' },
    },
  ]);
}
