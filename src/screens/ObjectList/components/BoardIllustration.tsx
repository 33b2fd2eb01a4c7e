import type { ReactElement } from 'react';
import Svg, { G, Rect } from 'react-native-svg';
import { useTheme } from '../../../components';

const CARD_TOPS_BY_COLUMN = [[20, 52], [20], [20]];
const COLUMN_PITCH = 65;
const CARD_SHAPE = { width: 46, height: 27, rx: 5 };
const LINE_SHAPE = { x: 6, height: 4, rx: 2 };

interface MiniCardProps {
  transform: string;
  accent?: string;
}

function MiniCard({ transform, accent }: MiniCardProps): ReactElement {
  const { colors } = useTheme();
  const lineColor = accent ?? colors.border;

  return (
    <G transform={transform}>
      <Rect {...CARD_SHAPE} fill={colors.surface} stroke={lineColor} />
      <Rect {...LINE_SHAPE} y={7} width={30} fill={lineColor} />
      <Rect {...LINE_SHAPE} y={16} width={18} fill={colors.border} />
    </G>
  );
}

/** Three columns, and a card that is being dragged to the second. */
export function BoardIllustration(): ReactElement {
  const { colors, typeColors } = useTheme();
  const { base, tile } = typeColors.emerald;

  return (
    <Svg aria-hidden width={190} height={114} viewBox="-1 -1 190 114">
      {CARD_TOPS_BY_COLUMN.map((cardTops, index) => (
        <G key={index} transform={`translate(${COLUMN_PITCH * index} 0)`}>
          <Rect
            width={58}
            height={112}
            rx={8}
            fill={colors.surfaceMuted}
            stroke={colors.border}
          />
          <Rect {...LINE_SHAPE} y={9} width={24} fill={colors.iconMuted} />
          {cardTops.map(top => (
            <MiniCard key={top} transform={`translate(6 ${top})`} />
          ))}
        </G>
      ))}
      <Rect
        {...CARD_SHAPE}
        x={71}
        y={52}
        fill={tile}
        stroke={base}
        strokeDasharray="3 3"
      />
      <MiniCard transform="translate(91 64) rotate(7)" accent={base} />
    </Svg>
  );
}
