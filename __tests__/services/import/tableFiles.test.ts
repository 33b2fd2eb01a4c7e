import { createMemoryDocument } from '../../../dev/node/MemoryDocumentPicker';
import {
  OperationCancelledError,
  type Progress,
} from '../../../src/models/operations';
import { createTestContext } from '../../support/createTestContext';
import { planFile } from '../../support/importCsv';
import { importFiles, listStoredObjects } from '../../support/importFiles';

function createCsv(rowCount: number) {
  return `Name,Size\n${'Bowl,1\n'.repeat(rowCount)}`;
}

/** Each reading of the clock uses up a time slice, so every step reports progress. */
function createSlowContext() {
  let time = 0;
  return createTestContext({
    entitlement: 'full',
    platform: { clock: { getTime: () => (time += 50) } },
  });
}

test.each([
  ['fileImport.reasons.emptyTable', ',,\n\n'],
  ['fileImport.reasons.tableNotUtf8', Buffer.from('Name\nCéladon', 'latin1')],
  ['fileImport.reasons.tableNotUtf8', Buffer.from('Name\nBowl', 'utf16le')],
  ['fileImport.reasons.rowTooLarge', `Name,Note\nBowl,${'é'.repeat(500_000)}`],
  ['table.errors.tooManyRows', createCsv(20_001)],
  ['table.errors.tooManyColumns', 'a,'.repeat(201)],
])('skips a file with the reason %s', async (messageKey, content) => {
  const plan = await planFile('Pots.csv', content);

  expect(plan).toMatchObject({ tables: [], skippedFiles: [{ messageKey }] });
});

test('accepts 20,000 rows', async () => {
  const plan = await planFile('Pots.csv', createCsv(20_000));

  expect(plan.tables[0].preview.rowCount).toBe(20_000);
});

test('names the line of an unclosed quote', async () => {
  const plan = await planFile('Pots.csv', 'Name,Note\nBowl,"blue\nMug,red');

  expect(plan.skippedFiles[0].location).toEqual({
    line: 2,
    value: 'Bowl,"blue',
  });
});

test('stores the whole of a long title in the notes', async () => {
  const title = 'a'.repeat(501);

  const { objects } = await importFiles({ 'Pots.tsv': `Name\n${title}` });

  expect(objects[1]).toMatchObject({
    title: 'a'.repeat(500),
    body: { text: title },
  });
});

test('refuses to import while a question is open', async () => {
  const { importService, universe } = await createTestContext();
  const plan = await planFile('Pots.csv', 'Name,Fired\nBowl,03/04/2027');

  const result = importService.runImport(plan, { universeId: universe.id });

  await expect(result).rejects.toMatchObject({
    messageValues: { path: 'Pots.csv', line: 2, value: '03/04/2027' },
  });
});

test('counts the table and its rows towards the free limit', async () => {
  const { importService, universe } = await createTestContext();
  const plan = await planFile('Pots.csv', createCsv(50));

  const result = importService.runImport(plan, { universeId: universe.id });

  await expect(result).rejects.toMatchObject({
    violation: { requiredCount: 51 },
  });
});

test('stops reading a file when it is cancelled', async () => {
  const { importService } = await createTestContext();
  const controller = new AbortController();

  const result = importService.planImport(
    [createMemoryDocument('Pots.csv', createCsv(1))],
    {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    },
  );

  await expect(result).rejects.toThrow(OperationCancelledError);
});

test('stores nothing when it is cancelled after a batch of rows', async () => {
  const context = await createSlowContext();
  const plan = await planFile('Pots.csv', createCsv(500));
  const controller = new AbortController();
  const onProgress = ({ completedCount }: Progress) =>
    completedCount === 450 && controller.abort();

  const result = context.importService.runImport(
    plan,
    { universeId: context.universe.id },
    { signal: controller.signal, onProgress },
  );

  await expect(result).rejects.toThrow(OperationCancelledError);
  expect(await listStoredObjects(context)).toEqual([]);
});

test('says how to import a .txt file', async () => {
  const plan = await planFile('Prices.txt', 'Item\tPrice');

  expect(plan.skippedFiles).toEqual([
    { path: 'Prices.txt', messageKey: 'fileImport.reasons.plainText' },
  ]);
});
