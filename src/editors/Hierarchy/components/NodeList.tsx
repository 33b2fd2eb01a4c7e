import {
  FlashList,
  type FlashListRef,
  type ViewToken,
} from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStyles } from '../../../components';
import { createStyles, INDENT_WIDTH } from '../styles/NodeRow.styles';
import type { RowHandlers } from '../viewmodel/useHierarchyViewModel';
import type { NodeRowData } from '../viewmodel/useNodeRows';
import { NodeRow } from './NodeRow';

/** The tree scrolls sideways when its deepest row would be narrower than this. */
const MIN_ROW_WIDTH = 250;
const VIEWABILITY_CONFIG = {
  itemVisiblePercentThreshold: 50,
  minimumViewTime: 0,
};

interface NodeListProps {
  rows: readonly NodeRowData[];
  selectedId: string | undefined;
  handlers: RowHandlers;
}

function List({ rows, selectedId, handlers }: NodeListProps): ReactElement {
  const styles = useStyles(createStyles);
  const listRef = useRef<FlashListRef<NodeRowData>>(null);
  const viewableTokens = useRef<ViewToken<NodeRowData>[]>([]);
  const selectedIndex = rows.findIndex(row => row.id === selectedId);
  const maxDepth = rows.reduce((depth, row) => Math.max(depth, row.depth), 0);

  const storeViewableTokens = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<NodeRowData>[] }) => {
      viewableTokens.current = viewableItems;
    },
    [],
  );

  // An added or moved row can be off screen. No row is viewable before the first layout.
  useEffect(() => {
    const isViewable = viewableTokens.current.some(
      token => token.index === selectedIndex,
    );
    if (viewableTokens.current.length > 0 && !isViewable) {
      listRef.current?.scrollToIndex({
        index: selectedIndex,
        viewPosition: 0.5,
      });
    }
  }, [selectedIndex]);

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
    >
      <View
        style={[
          styles.grow,
          { width: maxDepth * INDENT_WIDTH + MIN_ROW_WIDTH },
        ]}
      >
        <FlashList
          ref={listRef}
          data={rows}
          keyExtractor={row => row.id}
          renderItem={({ item }) => (
            <NodeRow
              row={item}
              isSelected={item.id === selectedId}
              handlers={handlers}
            />
          )}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          viewabilityConfig={VIEWABILITY_CONFIG}
          onViewableItemsChanged={storeViewableTokens}
          contentContainerStyle={styles.list}
        />
      </View>
    </ScrollView>
  );
}

export const NodeList = memo(List);
