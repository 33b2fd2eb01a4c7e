import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { createStyles } from './styles/Button.styles';
import { Touchable } from './Touchable';
import { useStyles } from './useStyles';
import { useTheme } from './useTheme';

interface ButtonColors {
  content: ColorName;
  fill?: ColorName;
}

const VARIANT_COLORS = {
  filled: { content: 'onPrimary', fill: 'primaryStrong' },
  outlined: { content: 'text', fill: 'surface' },
  tinted: { content: 'primaryStrong', fill: 'primaryTint' },
  text: { content: 'primaryStrong' },
  destructive: { content: 'onPrimary', fill: 'error' },
} satisfies Record<string, ButtonColors>;

type ButtonVariant = keyof typeof VARIANT_COLORS;

export interface ButtonAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  variant: ButtonVariant,
  disabled: boolean,
): ButtonColors {
  if (!disabled) {
    return VARIANT_COLORS[variant];
  }
  return {
    content: 'textSecondary',
    fill: variant === 'text' ? undefined : 'neutralTint',
  };
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'filled',
  isCompact = false,
  isLoading = false,
  disabled = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { content, fill } = getButtonColors(variant, disabled);
  const iconSize = isCompact ? 18 : 20;

  return (
    <Touchable
      feedback="fade"
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.body,
          isCompact && styles.compact,
          variant === 'outlined' && styles.outlined,
          fill && { backgroundColor: colors[fill] },
        ]}
      >
        {isLoading && (
          <ActivityIndicator
            aria-hidden
            size={iconSize}
            color={colors[content]}
          />
        )}
        {!isLoading && icon && (
          <Icon name={icon} size={iconSize} color={content} />
        )}
        <AppText
          variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
          color={content}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
