import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import type { DividerInset } from './Divider';
import { RowGroupItem } from './RowGroupItem';
import { createStyles } from './styles/RowList.styles';
import { useStyles } from './useStyles';

interface RowListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  inset?: DividerInset;
  /** Leaves room for an `AddButton` under the last row. */
  hasAddButton?: boolean;
  onEndReached?: () => void;
}

/** A virtualised `RowGroup` that fills the screen. */
export function RowList<Item extends { id: string }>({
  items,
  renderRow,
  header,
  inset,
  hasAddButton,
  onEndReached,
}: RowListProps<Item>): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <RowGroupItem
          isFirst={index === 0}
          isLast={index === items.length - 1}
          inset={inset}
        >
          {renderRow(item)}
        </RowGroupItem>
      )}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      contentContainerStyle={
        hasAddButton ? styles.contentAboveAddButton : styles.content
      }
      // By default the list follows its first visible row, even when an edit moves that row to the top.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
    />
  );
}
