import { addRecentSearch } from '../../src/models/recentSearches';

function recordSearches(texts: string[]) {
  return texts
    .map(text => ({ mode: 'text' as const, text }))
    .reduce(addRecentSearch, [])
    .map(search => search.text);
}

test('a repeated search moves to the front', () => {
  expect(recordSearches(['glaze', 'kiln', ' Glaze '])).toEqual([
    'Glaze',
    'kiln',
  ]);
});

test('a blank search is not recorded', () => {
  expect(recordSearches(['glaze', '  '])).toEqual(['glaze']);
});

test('only the eight newest searches are retained', () => {
  expect(recordSearches([...'abcdefghij']).join('')).toBe('jihgfedc');
});
