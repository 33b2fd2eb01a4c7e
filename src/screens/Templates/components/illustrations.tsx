import type { ComponentType, ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import type { IllustrationName } from '../../../models/templates';
import type { Theme } from '../../../theme';

export const VIEW_BOX = '0 0 172 118';

interface IllustrationProps {
  accent: string;
  colors: Theme['colors'];
}

interface LinesProps {
  path: string;
  color: string;
  width?: number;
}

const CARD_COUNTS = [3, 2, 1];
const BAR_HEIGHTS = [18, 32, 26, 46, 36, 54, 30];
const HIGHLIGHTED_BAR_INDEX = 5;
const TABLE_ROW_TOPS = [35, 51, 67, 83];
const PINS = [
  { x: 46, y: 74 },
  { x: 84, y: 66 },
  { x: 127, y: 52 },
];
const NOTE_HEADS = [
  { x: 66, y: 71 },
  { x: 88, y: 66 },
  { x: 110, y: 61 },
  { x: 132, y: 56 },
];

const COAST_PATH =
  'M24 78C28 66 40 62 52 60S68 60 76 54S84 40 90 44S104 44 112 34S118 22 122 19H146C148 30 140 38 142 50S140 68 130 68S120 76 110 74S100 74 96 82S84 88 82 78S66 76 56 80S44 80 40 88S22 92 24 78ZM56 88C60 82 72 81 75 85S68 90 65 94S53 94 56 88Z';
const PIN_PATH = 'M0 0C-3-4-7-8-7-12A7 7 0 0 1 7-12C7-8 3-4 0 0Z';
const CLEF_PATH =
  'M40 75C33 72 35 62 42 62C52 62 53 80 40 80C27 80 24 66 33 57C40 50 46 45 45 36C44 27 37 31 37 42L44 86C45 95 34 95 34 89';

/** At the default width, a horizontal line stands for text. */
function Lines({ path, color, width = 3.5 }: LinesProps): ReactElement {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
    />
  );
}

function Panel({ color }: { color: string }): ReactElement {
  return <Rect x={16} y={19} width={140} height={80} rx={6} fill={color} />;
}

function BoardIllustration({
  accent,
  colors,
}: IllustrationProps): ReactElement {
  return (
    <>
      {CARD_COUNTS.map((cardCount, columnIndex) => (
        <G
          key={columnIndex}
          transform={`translate(${16 + 48 * columnIndex} 22)`}
        >
          <Lines path="M4 0h18" color={accent} width={5} />
          {Array.from({ length: cardCount }, (_, cardIndex) => (
            <G key={cardIndex} transform={`translate(0 ${8 + 24 * cardIndex})`}>
              <Rect width={44} height={21} rx={4} fill={colors.surface} />
              <Circle cx={8} cy={7} r={2.5} fill={accent} />
              <Lines path="M15 7h22M7 15h18" color={colors.border} />
            </G>
          ))}
        </G>
      ))}
    </>
  );
}

function MapIllustration({ accent, colors }: IllustrationProps): ReactElement {
  return (
    <>
      <Panel color={colors.mapWater} />
      <Path d={COAST_PATH} fill={colors.mapLand} />
      <Path
        d="M46 74Q64 64 84 66T127 52"
        fill="none"
        stroke={accent}
        strokeWidth={1.5}
        strokeDasharray="3 3"
      />
      {PINS.map(({ x, y }) => (
        <G key={x} transform={`translate(${x} ${y})`}>
          <Path d={PIN_PATH} fill={accent} />
          <Circle cy={-12} r={2.5} fill={colors.surface} />
        </G>
      ))}
    </>
  );
}

function ScoreIllustration({
  accent,
  colors,
}: IllustrationProps): ReactElement {
  return (
    <>
      <Panel color={colors.surface} />
      <Lines
        path="M24 41h124M24 51h124M24 61h124M24 71h124M24 81h124"
        color={colors.iconMuted}
        width={0.7}
      />
      <Lines path={CLEF_PATH} color={colors.text} width={2.2} />
      <Circle cx={36} cy={88} r={3} fill={colors.text} />
      {NOTE_HEADS.map(({ x, y }, index) => {
        const color = index === NOTE_HEADS.length - 1 ? accent : colors.text;
        return (
          <G key={x} transform={`translate(${x} ${y})`}>
            <Ellipse rx={6} ry={4.2} transform="rotate(-20)" fill={color} />
            <Lines path="M5.2-1v-27" color={color} width={1.3} />
          </G>
        );
      })}
    </>
  );
}

function TableIllustration({
  accent,
  colors,
}: IllustrationProps): ReactElement {
  return (
    <>
      <Panel color={colors.surface} />
      <Lines path="M72 20v78M112 20v78" color={colors.border} width={0.7} />
      <Lines path="M26 28h30M82 28h16M122 28h20" color={accent} width={4} />
      {TABLE_ROW_TOPS.map(top => (
        <G key={top} transform={`translate(0 ${top})`}>
          <Lines path="M17 0h138" color={colors.border} width={0.7} />
          <Lines path="M26 8h28M82 8h14" color={colors.border} />
          <Rect
            x={120}
            y={6}
            width={22}
            height={4}
            rx={2}
            fill={accent}
            opacity={0.45}
          />
        </G>
      ))}
    </>
  );
}

function NotesIllustration({
  accent,
  colors,
}: IllustrationProps): ReactElement {
  return (
    <>
      <Rect x={16} y={19} width={84} height={80} rx={6} fill={colors.surface} />
      <Lines path="M27 31h38" color={accent} width={5} />
      <Lines
        path="M26 45h62M26 55h56M26 65h62M26 75h42M26 85h52"
        color={colors.border}
      />
      {[19, 63].map(top => (
        <G key={top} transform={`translate(109 ${top})`}>
          <Lines path="M-9 18h9" color={accent} width={1.2} />
          <Rect width={47} height={36} rx={6} fill={colors.surface} />
          <Lines path="M9 10h16" color={accent} width={4} />
          <Lines path="M9 19h30M9 27h20" color={colors.border} />
        </G>
      ))}
    </>
  );
}

function ChartIllustration({
  accent,
  colors,
}: IllustrationProps): ReactElement {
  return (
    <>
      <Panel color={colors.surface} />
      <Lines path="M27 30h34" color={colors.textSecondary} width={5} />
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={index}
          x={26 + 18 * index}
          y={91 - height}
          width={12}
          height={height}
          rx={3}
          fill={accent}
          opacity={index === HIGHLIGHTED_BAR_INDEX ? 1 : 0.38}
        />
      ))}
    </>
  );
}

export const ILLUSTRATIONS: Record<
  IllustrationName,
  ComponentType<IllustrationProps>
> = {
  board: BoardIllustration,
  map: MapIllustration,
  score: ScoreIllustration,
  table: TableIllustration,
  notes: NotesIllustration,
  chart: ChartIllustration,
};
