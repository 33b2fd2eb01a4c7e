import { memo, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStyles, useTheme } from '../../../components';
import {
  DragArea,
  DragScrollView,
  DropList,
  type DropListHandle,
} from '../../../components/drag';
import { createStyles, INDENT_WIDTH } from '../styles/NodeRow.styles';
import type { RowHandlers } from '../viewmodel/useHierarchyViewModel';
import type { NodeRowData } from '../viewmodel/useNodeRows';
import { NodeRow } from './NodeRow';

/** The tree scrolls sideways when its deepest row would be narrower than this. */
const MIN_ROW_WIDTH = 250;

interface NodeListProps {
  rows: readonly NodeRowData[];
  selectedId: string | undefined;
  handlers: RowHandlers;
}

function NodeListView({
  rows,
  selectedId,
  handlers,
}: NodeListProps): ReactElement {
  const { sizes } = useTheme();
  const styles = useStyles(createStyles);
  const listRef = useRef<DropListHandle>(null);
  const selectedIndex = rows.findIndex(row => row.id === selectedId);
  const maxDepth = rows.reduce((depth, row) => Math.max(depth, row.depth), 0);
  const width = maxDepth * INDENT_WIDTH + MIN_ROW_WIDTH;

  // An added or moved row can be off screen.
  useEffect(() => {
    if (selectedIndex !== -1) {
      listRef.current?.revealItem(selectedIndex);
    }
  }, [selectedIndex]);

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
    >
      <View style={[styles.grow, { width }]}>
        <DragScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        >
          <DragArea
            variant="row"
            onDrop={({ source, target }) =>
              handlers.dropRow(source.index, target.index)
            }
          >
            <DropList
              ref={listRef}
              id="nodes"
              items={rows}
              estimatedItemHeight={sizes.row}
              renderItem={({ item, isLifted }) => (
                <NodeRow
                  row={item}
                  isSelected={item.id === selectedId}
                  isLifted={isLifted}
                  handlers={handlers}
                />
              )}
            />
          </DragArea>
        </DragScrollView>
      </View>
    </ScrollView>
  );
}

export const NodeList = memo(NodeListView);
