import { act } from '@testing-library/react-native';
import { GestureStateManager } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { Point } from '../../src/models/geometry';

type TouchCallbackName = 'onTouchesDown' | 'onTouchesMove' | 'onTouchesUp';

// These call native code, and the library's Jest set-up does not replace them.
for (const methodName of ['activate', 'deactivate', 'fail'] as const) {
  jest.spyOn(GestureStateManager, methodName).mockImplementation(() => {});
}

/** `fireGestureHandler` sends no touch events, so this calls the gesture's callback. */
async function fireTouches(name: TouchCallbackName, points: Point[]) {
  const { config, handlerTag } = getByGestureTestId('viewport');
  const callbacks = config as Record<
    TouchCallbackName,
    (event: object) => void
  >;
  const touches = points.map((point, id) => ({ id, ...point }));
  await act(async () =>
    callbacks[name]({
      handlerTag,
      allTouches: touches,
      changedTouches: touches,
    }),
  );
}

/** No layout runs in Jest, so screen and canvas coordinates are equal. */
export async function dragOnViewport(start: Point, ...path: Point[]) {
  await fireTouches('onTouchesDown', [start]);
  for (const point of path) {
    await fireTouches('onTouchesMove', [point]);
  }
  await fireTouches('onTouchesUp', [path.at(-1) ?? start]);
}

export function tapViewport(point: Point) {
  return dragOnViewport(point);
}
