import type { ReactElement, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import type { ColorName, TextVariant } from '../theme';
import { createStyles } from './styles/PlainInput.styles';
import { useMaxFontScale } from './useMaxFontScale';
import { useStyles } from './useStyles';
import { useTheme } from './useTheme';

export interface PlainInputProps extends TextInputProps {
  variant?: TextVariant;
  color?: ColorName;
  ref?: Ref<TextInput>;
}

/** A themed text input with no frame of its own. */
export function PlainInput({
  variant = 'body',
  color = 'text',
  style,
  ...inputProps
}: PlainInputProps): ReactElement {
  const { colors, colorScheme, typography } = useTheme();
  const maxFontScale = useMaxFontScale(variant);
  const styles = useStyles(createStyles);
  // iOS draws a single-line input off centre when it has a line height.
  const { lineHeight, ...font } = typography[variant];

  return (
    <TextInput
      maxFontSizeMultiplier={maxFontScale}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      // Android draws an opaque `selectionColor` over the selected text.
      selectionColor={Platform.select({ ios: colors.primary })}
      underlineColorAndroid="transparent"
      style={[
        styles.input,
        font,
        inputProps.multiline && { lineHeight },
        { color: colors[color] },
        style,
      ]}
      {...inputProps}
    />
  );
}
