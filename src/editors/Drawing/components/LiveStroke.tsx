import { Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { InkStyle } from '../../../cards/inkStyle';

/** Draws nothing. Skia rejects an empty string. */
const EMPTY_PATH_DATA = 'M0 0';

interface LiveStrokeProps extends InkStyle {
  pathData: DerivedValue<string>;
  width: number;
}

/** A line of constant width, because perfect-freehand cannot run on the UI thread. */
export function LiveStroke({
  pathData,
  width,
  color,
  opacity,
}: LiveStrokeProps): ReactElement {
  const path = useDerivedValue(() => pathData.get() || EMPTY_PATH_DATA);
  return (
    <Path
      path={path}
      style="stroke"
      color={color}
      opacity={opacity}
      strokeWidth={width}
      strokeCap="round"
      strokeJoin="round"
    />
  );
}
