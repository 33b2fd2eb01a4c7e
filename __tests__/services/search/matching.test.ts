import { createTestContext } from '../../support/createTestContext';
import { searchTitles } from './searchTitles';

const MATCHING_CASES = [
  ['Hélène', 'helene'],
  ['Helene', 'HÉLÈNE'],
  ['He\u0301le\u0300ne', 'hélène'],
  ['Москва', 'москва'],
  ['ΟΔΟΣ Ερμού', 'οδος ερμου'],
  ['Straße', 'strasse'],
  ['İstanbul', 'istanbul'],
  ['Łódź', 'lodz'],
  ['Tiếng Việt', 'tieng viet'],
  ['مَدْرَسَة', 'مدرسة'],
  ['हिन्दी किताब', 'किता'],
  ['서울에서 회의', '서울'],
  ['明天预算会议', '会议 预算'],
  ['明天预算会议', '算会'],
  ['明天预算会议', '议'],
  ['東京タワーに行く', 'タワー'],
  ['ｶﾞｲﾄﾞ', 'ガイド'],
  ['𠮷野家の牛丼', '𠮷野家'],
  ['新しいiPhoneを買う', 'iphone'],
  ['ประชุมงบประมาณ', 'งบประ'],
  ['Invoice 27-4', '27-4'],
  ['Learning C++', 'C++'],
  ['ada@example.com', 'ada@exam'],
  ['O’Brien', "o'brien"],
  ['snake_case_name', 'case'],
  ['Party🎉', '🎉'],
  ['Do not disturb', 'NOT'],
  ['Salt and pepper', 'salt AND'],
  ['Celadon glaze', '-glaze'],
  ['Celadon glaze', '"glaze celadon'],
  ['Celadon glaze', 'gl ce'],
];

test.each(MATCHING_CASES)('finds the title %s by %s', async (title, text) => {
  const context = await createTestContext();
  await context.createObject('note', title);

  expect(await searchTitles(context, { text })).toEqual([title]);
});

test.each(MATCHING_CASES)('finds the body %s by %s', async (bodyText, text) => {
  const context = await createTestContext();
  await context.createObject('text', 'Memo', { body: { text: bodyText } });

  expect(await searchTitles(context, { text })).toEqual(['Memo']);
});

test.each([
  ['Celadon glaze', 'laze'],
  ['Celadon glaze', 'glazes'],
  ['Celadon glaze', 'celadon kiln'],
  ['Celadon glaze', 'celadon OR kiln'],
  ['Celadon glaze', 'tokens:glaze'],
  ['Celadon glaze', 'note'],
  ['Celadon glaze', '§note'],
  ['明天预算会议', '会算'],
  ['かき', 'かぎ'],
])('does not find %s by %s', async (title, text) => {
  const context = await createTestContext();
  await context.createObject('note', title);

  expect(await searchTitles(context, { text })).toEqual([]);
});

test.each([
  '',
  ' ',
  '"',
  '*',
  'NOT',
  '(',
  ')',
  'NEAR/2',
  "'",
  '%',
  '^',
  '\\',
  '\0',
  '\ud83d',
])('returns no results and no error for %j', async text => {
  const context = await createTestContext();
  await context.createObject('note', 'Glaze');
  await context.createObject('note', '');
  const universeId = context.universe.id;

  expect(await searchTitles(context, { text, universeId })).toEqual([]);
});

test('accepts a search of 10,000 words', async () => {
  const context = await createTestContext();
  const text = Array.from({ length: 10_000 }, (_, index) => `w${index}`).join(
    ' ',
  );
  await context.createObject('text', 'Long', { body: { text } });

  expect(await searchTitles(context, { text })).toEqual(['Long']);
});

test('finds a title that consists of punctuation', async () => {
  const context = await createTestContext();
  await context.createObject('note', '???');

  expect(await searchTitles(context, { text: '???' })).toEqual(['???']);
});

test('matches words from the title and the body together', async () => {
  const context = await createTestContext();
  await context.createObject('task', 'Kiln tour', {
    body: { text: 'Bring cups' },
  });

  expect(await searchTitles(context, { text: 'cups kiln' })).toEqual([
    'Kiln tour',
  ]);
});

test.each([
  ['text', 'Ridley Scott', 'ridley'],
  ['number', 1982, '1982'],
  ['list', ['noir', 'dystopia'], 'dyst'],
  ['calendar day', '2027-03-05', '2027-03'],
])('finds a %s field value', async (_kind, value, text) => {
  const context = await createTestContext();
  await context.createObject('record', 'Film', { fields: { value } });

  expect(await searchTitles(context, { text })).toEqual(['Film']);
});

test('does not match the stored text of an instant', async () => {
  const context = await createTestContext();
  await context.createObject('task', 'Call', {
    fields: { due: '2027-03-05T12:00:00.000Z' },
  });

  expect(await searchTitles(context, { text: '000' })).toEqual([]);
});

test('does not find an object by its previous title', async () => {
  const context = await createTestContext();
  const note = await context.createObject('note', 'Glaze');

  await context.objectService.updateObject(note.id, object => ({
    ...object,
    title: 'Clay',
  }));

  expect(await searchTitles(context, { text: 'glaze' })).toEqual([]);
});

test('does not find a deleted object', async () => {
  const context = await createTestContext();
  const note = await context.createObject('note', 'Glaze');

  await context.objectService.updateObject(note.id, object => ({
    ...object,
    deletedAt: 1,
  }));

  expect(await searchTitles(context, { text: 'glaze' })).toEqual([]);
});
