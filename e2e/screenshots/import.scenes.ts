import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test, type Page } from '@playwright/test';
import { strToU8, unzipSync, zipSync, type Zippable } from 'fflate';
import { NOTION_FILES } from '../../__tests__/support/notionExport';
import { PNG_BYTES } from '../../__tests__/support/sampleImage';
import type { AppDriver } from '../support/AppDriver';
import { defineScene } from './defineScene';

const ORDERS_CSV = `Studio orders, spring
Item;Price;Ordered;Status;Paid
Stoneware, 25 kg;24,50 €;03/04/2027;Delivered;yes
Tenmoku glaze from the old supplier;18,75 €;05/04/2027;Delivered;yes
Kiln shelf;1.240,00 €;11/04/2027;Ordered;no
Cones;tbc;02/05/2027;Ordered;no
Sieve;9,90 €;06/05/2027;Delivered;yes
Wax resist;6,20 €;07/05/2027;Ordered;no
`;

const FIRINGS_CSV = `Name,Glazes,Fired,Kiln built
Bisque,"Ash, Shino","March 4, 2027 → March 6, 2027",05-03-12
Raku,Shino,"March 9, 2027",
`;

function createVault(noteCount: number) {
  const files: Zippable = {
    '.obsidian/app.json': strToU8('{}'),
    'Attachments/kiln.png': PNG_BYTES,
    'Attachments/Clay price list.pdf': strToU8(''),
    'Attachments/Suppliers/Delivery schedule for the spring and summer firings.xlsx':
      strToU8(''),
    'Glazes/Céladon.md': Buffer.from('Céladon', 'latin1'),
    'Glazes/Tenmoku.md': strToU8('---\ncone: [10\n---\n![[kiln.png]]'),
  };
  for (let index = 1; index < noteCount; index += 1) {
    files[`Firings/Firing ${index}.md`] = strToU8('Glazed with [[Tenmoku]].');
  }
  return zipSync(files);
}

async function openImport(app: AppDriver) {
  await app.setEntitlement('full');
  await app.openTab('Settings');
  await app.page.getByRole('button', { name: 'Import', exact: true }).tap();
}

async function chooseFile(page: Page, name: string, bytes: Uint8Array) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose files' }).tap();
  await (
    await fileChooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}

defineScene('import a vault', async ({ app, page, captureScreen }) => {
  await openImport(app);
  await captureScreen('intro');
  await chooseFile(page, 'Pottery.zip', createVault(128));
  await page.getByLabel('Universe name').waitFor();
  await captureScreen('preview');
  await page.getByRole('button', { name: 'Import 128 notes' }).tap();
  await page.getByText('Import complete').waitFor();
  await captureScreen('result');
});

defineScene('import a directory', async ({ app, page, captureScreen }) => {
  const directory = test.info().outputPath('Pottery');
  for (const [path, bytes] of Object.entries(unzipSync(createVault(12)))) {
    mkdirSync(dirname(join(directory, path)), { recursive: true });
    writeFileSync(join(directory, path), bytes);
  }
  await openImport(app);
  await page.getByRole('button', { name: 'Choose folder' }).tap();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /on this computer/ }).tap();
  await (await fileChooser).setFiles(directory);
  await page.getByRole('button', { name: 'Import 12 notes' }).waitFor();
  await captureScreen('directory-preview');
});

defineScene('import progress', async ({ app, page, captureScreen }) => {
  await openImport(app);
  // The 49th read never completes, so the progress bar stands still.
  await app.evaluate(({ platform }) => {
    platform.documentPicker.pickDocuments = async () =>
      Array.from({ length: 128 }, (_, index) => ({
        name: `Firing ${index}.md`,
        size: 0,
        readRange: () =>
          new Promise<Uint8Array>(resolve => {
            if (index < 48) {
              setTimeout(() => resolve(new Uint8Array()), 5);
            }
          }),
        deleteCopy: async () => {},
      }));
  });
  await page.getByRole('button', { name: 'Choose files' }).tap();
  await page.getByRole('button', { name: 'Cancel' }).waitFor();
  await captureScreen('progress');
});

