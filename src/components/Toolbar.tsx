import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../theme';
import { BottomBar } from './BottomBar';
import { IconButton, type IconAction } from './IconButton';
import { createStyles } from './styles/Toolbar.styles';
import { useIsTextLarge } from './useIsTextLarge';
import { useStyles } from './useStyles';

/** Fits a label of two short words at a font scale of 1. */
const MIN_EQUAL_CELL_WIDTH = 76;

export interface ToolbarItem extends IconAction {
  isSelected?: boolean;
}

interface ToolbarProps {
  items: readonly ToolbarItem[];
  /** False gives the icon-only bar that sits above the keyboard. */
  hasLabels?: boolean;
}

/** An editor's tools. It scrolls sideways when they do not fit. */
export function Toolbar({
  items,
  hasLabels = true,
}: ToolbarProps): ReactElement {
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const { width, fontScale } = useWindowDimensions();
  const minCellWidth =
    MIN_EQUAL_CELL_WIDTH * Math.min(fontScale, MAX_BAR_FONT_SCALE);
  const cellStyle =
    width / items.length >= minCellWidth
      ? styles.equalCell
      : [styles.fittedCell, isTextLarge && styles.spacedCell];

  return (
    <BottomBar>
      <ScrollView
        horizontal
        role="toolbar"
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.items}
      >
        {items.map(item => (
          <View key={item.label} style={hasLabels && cellStyle}>
            <IconButton {...item} isLabelVisible={hasLabels} />
          </View>
        ))}
      </ScrollView>
    </BottomBar>
  );
}
