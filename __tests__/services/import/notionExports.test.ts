import { createLinkId } from '../../../src/models/links';
import { LinkRepository } from '../../../src/repositories/LinkRepository';
import { planFile } from '../../support/importCsv';
import { createZip, importFiles } from '../../support/importFiles';
import {
  BOWL,
  HOME,
  MUG,
  NOTION_FILES,
  OTHER_MUG,
  POTS,
} from '../../support/notionExport';

const IMAGE = { assetKey: expect.any(String) };
const VIEW = '1'.repeat(32);

/** Imports a page that embeds a CSV file of one row, and a database of two. */
function importEmbeddedTable(row: string) {
  return importFiles({
    [`Studio ${HOME}.md`]: `# Studio\n\n[Pots](Studio/Pots%20${VIEW}.csv)`,
    [`Pots ${POTS}_all.csv`]: `Name,Size,Made in\nBowl,3,Studio (Studio%20${HOME}.md)\nMug,2,`,
    [`Studio/Pots ${VIEW}.csv`]: `Name,Made in,Size\n${row}`,
  });
}

/** Splits the files between two inner zips. */
async function importExport() {
  const entries = Object.entries(NOTION_FILES);
  const context = await importFiles({
    'Export-1-Part-1.zip': createZip(Object.fromEntries(entries.slice(0, 2))),
    'Export-1-Part-2.zip': createZip(Object.fromEntries(entries.slice(2))),
  });
  const [home, glazes, pots, bowl, mug, otherMug] = context.objects;
  const table = await context.tableService.readTable(pots.id);
  return { ...context, home, glazes, pots, bowl, mug, otherMug, table };
}

/** Imports `cells` as the "Value" property of a database. */
async function importProperty(cells: string[]) {
  const lines = ['Name,Value', ...cells.map(cell => `Row,"${cell}"`)];
  const { objects, tableService } = await importFiles({
    [`Pots ${POTS}.csv`]: lines.join('\n'),
  });
  const { columns, rows } = await tableService.readTable(objects[0].id);
  return {
    columns: columns.slice(1),
    values: rows.map(row => row.cells.slice(1)),
  };
}

/** Returns a zip whose one entry claims to expand to 768 MB. */
function createLargePart() {
  const bytes = Buffer.from(createZip({ 'A.md': '' }));
  bytes.writeUInt32LE(768 * 1024 * 1024, bytes.indexOf('PK\x01\x02') + 24);
  return bytes;
}

test('creates one object per page, database and row, without ids in the titles', async () => {
  const { objects, plan } = await importExport();

  expect(objects.map(({ typeId, title }) => `${typeId} ${title}`)).toEqual([
    'markdown Studio',
    'markdown Glazes: tests',
    'table Pots',
    'record Bowl',
    'record Mug',
    'record Mug',
  ]);
  expect(plan.skippedFiles).toEqual([]);
});

test('links a page to its subpage and its database', async () => {
  const { home, glazes, pots } = await importExport();

  expect(home.body.links).toMatchObject([
    { objectId: glazes.id },
    { objectId: pots.id },
  ]);
});

test('resolves the Notion address and the image path in a page', async () => {
  const { glazes, bowl } = await importExport();

  expect(glazes.body).toMatchObject({
    links: [{ objectId: bowl.id }],
    images: [IMAGE],
  });
});

test('converts the cells, including relations and images', async () => {
  const { table, bowl, mug, otherMug } = await importExport();

  expect(table.rows.map(row => row.cells)).toEqual([
    [
      'Bowl',
      24.5,
      '2027-03-04',
      true,
      [{ objectId: mug.id }, { objectId: otherMug.id }],
      IMAGE,
    ],
    ['Mug', 12, '2027-03-05T20:30:00.000Z', false, { objectId: bowl.id }, null],
    ['Mug', 14, null, false, null, null],
  ]);
});

test('reads a multi-select cell as a list', async () => {
  const { values } = await importProperty(['Clay, Glaze', 'Glaze']);

  expect(values).toEqual([[['Clay', 'Glaze']], [['Glaze']]]);
});

test('gives a multi-select column one option per element', async () => {
  const { columns } = await importProperty(['Clay, Glaze', 'Glaze']);

  expect(columns).toMatchObject([
    { kind: 'select', options: ['Clay', 'Glaze'] },
  ]);
});

test.each([
  ['commas', ['Leeds, UK', 'York, UK']],
  ['an arrow', ['Leeds → York', 'March 4, 2027 → March 6, 2027']],
])('leaves text with %s unsplit', async (_description, cells) => {
  expect((await importProperty(cells)).values.flat()).toEqual(cells);
});

test('gives date ranges a start column and an end column', async () => {
  const { columns } = await importProperty([
    'March 4, 2027 → March 6, 2027',
    'March 9, 2027',
  ]);

  expect(columns).toMatchObject([
    { label: 'Value', kind: 'date' },
    { label: 'Value end', kind: 'date' },
  ]);
});

