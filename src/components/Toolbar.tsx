import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from './AppText';
import { BottomBar } from './BottomBar';
import { Icon } from './Icon';
import { IconButton, type IconAction } from './IconButton';
import { createStyles } from './styles/Toolbar.styles';
import { Touchable } from './Touchable';
import { useStyles } from './useStyles';

export interface ToolbarItem extends IconAction {
  isSelected?: boolean;
}

interface ToolbarProps {
  items: readonly ToolbarItem[];
  /** False gives the icon-only bar that sits above the keyboard. */
  hasLabels?: boolean;
}

function LabelledButton({
  icon,
  label,
  isSelected,
  disabled,
  onPress,
}: ToolbarItem): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        isSelected && styles.selected,
        disabled && styles.disabled,
      ]}
    >
      <Icon
        name={icon}
        size={24}
        color={isSelected ? 'primaryStrong' : 'text'}
      />
      <AppText
        variant="captionMedium"
        color={isSelected ? 'primaryStrong' : 'textSecondary'}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** An editor's tools. It scrolls sideways when they do not fit. */
export function Toolbar({
  items,
  hasLabels = true,
}: ToolbarProps): ReactElement {
  const styles = useStyles(createStyles);
  const ItemButton = hasLabels ? LabelledButton : IconButton;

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
          <ItemButton key={item.label} {...item} />
        ))}
      </ScrollView>
    </BottomBar>
  );
}
