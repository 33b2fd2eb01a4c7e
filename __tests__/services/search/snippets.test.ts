import type { NewObjectInput } from '../../../src/services/objects/recordFactory';
import { findMatchRanges } from '../../../src/services/search/matchRanges';
import { tokenizeSearchText } from '../../../src/services/search/tokenizer';
import { createTestContext } from '../../support/createTestContext';

async function getSnippet(input: Partial<NewObjectInput>, text: string) {
  const { createObject, searchService } = await createTestContext();
  await createObject('task', 'Kiln tour', input);
  const page = await searchService.searchObjects({ text });
  return page.results[0].snippet;
}

test.each([
  ['Glaze, unglazed, glazed', 'glaze', ['Glaze', 'glaze']],
  ['Glazed', 'gl glaze', ['Glaze']],
  ['Café with Hélène', 'helene', ['Hélène']],
  ['Cafe\u0301 cafe\u0301s', 'cafe', ['Cafe\u0301', 'cafe\u0301']],
  ['Große Straße 5', 'strasse 5', ['Straße', '5']],
  ['Straße', 'stras', ['Straß']],
  ['ﬁrst ﬂoor plan', 'floor plan', ['ﬂoor', 'plan']],
  ['İİİ İzmir', 'izm', ['İzm']],
  ['🎉🎉 party', 'party', ['party']],
  ['❤️party', 'party', ['party']],
  ['किताब ताज', 'ता', ['ता']],
  ['party🎉', '🎉', ['🎉']],
  ['开会前的预算会议', '算会', ['算会']],
  ['明天预算会议', '会议 预算', ['预算会议']],
  ['東京ｶﾞｲﾄﾞ本', 'ガイド', ['ｶﾞｲﾄﾞ']],
  ['在Москва开会', 'моск', ['Моск']],
])('highlights %s for the search %s', (text, searchText, expected) => {
  const ranges = findMatchRanges(text, tokenizeSearchText(searchText));

  expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(
    expected,
  );
});

test('a title match shows the start of the body', async () => {
  const snippet = await getSnippet({ body: { text: 'A wood kiln' } }, 'kiln');

  expect(snippet).toEqual({
    kind: 'text',
    fieldKey: null,
    text: 'A wood kiln',
    ranges: [{ start: 7, end: 11 }],
  });
});

test('a title match without a body has no snippet', async () => {
  expect(await getSnippet({}, 'kiln')).toBeNull();
});

test('a content match shows the line with the word that the title lacks', async () => {
  const body = { text: 'A wood kiln\nBring cups' };

  expect(await getSnippet({ body }, 'kiln cups')).toMatchObject({
    text: 'Bring cups',
  });
});

test('a long line is cropped at a word before the match', async () => {
  const body = {
    text: `${'Große Öfen. '.repeat(500)}Known for its ash glaze.`,
  };

  expect(await getSnippet({ body }, 'glaze')).toMatchObject({
    text: '…Known for its ash glaze.',
    ranges: [{ start: 19, end: 24 }],
  });
});

test('cropping does not split a surrogate pair', async () => {
  const body = { text: `${'🎉'.repeat(40)}-glaze` };

  expect(await getSnippet({ body }, 'glaze')).toMatchObject({
    text: `…${'🎉'.repeat(23)}-glaze`,
  });
});

test('a field match shows that field alone', async () => {
  const fields = { due: '2027-03-05', Guide: 'Hélène' };

  expect(await getSnippet({ fields }, 'helene')).toMatchObject({
    fieldKey: 'Guide',
    text: 'Hélène',
  });
});

test('a date match is returned as a day, not as text', async () => {
  const snippet = await getSnippet({ fields: { due: '2027-03-05' } }, '2027');

  expect(snippet).toEqual({ kind: 'day', fieldKey: 'due', day: '2027-03-05' });
});
