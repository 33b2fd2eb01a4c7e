import page from '../../../src/webviews/generated/map.json';
import mapData from '../../../src/webviews/generated/mapData.json';
import { listGraticuleDegrees } from '../../../src/webviews/map/graticule';

test('the page with its data is at most 5 MB', () => {
  expect(Buffer.byteLength(page.html)).toBeLessThanOrEqual(5_000_000);
});

test('the data names at least 1,000 cities', () => {
  expect(JSON.parse(mapData.json).labels.city.length).toBeGreaterThanOrEqual(
    1000,
  );
});

test.each([
  [8, []],
  [14, [35, 35.01]],
  [15, [35, 35.005, 35.01]],
])(
  'at zoom %d the grid lines from 34.999 to 35.012 are %j',
  (zoom, expected) => {
    expect(listGraticuleDegrees(zoom, 34.999, 35.012)).toEqual(expected);
  },
);
