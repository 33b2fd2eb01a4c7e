import {
  getCoordinateBounds,
  normalizeCoordinates,
} from '../../src/models/coordinates';

test.each([
  [[135], 135, 135],
  [[2, -74, 13], -74, 13],
  [[178, -172, 175], 175, 188],
  [[140, -122], 140, 238],
])('the longitudes %j span from %d to %d', (lons, west, east) => {
  const points = lons.map(lon => ({ lat: 0, lon }));

  expect(getCoordinateBounds(points)).toMatchObject({ west, east });
});

test.each([
  [190, -170],
  [-585, 135],
  [12.3456789, 12.345679],
])('normalizes the longitude %d to %d', (lon, expectedLon) => {
  expect(normalizeCoordinates({ lat: 0, lon }).lon).toBe(expectedLon);
});
