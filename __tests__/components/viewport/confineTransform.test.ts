import { confineTransform } from '../../../src/components/viewport/confineTransform';

const VIEW_SIZE = { w: 400, h: 600 };
const CONTENT_SIZE = { w: 1000, h: 1000 };

test('centres content that is smaller than the view', () => {
  const transform = confineTransform(
    { x: 0, y: 900, scale: 0.2 },
    CONTENT_SIZE,
    VIEW_SIZE,
  );

  expect(transform).toEqual({ x: 100, y: 200, scale: 0.2 });
});

test('keeps larger content covering the view', () => {
  const transform = confineTransform(
    { x: 50, y: -900, scale: 1 },
    CONTENT_SIZE,
    VIEW_SIZE,
  );

  expect(transform).toEqual({ x: 0, y: -400, scale: 1 });
});
