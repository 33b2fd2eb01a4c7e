import { MINUET } from '../../../dev/sampleData/scores';
import { layOutSystems } from '../../../src/webviews/score/systems';
import { createScore } from '../../support/scores';

test.each([
  [390, [2, 2, 1]],
  [834, [5]],
])('at width %i, four bars and an empty one wrap as %j', (width, expected) => {
  expect(
    layOutSystems(MINUET, width).map(system => system.boxes.length),
  ).toEqual(expected);
});

test('an incomplete last bar is not followed by an empty one', () => {
  expect(layOutSystems(createScore('C5/4'), 834)[0].boxes).toHaveLength(1);
});

test('a bar that is wider than the page shrinks its system', () => {
  const [system] = layOutSystems(createScore('C5/16 '.repeat(16)), 320);

  expect(system.scale).toBeLessThan(1);
});
