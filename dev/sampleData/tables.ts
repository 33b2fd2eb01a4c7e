import { createTable } from '../../src/services/tables/createTable';
import type { SampleWriter } from './SampleWriter';

/** The job, its hours, rate and status, and the days from today until it is due. */
const INVOICES = [
  ['Lowtide logo', 24, 80, 'Paid', -60],
  ['Fernway site', 32, 80, 'Paid', -45],
  ['Marlow tags', 9, 80, 'Paid', -30],
  ['Fernway fair', 14, 85, 'Late', -9],
  ['Lowtide signs', 10, 85, 'Sent', 6],
  ['Marlow jersey', 18, 90, 'Draft', 30],
] as const;

export async function addTables(writer: SampleWriter): Promise<void> {
  const format = { style: 'currency' } as const;
  const table = await createTable(writer.transaction, {
    universeId: writer.ids.universeIds.Studio,
    title: 'Invoices',
    columns: [
      { label: 'Job', width: 116 },
      { label: 'Hours', kind: 'number', width: 66, total: 'sum' },
      { label: 'Rate', kind: 'number', width: 72, total: 'average', format },
      {
        label: 'Amount',
        kind: 'formula',
        formula: 'Hours * Rate',
        width: 78,
        total: 'sum',
        format,
      },
      {
        label: 'Status',
        kind: 'select',
        options: ['Draft', 'Sent', 'Paid', 'Late'],
        width: 72,
      },
      { label: 'Due date', kind: 'date' },
      {
        label: 'Days left',
        kind: 'formula',
        formula: 'IF(Status = "Paid", "", DAYS([Due date], TODAY()))',
        width: 84,
      },
    ],
    rows: INVOICES.map(([job, hours, rate, status, dayOffset]) => [
      job,
      hours,
      rate,
      null,
      status,
      writer.getDay(dayOffset),
    ]),
  });
  writer.ids.objectIds[table.title] = table.id;
}
