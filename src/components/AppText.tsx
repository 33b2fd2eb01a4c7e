import { useContext, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName, TextVariant } from '../theme';
import { FontScalingContext } from './FontScalingContext';
import { useMaxFontScale } from './useMaxFontScale';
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
  const maxFontScale = useMaxFontScale(variant);
  return (
    <Text
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={maxFontScale}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
