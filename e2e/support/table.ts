import type { Page } from '@playwright/test';
import type { NewTableInput } from '../../src/services/tables/createTable';
import type { AppDriver } from './AppDriver';

const format = { style: 'currency' } as const;

export const INVOICE_COLUMNS: NewTableInput['columns'] = [
  { label: 'Job', width: 116 },
  { label: 'Hours', kind: 'number', width: 66, total: 'sum' },
  { label: 'Rate', kind: 'number', width: 66, format },
  {
    label: 'Amount',
    kind: 'formula',
    formula: 'Hours * Rate',
    width: 80,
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
  { label: 'Filed', kind: 'bool', width: 64 },
];

/** Stores the table "Invoices" in a new universe, "Studio". */
export async function seedTable(
  app: AppDriver,
  rows: NewTableInput['rows'],
  columns = INVOICE_COLUMNS,
) {
  // A JSON string crosses into the page far faster than nested arrays.
  await app.evaluate(async ({ services }, json) => {
    const universe = await services.universeService.createUniverse('Studio');
    await services.tableService.createTable({
      ...JSON.parse(json),
      universeId: universe.id,
      title: 'Invoices',
    });
  }, JSON.stringify({ columns, rows }));
}

/** `position` counts from 1. */
export function getCell(page: Page, label: string, position: number) {
  return page.locator(`[aria-label^="${label}, row ${position}:"]`);
}
