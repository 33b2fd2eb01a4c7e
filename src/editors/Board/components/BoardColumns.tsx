import { useEffect, useRef, type ReactElement } from 'react';
import { useWindowDimensions, type ScrollView } from 'react-native';
import { useStyles, useTheme } from '../../../components';
import { DragArea, DragScrollView } from '../../../components/drag';
import { createStyles } from '../styles/BoardEditor.styles';
import type { BoardViewModel } from '../viewmodel/useBoardViewModel';
import { Column } from './Column';

/** In points at the default text size. */
const MIN_COLUMN_WIDTH = 170;
const MAX_COLUMN_WIDTH = 264;
/** Part of a third column shows that the board scrolls. */
const VISIBLE_COLUMN_COUNT = 2.3;

export function BoardColumns({
  board,
}: {
  board: BoardViewModel;
}): ReactElement {
  const { columns, selectedColumn, filter, isEntryOpen } = board;
  const styles = useStyles(createStyles);
  const { spacing } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const preferredWidth = Math.max(
    MIN_COLUMN_WIDTH * fontScale,
    Math.min(width / VISIBLE_COLUMN_COUNT, MAX_COLUMN_WIDTH),
  );
  const columnWidth = Math.min(preferredWidth, width - 2 * spacing.xl);
  // A filter brings its first match into view.
  const centeredIndex = columns.findIndex(({ id, cards }) =>
    filter ? cards.length > 0 : id === selectedColumn?.id,
  );
  const centerX =
    spacing.md + centeredIndex * (columnWidth + spacing.sm) + columnWidth / 2;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, centerX - width / 2) });
  }, [centerX, width, isEntryOpen]);

  return (
    <DragArea style={styles.fill} onDrop={board.dropCard}>
      <DragScrollView
        ref={scrollRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.columns}
      >
        {columns.map(column => (
          <Column
            key={column.id}
            board={board}
            column={column}
            width={columnWidth}
          />
        ))}
      </DragScrollView>
    </DragArea>
  );
}
