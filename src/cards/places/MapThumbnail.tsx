import { useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useStyles, useTheme } from '../../components';
import type { Coordinates } from '../../models/coordinates';
import { getThumbnailLayout } from '../../services/places/thumbnailLayout';
import worldOutline from '../../webviews/generated/worldOutline.json';
import { createStyles } from './styles/MapThumbnail.styles';

const PIN_RADIUS = 5;

interface MapThumbnailProps {
  /** Must not be empty. */
  pins: readonly Coordinates[];
}

function MapDrawing({
  pins,
  frame,
}: MapThumbnailProps & { frame: LayoutRectangle }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { view, points, worldOffsets } = getThumbnailLayout(
    pins,
    frame.width / frame.height,
  );
  const unitsPerPoint = view.width / frame.width;

  return (
    <Svg
      width={frame.width}
      height={frame.height}
      viewBox={`${view.x} ${view.y} ${view.width} ${view.height}`}
      style={styles.drawing}
    >
      {worldOffsets.map(offset => (
        <Path
          key={offset}
          d={worldOutline.path}
          transform={`translate(${offset} 0)`}
          fill={colors.mapLand}
          stroke={colors.mapCoast}
          strokeWidth={unitsPerPoint}
          strokeLinejoin="round"
        />
      ))}
      {points.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={PIN_RADIUS * unitsPerPoint}
          fill={colors.mapPin}
          stroke={colors.surface}
          strokeWidth={unitsPerPoint}
        />
      ))}
    </Svg>
  );
}

/** Pins on a coarse outline of the land, without a web view. It fills its parent. */
export function MapThumbnail({ pins }: MapThumbnailProps): ReactElement {
  const styles = useStyles(createStyles);
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);

  return (
    <View
      aria-hidden
      onLayout={event => setFrame(event.nativeEvent.layout)}
      style={styles.frame}
    >
      {frame !== null && frame.width > 0 && frame.height > 0 && (
        <MapDrawing pins={pins} frame={frame} />
      )}
    </View>
  );
}
