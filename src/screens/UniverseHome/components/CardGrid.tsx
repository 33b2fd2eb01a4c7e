import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStyles, useTheme } from '../../../components';
import { splitIntoChunks } from '../../../models/arrays';
import { createStyles } from '../styles/CardGrid.styles';

interface CardGridProps {
  /** In points at the default text size. Larger text gives fewer columns. */
  minCardWidth: number;
  children: ReactNode;
}

/** Equal columns across the page's width. */
export function CardGrid({
  minCardWidth,
  children,
}: CardGridProps): ReactElement {
  const { sizes, spacing } = useTheme();
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, sizes.maxContentWidth) - 2 * spacing.gutter;
  const columnCount = Math.max(
    1,
    Math.floor(
      (gridWidth + spacing.sm) / (minCardWidth * fontScale + spacing.sm),
    ),
  );
  const cards = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.grid}>
      {splitIntoChunks(cards, columnCount).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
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
