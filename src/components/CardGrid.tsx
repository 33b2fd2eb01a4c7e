import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { splitIntoChunks } from '../models/arrays';
import { createStyles } from './styles/CardGrid.styles';
import { useStyles } from './useStyles';
import { useTheme } from './useTheme';

interface CardGridProps {
  /** In points at the default text size. Larger text gives fewer columns. */
  minCardWidth: number;
  maxColumnCount?: number;
  gapSize?: 'sm' | 'md';
  children: ReactNode;
}

/** Equal columns across the page's width. */
export function CardGrid({
  minCardWidth,
  maxColumnCount = Infinity,
  gapSize = 'sm',
  children,
}: CardGridProps): ReactElement {
  const { sizes, spacing } = useTheme();
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, sizes.maxContentWidth) - 2 * spacing.gutter;
  const gap = spacing[gapSize];
  const fittingCount = Math.floor(
    (gridWidth + gap) / (minCardWidth * Math.max(1, fontScale) + gap),
  );
  const columnCount = Math.max(1, Math.min(fittingCount, maxColumnCount));
  const cards = Children.toArray(children).filter(isValidElement);

  return (
    <View style={{ gap }}>
      {splitIntoChunks(cards, columnCount).map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {row[columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
