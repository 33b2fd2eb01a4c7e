import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { PlainInput, type PlainInputProps } from './PlainInput';
import { createStyles } from './styles/FramedInput.styles';
import { useStyles } from './useStyles';

export interface FramedInputProps extends Omit<PlainInputProps, 'style'> {
  icon?: IconName;
  /** A control at the end of the frame, such as an `IconButton`. */
  trailing?: ReactNode;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function FramedInput({
  icon,
  trailing,
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: FramedInputProps): ReactElement {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={20} />
        </View>
      )}
      <PlainInput
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          icon && styles.inputAfterIcon,
          inputProps.multiline && styles.multiline,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
