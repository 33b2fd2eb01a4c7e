import type { ColorScheme, Theme } from '../theme';
import { useTheme } from './useTheme';

type StyleFactory<Styles> = (theme: Theme) => Styles;

const styleCaches: Record<
  ColorScheme,
  WeakMap<StyleFactory<unknown>, unknown>
> = {
  light: new WeakMap(),
  dark: new WeakMap(),
};

/** Calls `createStyles` once per theme. All component instances share the result. */
export function useStyles<Styles>(createStyles: StyleFactory<Styles>): Styles {
  const theme = useTheme();
  const cache = styleCaches[theme.colorScheme];
  if (!cache.has(createStyles)) {
    cache.set(createStyles, createStyles(theme));
  }
  return cache.get(createStyles) as Styles;
}
