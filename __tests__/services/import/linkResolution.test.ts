import { listObjectReferences } from '../../../src/models/objectReferences';
import { createTestContext } from '../../support/createTestContext';
import {
  createZipDocument,
  importFiles,
  listStoredObjects,
} from '../../support/importFiles';

test.each([
  ['[[kiln]]', 'Tools/Kiln.md'],
  ['[[Kiln.md]]', 'Tools/Kiln.md'],
  ['![[Tools/Kiln#Firing]]', 'Studio/Tools/Kiln.md'],
  ['[[Node.js]]', 'Tools/Node.js.md'],
  ['[[Caf\u00e9]]', 'Places/Cafe\u0301.md'],
  ['[[Cafe\u0301]]', 'Places/Caf\u00e9.md'],
  ['[kiln](../Tools/Gas%20Kiln.md)', 'Tools/Gas Kiln.md'],
  ['[kiln](/Tools/Kiln.md)', 'Tools/Kiln.md'],
])('links %j to %j', async (text, path) => {
  const { linkedTexts } = await importFiles({
    'Notes/Source.md': text,
    [path]: 'target',
  });

  expect(linkedTexts).toEqual(['target']);
});

test.each([
  ['[[Plan]]', 'Plan.md', 'Notes/Plan.md'],
  ['[plan](Plan.md)', 'Notes/Plan.md', 'Plan.md'],
  ['[[Plan]]', 'Notes/Deep/Plan.md', 'A/Plan.md'],
  ['[[Plan]]', 'A/Plan.md', 'B/Deep/Plan.md'],
  ['[[plan]]', 'plan.md', 'Plan.md'],
])(
  'resolves %j to %j rather than %j',
  async (text, expectedPath, otherPath) => {
    const { linkedTexts } = await importFiles({
      'Notes/Source.md': text,
      [otherPath]: 'other',
      [expectedPath]: 'expected',
    });

    expect(linkedTexts).toEqual(['expected']);
  },
);

test('links to a note by its alias', async () => {
  const { linkedTexts } = await importFiles({
    'Source.md': '[[oven]]',
    'Kiln.md': '---\naliases: [Oven]\n---\ntarget',
  });

  expect(linkedTexts).toEqual(['target']);
});

test('does not link a web address to a file of the same name', async () => {
  const { linkedTexts } = await importFiles({
    'Source.md': '[kiln](https://example.com/Kiln.md)',
    'Kiln.md': '',
  });

  expect(linkedTexts).toEqual([]);
});

test.each(['"[[Kiln]]"', '[[Kiln]]'])(
  'converts the front matter value %s to a link value',
  async value => {
    const { note, objects } = await importFiles({
      'Source.md': `---\ntool: ${value}\n---\n`,
      'Kiln.md': '',
    });

    expect(note.fields).toEqual({ tool: { objectId: objects[1].id } });
  },
);

test('links to a Markdown object that the universe already holds', async () => {
  const context = await createTestContext();
  const kiln = await context.createObject('markdown', 'Kiln');
  const plan = await context.importService.planImport([
    createZipDocument({ 'Source.md': '[[Kiln]]' }),
  ]);

  await context.importService.runImport(plan, { universeId: kiln.universeId });

  const [, source] = await listStoredObjects(context);
  expect(listObjectReferences(source)).toMatchObject([{ targetId: kiln.id }]);
});
