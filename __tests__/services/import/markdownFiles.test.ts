import { createNoteFiles, importFiles } from '../../support/importFiles';
import { PNG_BYTES } from '../../support/sampleImage';

test('creates a Markdown object with the name and source of its file', async () => {
  const { note } = await importFiles({
    'Glaze v1.2.md': '#  Title\n\n* [[Missing]]  \n',
  });

  expect(note).toMatchObject({
    typeId: 'markdown',
    title: 'Glaze v1.2',
    body: { text: '#  Title\n\n* [[Missing]]  \n' },
  });
});

test('imports more notes than one batch holds', async () => {
  const { objects } = await importFiles(createNoteFiles(500));

  expect(objects).toHaveLength(500);
});

test('ignores a byte order mark and CRLF line endings', async () => {
  const { note } = await importFiles({
    'A.md': '\uFEFF---\r\nrating: 7\r\n---\r\nOne\r\nTwo',
  });

  expect(note).toMatchObject({
    fields: { rating: 7 },
    body: { text: 'One\nTwo' },
  });
});

test('stores an embedded image as an asset', async () => {
  const { note, assetService } = await importFiles({
    'A.md': '![[kiln.png]]',
    'Files/Kiln.PNG': PNG_BYTES,
  });

  expect(await assetService.readAsset(note.body.images[0].assetKey)).toEqual(
    PNG_BYTES,
  );
});

test('converts a front matter link to an image into an image value', async () => {
  const { note, assetService } = await importFiles({
    'A.md': '---\ncover: "[[kiln.png]]"\n---\n',
    'kiln.png': PNG_BYTES,
  });

  const [assetKey] = await assetService.listStoredKeys();
  expect(note.fields).toEqual({ cover: { assetKey } });
});

test.each([
  ['Latin.md', 'fileImport.reasons.notUtf8', Buffer.from('café', 'latin1')],
  ['Wide.md', 'fileImport.reasons.notUtf8', Buffer.from('cafe', 'utf16le')],
  ['Long.md', 'fileImport.reasons.noteTooLarge', 'a'.repeat(1_000_001)],
  ['Quotes.md', 'storage.objectTooLarge', '"'.repeat(600_000)],
  ['Paper.pdf', 'fileImport.reasons.unsupportedType', ''],
  ['Inner.zip', 'fileImport.reasons.nestedZip', ''],
  ['unused.png', 'fileImport.reasons.unusedImage', PNG_BYTES],
  ['used.png', 'assets.unsupportedImage', '<html>'],
])('skips %s with the reason %s', async (path, messageKey, content) => {
  const { plan } = await importFiles({
    'A.md': '![](used.png)',
    [path]: content,
  });

  expect(plan.skippedFiles).toMatchObject([{ path, messageKey }]);
});

test('lists a hidden directory once', async () => {
  const { plan } = await importFiles({
    'A.md': '',
    '.trash/B.md': '',
    '.trash/C.md': '',
  });

  expect(plan.skippedFiles).toEqual([
    { path: '.trash/', messageKey: 'fileImport.reasons.hidden' },
  ]);
});

test('ignores the metadata files of macOS', async () => {
  const { plan } = await importFiles({
    'Pottery/A.md': '',
    'Pottery/.DS_Store': '',
    '__MACOSX/Pottery/._A.md': '',
  });

  expect(plan).toMatchObject({
    suggestedUniverseName: 'Pottery',
    objects: [{ path: 'A.md' }],
    skippedFiles: [],
  });
});
