import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStyles } from '../../../components';
import { createStyles } from '../styles/CardGrid.styles';

/** In points, at the default text size. */
const MIN_COLUMN_WIDTH = 150;
const MAX_COLUMN_COUNT = 3;

interface CardGridProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
}

export function CardGrid<Item extends { id: string }>({
  items,
  renderItem,
}: CardGridProps<Item>): ReactElement {
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(
    width / (MIN_COLUMN_WIDTH * Math.max(1, fontScale)),
  );
  const columnCount = Math.max(1, Math.min(fittingCount, MAX_COLUMN_COUNT));
  // Rounded down, so that floating-point error cannot wrap the last column.
  const widthPercentage = Math.floor(10_000 / columnCount) / 100;

  return (
    <View style={styles.grid}>
      {items.map(item => (
        <View
          key={item.id}
          style={[styles.cell, { width: `${widthPercentage}%` }]}
        >
          {renderItem(item)}
        </View>
      ))}
    </View>
  );
}
