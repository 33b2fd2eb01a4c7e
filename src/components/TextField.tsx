import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { FramedInput, type FramedInputProps } from './FramedInput';
import { createStyles } from './styles/TextField.styles';
import { useAnnouncement } from './useAnnouncement';
import { useStyles } from './useStyles';

interface TextFieldProps extends Omit<FramedInputProps, 'isInvalid'> {
  label: string;
  error?: string;
}

export function TextField({
  label,
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles(createStyles);
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      <AppText variant="secondaryMedium">{label}</AppText>
      <FramedInput
        aria-label={label}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
      {error ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="secondary"
          color="error"
        >
          {error}
        </AppText>
      ) : null}
    </View>
  );
}
