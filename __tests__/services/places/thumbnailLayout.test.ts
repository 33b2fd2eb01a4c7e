import { getThumbnailLayout } from '../../../src/services/places/thumbnailLayout';

test('centres a single pin in a view of the minimum height', () => {
  expect(getThumbnailLayout([{ lat: 0, lon: 10 }], 2)).toEqual({
    view: { x: 1820, y: 1760, width: 160, height: 80 },
    points: [{ x: 1900, y: 1800 }],
    worldOffsets: [0],
  });
});

test('shows two copies of the world for pins across the antimeridian', () => {
  const pins = [
    { lat: 0, lon: 175 },
    { lat: 0, lon: -175 },
  ];

  expect(getThumbnailLayout(pins, 1).worldOffsets).toEqual([0, 3600]);
});
