import { createCopyName } from '../../src/cards/universeMenu/createCopyName';
import { matchesName } from '../../src/cards/universeMenu/matchesName';

describe('createCopyName', () => {
  test.each([
    [[], 'Studio copy'],
    [['Studio copy'], 'Studio copy 2'],
    [['Studio copy', 'Studio copy 2'], 'Studio copy 3'],
  ])('with the existing names %j returns %j', (existingNames, expected) => {
    expect(createCopyName('Studio', existingNames)).toBe(expected);
  });

  test('truncates a long name at a character boundary', () => {
    expect(createCopyName('🎹'.repeat(60), [])).toBe(`${'🎹'.repeat(55)} copy`);
  });
});

describe('matchesName', () => {
  test.each([
    ['Studio', 'Studio', true],
    ["Mika's", 'Mika’s', true],
    ['Caf\u00e9', 'Cafe\u0301', true],
    ['Studi', 'Studio', false],
    ['studio', 'Studio', false],
  ])('compares %j with %j as %j', (text, name, expected) => {
    expect(matchesName(text, name)).toBe(expected);
  });
});
