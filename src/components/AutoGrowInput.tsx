import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { PlainInput, type PlainInputProps } from './PlainInput';
import { createStyles } from './styles/AutoGrowInput.styles';
import { useStyles } from './useStyles';

interface AutoGrowInputProps extends PlainInputProps {
  value: string;
  /** Takes layout styles. `style` takes text styles, padding and `minHeight`. */
  containerStyle?: StyleProp<ViewStyle>;
}

/** Gives a trailing empty line its height. */
const ZERO_WIDTH_SPACE = '\u200b';

/** A frameless multiline input. An invisible copy of its text sets its height. */
export function AutoGrowInput({
  containerStyle,
  style,
  ...inputProps
}: AutoGrowInputProps): ReactElement {
  const { value, placeholder, variant } = inputProps;
  const styles = useStyles(createStyles);

  return (
    <View style={containerStyle}>
      <AppText
        aria-hidden
        variant={variant}
        textBreakStrategy="simple"
        style={[style, styles.sizer]}
      >
        {value || placeholder}
        {ZERO_WIDTH_SPACE}
      </AppText>
      <PlainInput
        multiline
        scrollEnabled={false}
        textBreakStrategy="simple"
        textAlignVertical="top"
        style={[style, styles.input]}
        {...inputProps}
      />
    </View>
  );
}
