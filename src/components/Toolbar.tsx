import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { BottomBar } from './BottomBar';
import { IconButton, type IconAction } from './IconButton';
import { createStyles } from './styles/Toolbar.styles';
import { useStyles } from './useStyles';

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
          <IconButton key={item.label} {...item} isLabelVisible={hasLabels} />
        ))}
      </ScrollView>
    </BottomBar>
  );
}
