import {
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import type { TextCursor } from '../hooks/useTextCursor';
import { AppText } from './AppText';
import { AutoGrowInput } from './AutoGrowInput';
import { createStyles } from './styles/ColoredInput.styles';
import { createStyles as createFrameStyles } from './styles/FramedInput.styles';
import { useStyles } from './useStyles';

interface ColoredInputProps extends ComponentProps<typeof AutoGrowInput> {
  cursor: TextCursor;
  /** `value` as nested text elements. Their styles must not change its width. */
  coloredText: ReactNode;
  isInvalid?: boolean;
  /** Shown in the frame, under the text. */
  footer?: ReactNode;
}

/**
 * The input's own text is transparent, above a coloured copy. Restyling the
 * input's text on each keystroke would interrupt the keyboard's composition.
 */
export function ColoredInput({
  cursor,
  coloredText,
  isInvalid,
  footer,
  style,
  ...inputProps
}: ColoredInputProps): ReactElement {
  const styles = useStyles(createStyles);
  const frameStyles = useStyles(createFrameStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        frameStyles.frame,
        isFocused && frameStyles.focused,
        isInvalid && frameStyles.invalid,
        styles.frame,
      ]}
    >
      <AppText
        aria-hidden
        variant={inputProps.variant}
        textBreakStrategy="simple"
        style={[styles.text, styles.coloredCopy]}
      >
        {coloredText}
      </AppText>
      <AutoGrowInput
        {...inputProps}
        ref={cursor.inputRef}
        smartInsertDelete={false}
        selection={cursor.forcedSelection}
        onSelectionChange={event =>
          cursor.moveCursor(event.nativeEvent.selection.end)
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.text, styles.input, style]}
      />
      {footer}
    </View>
  );
}
