import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runInspect } from '../../dev/inspect/runInspect';

const directory = mkdtempSync(join(tmpdir(), 'asterism-inspect-'));

beforeAll(() => {
  mkdirSync(join(directory, 'vault'));
  writeFileSync(
    join(directory, 'vault/Bowl.md'),
    '---\ncone: 6\nglaze: "[[Tenmoku]]"\n---\n',
  );
  writeFileSync(join(directory, 'vault/Tenmoku.md'), 'Rich in **iron**');
  writeFileSync(join(directory, 'prices.pdf'), '');
  writeFileSync(join(directory, 'firings.csv'), 'Pot,Day\nBowl,03/04/2027');
});

afterAll(() => rmSync(directory, { recursive: true }));

test('prints query results with link values as titles', async () => {
  const result = await runInspect(
    ['vault', '--query', 'SELECT markdown WHERE cone = 6'],
    directory,
  );

  expect(result).toEqual({
    exitCode: 0,
    outputLines: [
      '{"typeId":"markdown","title":"Bowl","fields":{"cone":6,"glaze":"Tenmoku"}}',
    ],
    errorLines: [],
  });
});

test('prints search results', async () => {
  const result = await runInspect(['vault', '--search', 'iron'], directory);

  expect(result.outputLines).toEqual([
    '{"typeId":"markdown","title":"Tenmoku","fields":{}}',
  ]);
});

test('fails with the reason when every file is skipped', async () => {
  const result = await runInspect(['prices.pdf', '--search', 'a'], directory);

  expect(result).toEqual({
    exitCode: 1,
    outputLines: [],
    errorLines: [
      'Skipped prices.pdf: This kind of file can’t be imported.',
      'Nothing to import',
    ],
  });
});

test('fails with the line, the value and the fix for an ambiguous cell', async () => {
  const result = await runInspect(['firings.csv', '--search', 'a'], directory);

  expect(result).toEqual({
    exitCode: 1,
    outputLines: [],
    errorLines: [
      'firings.csv, line 2: the date “03/04/2027” could have its day, month and year in more than one order. Choose one in the preview, or write dates as YYYY-MM-DD.',
    ],
  });
});

test('prints a Markdown export', async () => {
  const result = await runInspect(
    ['vault/Tenmoku.md', '--export', 'markdown'],
    directory,
  );

  expect(result.outputLines).toEqual(['Rich in **iron**']);
});

test('prints a table as CSV', async () => {
  writeFileSync(join(directory, 'cones.csv'), 'Pot,Cone\nBowl,6');

  const result = await runInspect(['cones.csv', '--export', 'csv'], directory);

  expect(result.outputLines[0].trim()).toBe('Pot,"Cone"\r\nBowl,6');
});

test('takes its own JSON export as input', async () => {
  const { outputLines } = await runInspect(
    ['vault', '--export', 'json'],
    directory,
  );
  writeFileSync(join(directory, 'vault.json'), outputLines[0]);

  const result = await runInspect(
    ['vault.json', '--search', 'iron'],
    directory,
  );

  expect(result.outputLines).toEqual([
    '{"typeId":"markdown","title":"Tenmoku","fields":{}}',
  ]);
});
