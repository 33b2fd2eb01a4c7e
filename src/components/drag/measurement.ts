import type { View } from 'react-native';
import {
  measure,
  type AnimatedRef,
  type MeasuredDimensions,
} from 'react-native-reanimated';
import type { ScrollViewRegistration } from './contexts';
import type { Rect, ScrollViewLayout, ViewLayout } from './types';

export function convertToRect(dimensions: MeasuredDimensions): Rect {
  'worklet';
  const { pageX, pageY, width, height } = dimensions;
  return { x: pageX, y: pageY, width, height };
}

/** Returns null when the view or an enclosing scroll view has no layout. */
export function measureView(
  ref: AnimatedRef<View>,
  registrations: ScrollViewRegistration[],
): ViewLayout | null {
  'worklet';
  const scrollViews: ScrollViewLayout[] = [];
  for (const registration of registrations) {
    const viewport = measure(registration.ref);
    if (!viewport) {
      return null;
    }
    scrollViews.push({
      id: registration.id,
      axis: registration.axis,
      rect: convertToRect(viewport),
      initialOffset: registration.offset.get(),
    });
  }
  const dimensions = measure(ref);
  return dimensions && { rect: convertToRect(dimensions), scrollViews };
}
