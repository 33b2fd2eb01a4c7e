import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { createStyles } from './styles/SegmentedControl.styles';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useIsTextLarge';
import { useStyles } from './useStyles';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentOption<Value> extends ChoiceOption<Value> {
  /** Drawn in place of `label`, which screen readers still read. */
  content?: ReactElement;
}

interface SegmentedControlProps<Value> {
  /** Read by screen readers only. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Halves the padding beside each label. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, isTextLarge && styles.wrapping, style]}
    >
      <View style={styles.track} />
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            feedback="fade"
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isCompact && styles.compact,
                isSelected && styles.selected,
              ]}
            >
              {option.icon && (
                <Icon name={option.icon} size={18} color={color} />
              )}
              {option.content ?? (
                <AppText
                  variant={isSelected ? 'secondaryStrong' : 'secondaryMedium'}
                  color={color}
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                  style={styles.label}
                >
                  {option.label}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
