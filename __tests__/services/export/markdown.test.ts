import { unzipSync } from 'fflate';
import { loadCompleteUniverse } from '../../../dev/fixtures/loadCompleteUniverse';
import { listInlineLinks } from '../../../src/models/inlineLinks';
import { formatDrawingSvg } from '../../../src/services/export/markdown/drawingSvg';
import { retargetLinks } from '../../../src/services/export/markdown/linkTargets';
import { LinkTargetIndex } from '../../../src/services/import/LinkTargetIndex';
import {
  createEmptyTestContext,
  createTestContext,
} from '../../support/createTestContext';
import { createTestStroke } from '../../support/createTestStroke';
import {
  createImage,
  exportBytes,
  exportObjectText,
  exportUniverse,
  exportVault,
} from '../../support/exportFiles';
import { importFiles } from '../../support/importFiles';

test('titles that share a safe name export as distinct files', async () => {
  const context = await createTestContext();
  for (const title of ['Plan', 'plan', 'Q?1', 'Q>1', '../a#b', '']) {
    await context.createObject('note', title);
  }

  expect(Object.keys(await exportVault(context))).toEqual([
    'Notes/Plan.md',
    'Notes/plan (2).md',
    'Notes/Q 1.md',
    'Notes/Q 1 (2).md',
    'Notes/a b.md',
    'Notes/Untitled.md',
  ]);
});

test('front matter has the fields by label, and a title that the file name cannot hold', async () => {
  const context = await createTestContext();
  const task = await context.createObject('task', 'Fire?', {
    fields: { due: '2027-03-05', code: '00420', tags: ['a', 'b'] },
    body: { text: 'Cone 10' },
  });

  expect(await exportObjectText(context, task.id, 'markdown')).toBe(
    '---\nStatus: open\nDue: 2027-03-05\ncode: "00420"\ntags:\n  - a\n  - b\ntitle: Fire?\n---\nCone 10',
  );
});

test('the empty properties of an imported note are exported again', async () => {
  const text = '---\ngenre: []\nartist: ""\nyear:\n---\nAlbum';
  const context = await importFiles({ 'Template.md': text });

  expect(await exportObjectText(context, context.note.id, 'markdown')).toBe(
    text,
  );
});

test.each([
  ['[[Old]]', '[[New (2)]]'],
  ['![[Old#Part|alias]]', '![[New (2)#Part|alias]]'],
  ['[Old](Old#part "Old")', '[Old](../Tasks/New%20%282%29.md#part "Old")'],
  [
    '[![](Old)](https://example.com)',
    '[![](../Tasks/New%20%282%29.md)](https://example.com)',
  ],
  ['`[[Old]]` [[Other]]', '`[[Old]]` [[Other]]'],
  ['```\n[[Old]]\n```', '```\n[[Old]]\n```'],
])('the text %j becomes %j', (text, expected) => {
  expect(
    retargetLinks(text, 'Notes/A.md', new Map([['Old', 'Tasks/New (2).md']])),
  ).toBe(expected);
});

test('a table has its rows and the results of its formulas', async () => {
  const context = await createTestContext();
  const table = await context.tableService.createTable({
    universeId: context.universe.id,
    title: 'Costs',
    columns: [
      { label: 'Item' },
      { label: 'Price', kind: 'number' },
      { label: 'Double', kind: 'formula', formula: '[Price] * 2' },
    ],
    rows: [['a|b', 3]],
  });

  expect(await exportObjectText(context, table.id, 'markdown')).toBe(
    '| Item | Price | Double |\n| --- | --- | --- |\n| a\\|b | 3 | 6 |',
  );
});

test('a calendar lists its events by date', async () => {
  const context = await createTestContext();
  const { id: containerId } = await context.createObject('calendar', 'Work');
  await context.createObject('event', 'Fair', {
    containerId,
    fields: { start: '2027-05-12', end: '2027-05-13' },
  });
  await context.createObject('event', 'Firing', {
    containerId,
    fields: { start: '2027-05-01', end: '2027-05-01' },
  });

  expect((await exportVault(context))['Calendars/Work.md']).toBe(
    '- 1 May 2027: [[Firing]]\n- 12 May 2027 – 13 May 2027: [[Fair]]',
  );
});

test('a pin has the title and coordinates of its location', async () => {
  const context = await createTestContext();
  const { id: objectId } = await context.createObject('location', 'Kyoto', {
    fields: { lat: 35.5, lon: 135.5 },
  });
  const map = await context.createObject('map', 'Route', {
    body: { pins: [{ id: 'a', lat: 0, lon: 0, label: '', objectId }] },
  });

  expect(await exportObjectText(context, map.id, 'markdown')).toMatch(
    /^- Kyoto \(35\.50*, 135\.50*\)$/,
  );
});

test('an object with an image exports as a zip of both', async () => {
  const context = await createTestContext();
  const { id: objectId } = await createImage(context);

  const bytes = await exportBytes(
    context,
    { kind: 'object', objectId },
    'markdown',
  );

  expect(Object.keys(unzipSync(bytes))).toEqual([
    'Kiln.md',
    'Attachments/Kiln.png',
  ]);
});

test('a note imports again with its link to a renamed object, and its image', async () => {
  const context = await createTestContext();
  const image = await createImage(context, 'New name');
  await context.createObject('note', 'Glazes', {
    body: {
      text: '[[Old name]] ![[photo.png]]',
      links: [{ target: 'Old name', objectId: image.id }],
      images: [{ target: 'photo.png', assetKey: image.body.assetKey }],
    },
  });

  const { objects } = await importFiles(
    unzipSync(await exportUniverse(context, 'markdownArchive')),
  );

  expect(objects[1].body).toMatchObject({
    links: [{ target: 'New name', objectId: objects[0].id }],
    images: [{ target: 'New name.png' }],
  });
});

test('every link in an export of all types leads to one of its files', async () => {
  const context = await createEmptyTestContext();
  const files = await exportVault(
    context,
    await loadCompleteUniverse(context.services),
  );
  const index = new LinkTargetIndex();
  Object.keys(files).forEach(path => index.addPath(path, path));

  const targets = Object.entries(files)
    .filter(([path]) => path.endsWith('.md'))
    .flatMap(([path, text]) =>
      listInlineLinks(text)
        .filter(link => !link.target.includes('://'))
        .map(link => index.findTarget(link, path)),
    );

  expect(targets.length).toBeGreaterThan(20);
  expect(targets).not.toContain(null);
});

test('a drawing exports a later highlighter below the ink', () => {
  const svg = formatDrawingSvg([
    createTestStroke('pen'),
    createTestStroke('highlighter', 0, { tool: 'highlighter', color: 'amber' }),
  ]);

  expect(svg).toMatch(/stroke="goldenrod".*stroke="black"/s);
});
