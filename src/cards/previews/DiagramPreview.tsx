import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { G, Path, Text } from 'react-native-svg';
import { useStyles, useTheme } from '../../components';
import { expandFrame, getBounds, getCenter } from '../../models/geometry';
import {
  getShapeTitle,
  type DiagramBody,
  type Shape,
} from '../../models/objectTypes/diagram';
import { getConnectorPaths } from '../../services/diagrams/connectorPaths';
import { layOutConnectors } from '../../services/diagrams/layOutConnectors';
import { getOutlinePath } from '../../services/diagrams/outlines';
import { routeConnector } from '../../services/diagrams/routing';
import { getShapeColors } from '../shapeColors';
import { PreviewContent, PreviewPlaceholder } from './PreviewParts';
import type { PreviewProps } from './PreviewProps';
import { createStyles } from './styles/Preview.styles';

/** Bounds the native views of one card. */
const MAX_SHAPE_COUNT = 60;
/** Lengths are in canvas units. */
const STROKE_WIDTH = 2;
const FONT_SIZE = 16;
const AVERAGE_CHARACTER_WIDTH = 10;

/** SVG text does not wrap or truncate by itself. */
function truncateTitle(shape: Shape): string {
  const characters = Array.from(getShapeTitle(shape));
  const maxLength = Math.floor(shape.w / AVERAGE_CHARACTER_WIDTH);
  return (
    characters.slice(0, maxLength).join('') +
    (characters.length > maxLength ? '…' : '')
  );
}

function PreviewShape({ shape }: { shape: Shape }): ReactElement {
  const theme = useTheme();
  const { tint, border } = getShapeColors(shape, theme);
  const { x, y } = getCenter(shape);
  return (
    <G>
      <Path
        d={getOutlinePath(shape)}
        fill={tint}
        stroke={border}
        strokeWidth={STROKE_WIDTH}
      />
      <Text
        x={x}
        y={y + FONT_SIZE / 3}
        fill={theme.colors.text}
        fontFamily="sans-serif"
        fontSize={FONT_SIZE}
        fontWeight="600"
        textAnchor="middle"
      >
        {truncateTitle(shape)}
      </Text>
    </G>
  );
}

export function DiagramPreview({
  object: { body },
}: PreviewProps<DiagramBody>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const shapes = body.shapes.slice(0, MAX_SHAPE_COUNT);
  const bounds = getBounds(shapes);

  if (bounds === null) {
    return (
      <PreviewPlaceholder message={t('diagram.shapeCount', { count: 0 })} />
    );
  }
  const { x, y, w, h } = expandFrame(bounds, STROKE_WIDTH);
  const paths = layOutConnectors({ ...body, shapes }).map(connector =>
    getConnectorPaths(routeConnector(connector), connector.arrowheads),
  );
  return (
    <PreviewContent>
      <Svg aria-hidden viewBox={`${x} ${y} ${w} ${h}`} style={styles.fill}>
        {shapes.map(shape => (
          <PreviewShape key={shape.id} shape={shape} />
        ))}
        <Path
          d={paths.map(({ line }) => line).join('')}
          fill="none"
          stroke={colors.textSecondary}
          strokeWidth={STROKE_WIDTH}
        />
        <Path
          d={paths.map(({ arrowheads }) => arrowheads).join('')}
          fill={colors.textSecondary}
        />
      </Svg>
    </PreviewContent>
  );
}
