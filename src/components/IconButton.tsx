import type { ReactElement } from 'react';
import { MAX_BAR_FONT_SCALE } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName, type IconColor } from './Icon';
import { createStyles } from './styles/IconButton.styles';
import { Touchable } from './Touchable';
import { useStyles } from './useStyles';

export interface IconAction {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface IconButtonProps extends IconAction {
  color?: IconColor;
  size?: number;
  isSelected?: boolean;
  /** Shows `label` under the icon, and lets the button share the width of its row. */
  isLabelVisible?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
  color = 'text',
  size = 24,
  isSelected,
  isLabelVisible,
}: IconButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        isLabelVisible ? styles.labelled : styles.square,
        isSelected && styles.selected,
        disabled && styles.disabled,
      ]}
    >
      <Icon
        name={icon}
        size={size}
        color={isSelected ? 'primaryStrong' : color}
      />
      {isLabelVisible && (
        <AppText
          variant="captionMedium"
          color={isSelected ? 'primaryStrong' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}
