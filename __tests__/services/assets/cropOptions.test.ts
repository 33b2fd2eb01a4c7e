import { getCropOptions } from '../../../src/services/assets/cropOptions';

test.each([
  ['free', 4000, 3000, false],
  ['original', 4000, 3000, true],
  ['square', 3000, 3000, true],
  ['wide', 4000, 2250, true],
] as const)(
  'the %s frame of a 4000 x 3000 image is %d x %d',
  (preset, width, height, isAspectRatioLocked) => {
    expect(getCropOptions({ width: 4000, height: 3000 }, preset)).toEqual({
      width,
      height,
      isAspectRatioLocked,
    });
  },
);

test('a portrait image gets a portrait frame', () => {
  expect(
    getCropOptions({ width: 900, height: 2000 }, 'standard'),
  ).toMatchObject({ width: 900, height: 1200 });
});
