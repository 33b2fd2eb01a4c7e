import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon, type IconColor } from './Icon';
import { createStyles } from './styles/Chip.styles';
import { Touchable } from './Touchable';
import { useStyles } from './useStyles';

interface ChipProps extends ButtonAction {
  iconColor?: IconColor;
  count?: number;
  isSelected?: boolean;
  /** `radio` for one choice of several, `checkbox` for an independent filter. */
  role?: 'button' | 'radio' | 'checkbox';
  /** Replaces the visible text as the accessible name. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  icon,
  iconColor,
  count,
  isSelected = false,
  role = 'button',
  'aria-label': ariaLabel,
  onPress,
  style,
}: ChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const detailColor = isSelected ? 'primaryStrong' : 'textSecondary';
  const stateProps =
    role === 'button'
      ? { accessibilityState: { selected: isSelected } }
      : { 'aria-checked': isSelected };

  return (
    <Touchable
      feedback="fade"
      role={role}
      aria-label={ariaLabel}
      {...stateProps}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && (
          <Icon name={icon} size={16} color={iconColor ?? detailColor} />
        )}
        <AppText
          variant="secondaryMedium"
          color={isSelected ? 'primaryStrong' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {count !== undefined && (
          <AppText variant="secondary" color={detailColor}>
            {t('common.number', { value: count })}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