defineScene('import errors', async ({ app, page, captureScreen }) => {
  await openImport(app);
  await chooseFile(page, 'Pottery.zip', createVault(3).slice(0, 200));
  await page.getByText('Nothing was imported').waitFor();
  await captureScreen('damaged-zip');
  await chooseFile(page, 'Clay price list.pdf', strToU8('%PDF'));
  await page.getByText('Nothing to import').waitFor();
  await captureScreen('nothing-found');
});

defineScene('import a spreadsheet', async ({ app, page, captureScreen }) => {
  await openImport(app);
  await chooseFile(page, 'Orders.csv', strToU8(ORDERS_CSV));
  await page.getByText('Which date is 03/04/2027?').waitFor();
  await captureScreen('csv-question');
  await page.getByRole('radio', { name: /Day first/ }).tap();
  await page.getByRole('button', { name: 'Price, Number' }).tap();
  await captureScreen('csv-column-kind');
  await page.getByRole('radio', { name: 'Number' }).tap();
  await page.getByText('Orders.csv, line 6').scrollIntoViewIfNeeded();
  await captureScreen('csv-warnings');
  await page.getByRole('button', { name: /Header row/ }).tap();
  await captureScreen('csv-header-row');
  await page.getByRole('radio', { name: /Line 2/ }).tap();
  await page.getByRole('button', { name: 'Import 1 table' }).tap();
  await page.getByText('Import complete').waitFor();
  await captureScreen('csv-result');
});

defineScene('import from Notion', async ({ app, page, captureScreen }) => {
  const entries = Object.entries(NOTION_FILES).map(([path, content]) => [
    path,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  const part = zipSync(Object.fromEntries(entries));
  await openImport(app);
  await chooseFile(
    page,
    'Export-5f0c21ab.zip',
    zipSync({ 'Export-5f0c21ab-Part-1.zip': part }),
  );
  await page.getByLabel('Universe name').waitFor();
  await captureScreen('notion-preview');
  await page.getByRole('button', { name: 'Import 2 notes and 1 table' }).tap();
  await page.getByText('Import complete').waitFor();
  await app.openTab('Search');
  await page.getByRole('searchbox').fill('Bowl');
  await page.getByRole('button', { name: /^Bowl/ }).tap();
  await page.getByText('Goes with').first().waitFor();
  await captureScreen('notion-row');
});

defineScene(
  'import lists and short dates',
  async ({ app, page, captureScreen }) => {
    await openImport(app);
    await chooseFile(
      page,
      `Firings ${'a'.repeat(32)}.csv`,
      strToU8(FIRINGS_CSV),
    );
    await page.getByText('Which date is 05-03-12?').waitFor();
    await captureScreen('year-question');
    await page.getByRole('radio', { name: /Year first/ }).tap();
    await page.getByRole('button', { name: 'Import 1 table' }).tap();
    await page.getByText('Import complete').waitFor();
    await app.openTab('Search');
    await page.getByRole('searchbox').fill('Firings');
    await page.getByRole('button', { name: /^Firings.*Table/ }).tap();
    await page.getByLabel('Glazes, row 1: Ash, Shino').tap();
    await captureScreen('multi-select');
  },
);

defineScene('import sort codes', async ({ app, page, captureScreen }) => {
  await openImport(app);
  await chooseFile(
    page,
    'Suppliers.csv',
    strToU8('Supplier,Sort code\nClayworks,40-11-18\nKiln Care,40-02-25'),
  );
  await page.getByText('Is 40-11-18 a date?').waitFor();
  await captureScreen('code-question');
  await page.getByRole('radio', { name: /Not a date/ }).tap();
  await page.getByRole('button', { name: 'Sort code, Text' }).waitFor();
  await captureScreen('code-column');
});
