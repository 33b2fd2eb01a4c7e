import { tapButton } from '../support/buttons';
import { submitSheet } from '../support/itemForm';
import { openRecentObject, seedObject } from '../support/objectEditor';
import { getCell, INVOICE_COLUMNS, seedTable } from '../support/table';
import { defineScene } from './defineScene';

const JOBS = ['Lowtide', 'Fernway', 'Marlow', 'Kiln'].flatMap(client =>
  ['logo', 'site', 'tags', 'signs'].map(job => `${client} ${job}`),
);
const STATUSES = ['Paid', 'Paid', 'Late', 'Sent', 'Draft'];
const ROWS = JOBS.map((job, index) => [
  job,
  6 + ((index * 7) % 27),
  80 + (index % 3) * 5,
  null,
  STATUSES[index % 5],
  `2027-03-${10 + index}`,
  index < 3,
]);

defineScene('cells', async ({ app, page, captureScreen }) => {
  await seedTable(app, ROWS);
  await openRecentObject(app, 'Invoices');
  await getCell(page, 'Amount', 5).tap();
  await captureScreen('formula-selected');

  await tapButton(page, 'Edit Amount');
  await captureScreen('formula-editor');

  await tapButton(page, 'Save');
  await getCell(page, 'Status', 3).tap();
  await captureScreen('select-cell');

  await getCell(page, 'Job', 2).tap();
  await captureScreen('row-selected');

  await tapButton(page, 'Edit Job');
  await captureScreen('typing');

  await tapButton(page, 'Done');
  await tapButton(page, 'Open row');
  await page.getByRole('textbox', { name: 'Hours' }).waitFor();
  await captureScreen('opened-row');
});

defineScene('errors and filters', async ({ app, page, captureScreen }) => {
  await seedTable(
    app,
    [['A job with a very long name indeed', 'tbc', 80], ...ROWS.slice(0, 4)],
    INVOICE_COLUMNS.slice(0, 4),
  );
  await openRecentObject(app, 'Invoices');
  await getCell(page, 'Amount', 1).tap();
  await captureScreen('errors');

  await tapButton(page, 'Filter');
  await page.getByRole('textbox', { name: 'Value' }).fill('1000');
  await captureScreen('filter');

  await tapButton(page, 'Apply filter');
  await captureScreen('filtered');
});

defineScene('empty', async ({ app, page, captureScreen }) => {
  await seedObject(app, { typeId: 'table' });
  await openRecentObject(app, 'Untitled');
  await page.getByText('No rows yet').waitFor();
  await captureScreen('empty');
});

defineScene('table sheets', async ({ app, page, captureScreen }) => {
  await seedTable(app, ROWS.slice(0, 4));
  await openRecentObject(app, 'Invoices');
  await tapButton(page, 'Sort');
  await captureScreen('sort');

  await submitSheet(page, 'Close');
  await tapButton(page, /^Hours column/);
  await captureScreen('column-menu');

  await tapButton(page, 'Edit column');
  await page.getByRole('radio', { name: 'Currency' }).tap();
  await captureScreen('column');

  await submitSheet(page);
  await tapButton(page, /^Total of Hours/);
  await captureScreen('total');

  await submitSheet(page, 'Close');
  await getCell(page, 'Job', 2).tap();
  await tapButton(page, 'Cell and row actions');
  await captureScreen('cell-menu');

  await submitSheet(page, 'Delete row');
  await captureScreen('row-deleted');

  await tapButton(page, 'Filter');
  await page.getByRole('textbox', { name: 'Value' }).fill('999');
  await submitSheet(page, 'Apply filter');
  await captureScreen('no-matches');

  await tapButton(page, /^Hours column/);
  await tapButton(page, 'Delete column');
  await page.getByRole('button', { name: 'Cancel' }).waitFor();
  await captureScreen('delete-column');
});

defineScene('new column', async ({ app, page, captureScreen }) => {
  await seedTable(app, ROWS.slice(0, 4));
  await openRecentObject(app, 'Invoices');
  await tapButton(page, 'Column');
  await page.getByRole('textbox', { name: 'Column name' }).fill('Discount');
  await captureScreen('new-column');

  await tapButton(page, 'Close');
  await captureScreen('discard-column');
});
