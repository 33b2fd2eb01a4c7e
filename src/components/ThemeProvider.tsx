import { useMemo, type ReactElement, type ReactNode } from 'react';
import {
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { themes, type ColorScheme, type Theme } from '../theme';
import { ThemeContext } from './useTheme';

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

function createPaperTheme(
  { colorScheme, colors }: Theme,
  isMotionReduced: boolean,
): MD3Theme {
  const baseTheme = colorScheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    animation: { scale: isMotionReduced ? 0 : 1 },
    colors: {
      ...baseTheme.colors,
      primary: colors.primaryStrong,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primary,
      onPrimaryContainer: colors.onPrimary,
      secondaryContainer: colors.primaryTint,
      onSecondaryContainer: colors.primaryStrong,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceMuted,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.neutralTint,
      onSurfaceDisabled: colors.iconMuted,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.error,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.onInverseSurface,
      inversePrimary: colors.inversePrimary,
      backdrop: colors.backdrop,
    },
  };
}

export function ThemeProvider({
  colorScheme,
  children,
}: ThemeProviderProps): ReactElement {
  const theme = themes[colorScheme];
  const isMotionReduced = useReducedMotion();
  const paperTheme = useMemo(
    () => createPaperTheme(theme, isMotionReduced),
    [theme, isMotionReduced],
  );

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
