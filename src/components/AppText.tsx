import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName, TextVariant } from '../theme';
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
  return (
    <Text
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
