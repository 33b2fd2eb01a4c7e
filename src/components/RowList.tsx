import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { DividerInset } from './Divider';
import { RowGroupItem } from './RowGroupItem';
import { createStyles } from './styles/RowList.styles';
import { useStyles } from './useStyles';

interface RowListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  inset?: DividerInset;
  /** Leaves space for an `AddButton` under the last row. */
  hasAddButton?: boolean;
  /** The list scrolls to its top when this value changes. */
  scrollResetKey?: string;
  onEndReached?: () => void;
}

/** A virtualised `RowGroup` that fills the screen. */
export function RowList<Item extends { id: string }>({
  items,
  renderRow,
  header,
  footer,
  inset,
  hasAddButton,
  scrollResetKey,
  onEndReached,
}: RowListProps<Item>): ReactElement {
  const styles = useStyles(createStyles);
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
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
      ListFooterComponent={footer}
      onScrollBeginDrag={Keyboard.dismiss}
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