test.each([
  ['March 4, 2027 → March 6, 2027', '2027-03-04', '2027-03-06'],
  [
    'March 4, 2027 9:00 AM (GMT+1) → 10:30 AM',
    '2027-03-04T08:00:00.000Z',
    '2027-03-04T09:30:00.000Z',
  ],
  [
    '2027/03/04 9:00 → 2027/03/05 10:30 (GMT+1)',
    '2027-03-04T08:00:00.000Z',
    '2027-03-05T09:30:00.000Z',
  ],
])('reads the date range %s', async (cell, expectedStart, expectedEnd) => {
  expect((await importProperty([cell])).values).toEqual([
    [expectedStart, expectedEnd],
  ]);
});

test('joins rows that differ only in a date range with their pages', async () => {
  const { objects } = await importFiles({
    [`Pots ${POTS}.csv`]:
      'Name,Dried\nMug,2027/03/04 → 2027/03/09\nMug,2027/03/04 → 2027/03/05',
    [`Pots/Mug ${MUG}.md`]: '# Mug\n\nDried: 2027/03/04 → 2027/03/05\n\nFast',
    [`Pots/Mug ${OTHER_MUG}.md`]:
      '# Mug\n\nDried: 2027/03/04 → 2027/03/09\n\nSlow',
  });

  expect(objects.slice(1).map(row => row.body.text)).toEqual(['Slow', 'Fast']);
});

test('joins rows of the same title with their pages by their properties', async () => {
  const { mug, otherMug } = await importExport();

  expect([mug.body.text, otherMug.body.text]).toEqual([
    'The small one.',
    'Handle: pulled',
  ]);
});

test('links a row to the pages that its page links to', async () => {
  const { dataStore, bowl, glazes } = await importExport();

  const link = await dataStore.runRead(sql =>
    new LinkRepository(sql).findById(
      createLinkId(bowl.id, glazes.id, 'reference'),
    ),
  );

  expect(link).toMatchObject({ fromId: bowl.id, toId: glazes.id });
});

test('replaces the file paths in a row’s notes with names', async () => {
  const { bowl } = await importExport();

  expect(bowl.body.text).toBe('See tests.\n\n[Image 1]');
});

test('stores the images of a row’s page as fields', async () => {
  const { bowl } = await importExport();

  expect(bowl.fields['Image 1']).toEqual(IMAGE);
});

test.each([
  ['a directory with the id', `Pots ${POTS}/`, 'Name,Size\nBowl,3'],
  ['a directory with a short id', 'Pots cccc-cccc/', 'Name,Size\nBowl,3'],
  ['no directories', '', 'Name,Size\nBowl,3'],
  ['the title in the second column', 'Pots/', 'Size,Name\n3,Bowl'],
])('joins a row in an export with %s', async (_description, directory, csv) => {
  const { objects } = await importFiles({
    [`Pots ${POTS}.csv`]: csv,
    [`${directory}Bowl ${BOWL}.md`]: '# Bowl\n\nSize: 3\n\nChipped.',
  });

  expect(objects).toMatchObject([
    { title: 'Pots' },
    { title: 'Bowl', body: { text: 'Chipped.' } },
  ]);
});

test('retains a relation to a page outside the export as text', async () => {
  const cell = `Studio (https://www.notion.so/${HOME})`;

  const { objects } = await importFiles({
    [`Pots ${POTS}.csv`]: `Name,Made in\nBowl,${cell}`,
  });

  expect(Object.values(objects[1].fields)).toEqual([cell]);
});

test('stores only the title of a relation to a file outside the export', async () => {
  const { objects } = await importFiles({
    [`Pots ${POTS}.csv`]: `Name,Made in\nBowl,Studio (../Studio%20${HOME}.md)`,
  });

  expect(Object.values(objects[1].fields)).toEqual(['Studio']);
});

test('imports the rows of a linked view only in their database', async () => {
  const { objects } = await importEmbeddedTable(
    `Bowl,Studio (../Studio%20${HOME}.md),3`,
  );

  expect(objects.map(({ title }) => title)).toEqual([
    'Studio',
    'Pots',
    'Bowl',
    'Mug',
  ]);
});

test('resolves a link to a linked view to its database', async () => {
  const { objects } = await importEmbeddedTable('Mug,,2');

  expect(objects[0].body.links).toMatchObject([{ objectId: objects[1].id }]);
});

test('retains a table that differs from a database in one cell', async () => {
  const { plan } = await importEmbeddedTable('Mug,,9');

  expect(plan.tables).toHaveLength(2);
});

test('skips a zip inside an inner zip', async () => {
  const part = createZip({ 'Part-2.zip': createZip({ 'A.md': '' }) });

  const plan = await planFile('Export.zip', createZip({ 'Part-1.zip': part }));

  expect(plan.skippedFiles).toEqual([
    { path: 'Part-2.zip', messageKey: 'fileImport.reasons.nestedZip' },
  ]);
});

test.each([
  ['unsafePath', createZip({ '../A.md': '' })],
  ['expandedTooLarge', createLargePart()],
  ['damaged', 'text'],
])('refuses inner zips as %s', async (code, part) => {
  const result = planFile(
    'Export.zip',
    createZip({ 'Part-1.zip': part, 'Part-2.zip': part }),
  );

  await expect(result).rejects.toMatchObject({
    messageKey: `fileImport.archive.${code}`,
  });
});
