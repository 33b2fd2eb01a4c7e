import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Chip, ChipRow, useStyles } from '../../../components';
import type { ChoiceOption } from '../../../components/SegmentedControl';
import { createStyles } from '../styles/Controls.styles';

interface ChoiceChipsProps<Value> {
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  /** Scrolls sideways instead of wrapping. */
  isSingleLine?: boolean;
  onChange: (value: Value) => void;
}

export function ChoiceChips<Value>({
  label,
  options,
  value,
  isSingleLine,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  const chips = options.map(option => (
    <Chip
      key={option.label}
      role="radio"
      icon={option.icon}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));

  return (
    <View role="radiogroup" aria-label={label}>
      <AppText variant="secondaryMedium">{label}</AppText>
      {isSingleLine ? (
        <ChipRow>{chips}</ChipRow>
      ) : (
        <View style={styles.wrappedChips}>{chips}</View>
      )}
    </View>
  );
}
