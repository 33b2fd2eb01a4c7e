import { useContext, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALES, type ColorName, type TextVariant } from '../theme';
import { FontScalingContext } from './FontScalingContext';
import { useTheme } from './useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { typography, colors } = useTheme();
  const allowFontScaling = useContext(FontScalingContext);
  return (
    <Text
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
