import { MINUET } from '../../../dev/sampleData/scores';
import { convertToMusicXml } from '../../../src/services/scores/musicXml';
import { createScore } from '../../support/scores';

function joinValues(xml: string, tagName: string) {
  const matches = xml.matchAll(new RegExp(`<${tagName}>([^<]*)<`, 'g'));
  return Array.from(matches, match => match[1]).join(' ');
}

test.each([
  ['step', 'D G A B C G B D A D G G B E C D E F C G G G B'],
  ['octave', '5 4 4 4 5 3 3 4 3 5 4 4 3 5 5 5 5 5 4 5 4 4 3'],
  ['alter', '0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 1 0 0 0 0 0'],
  ['fifths', '1'],
  ['beats', '3'],
])('the minuet has its <%s> values', (tagName, expected) => {
  expect(joinValues(convertToMusicXml('Minuet', MINUET), tagName)).toBe(
    expected,
  );
});

test('only the upper notes of a chord are marked', () => {
  const xml = convertToMusicXml('', createScore('C4+E4+G4/1'));

  expect(xml.match(/<chord\/>/g)).toHaveLength(2);
});

test('a tie starts before the bar line and stops after it', () => {
  const xml = convertToMusicXml('', createScore('C5/1.'));

  expect(xml.match(/<tie [^>]*>|<\/measure>/g)).toEqual([
    '<tie type="start"/>',
    '</measure>',
    '<tie type="stop"/>',
    '</measure>',
  ]);
});

test('rests complete a short bar on both staves', () => {
  const xml = convertToMusicXml('', createScore('C5/2.'));

  expect(joinValues(xml, 'type')).toBe('half quarter whole');
});

test('markup in the title stays text', () => {
  const xml = convertToMusicXml('<b>R&B\u0007 🎹', MINUET);

  expect(joinValues(xml, 'work-title')).toBe('&lt;b&gt;R&amp;B 🎹');
});
