import { splitIntoPages } from '../../../src/services/universes/universeContent';

test.each([
  { objectCount: 0, jsonLength: 100, pageLengths: [] },
  { objectCount: 1001, jsonLength: 100, pageLengths: [500, 500, 1] },
  { objectCount: 9, jsonLength: 900_000, pageLengths: [4, 4, 1] },
])(
  'splits $objectCount objects of $jsonLength characters into $pageLengths',
  ({ objectCount, jsonLength, pageLengths }) => {
    const objectSizes = Array.from({ length: objectCount }, (_, index) => ({
      id: String(index),
      jsonLength,
    }));

    const pages = splitIntoPages(objectSizes);

    expect(pages.map(page => page.length)).toEqual(pageLengths);
  },
);
