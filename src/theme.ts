import { Platform, type TextStyle } from 'react-native';
import type { TypeColor } from './models/records';

export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#f9fafb',
  surface: '#ffffff',
  surfaceMuted: '#f3f4f6',
  /** The selected segment on a `surfaceMuted` track. */
  surfaceRaised: '#ffffff',
  border: '#e5e7eb',
  /** Unchecked controls, which need 3:1 contrast on `surface`. */
  controlOutline: '#868e9c',
  text: '#111827',
  textSecondary: '#636b78',
  /** Chevrons and drag handles. Its contrast is too low for text. */
  iconMuted: '#9ca3af',
  primary: '#6366f1',
  /** Filled buttons and link text, where `primary` is below 4.5:1. */
  primaryStrong: '#4f46e5',
  primaryTint: '#eef2ff',
  onPrimary: '#ffffff',
  error: '#c81e1e',
  errorTint: '#fdecec',
  success: '#047857',
  successTint: '#e3f5ee',
  warning: '#a84a08',
  warningTint: '#fcf0e3',
  neutralTint: '#f3f4f6',
  appBar: '#6366f1',
  appBarControl: '#4f46e5',
  onAppBar: '#ffffff',
  inverseSurface: '#111827',
  onInverseSurface: '#f9fafb',
  inversePrimary: '#a5b4fc',
  statusBanner: '#1f2937',
  onStatusBanner: '#f9fafb',
  brand: '#6366f1',
  /** A large brand area. `onBrand` text has 4.5:1 contrast on it. */
  brandSurface: '#5f62ef',
  onBrand: '#ffffff',
  pressedOverlay: '#11182712',
  backdrop: '#11182773',
  imageBackdrop: '#0b0f19',
  onImageBackdrop: '#d1d5db',
  mapWater: '#d3e8ef',
  mapLand: '#fcfcf8',
  mapCoast: '#a4c4d0',
  mapBorder: '#b4b0bd',
  mapGraticule: '#1118271a',
  /** Has 4.5:1 contrast on both `mapLand` and `mapWater`. */
  mapLabel: '#5a6370',
  mapPin: '#0891b2',
};

export type ColorName = keyof typeof lightColors;
type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: '#0b0f19',
  surface: '#161b28',
  surfaceMuted: '#101522',
  surfaceRaised: '#262d40',
  border: '#2a3245',
  controlOutline: '#6b7280',
  text: '#f3f4f6',
  textSecondary: '#9ca3af',
  iconMuted: '#6b7280',
  primary: '#818cf8',
  primaryStrong: '#a5b4fc',
  primaryTint: '#23264a',
  onPrimary: '#0b0f19',
  error: '#f87171',
  errorTint: '#35232f',
  success: '#34d399',
  successTint: '#183336',
  warning: '#fbbf24',
  warningTint: '#332f27',
  neutralTint: '#212839',
  appBar: '#161b28',
  appBarControl: '#262d40',
  onAppBar: '#f3f4f6',
  inverseSurface: '#e5e7eb',
  onInverseSurface: '#111827',
  inversePrimary: '#4338ca',
  statusBanner: '#2a3245',
  onStatusBanner: '#f3f4f6',
  brand: '#6366f1',
  brandSurface: '#312e81',
  onBrand: '#ffffff',
  pressedOverlay: '#f3f4f614',
  backdrop: '#000000a6',
  imageBackdrop: '#05070c',
  onImageBackdrop: '#d1d5db',
  mapWater: '#0c1a28',
  mapLand: '#283044',
  mapCoast: '#34506a',
  mapBorder: '#596277',
  mapGraticule: '#f3f4f61a',
  mapLabel: '#9ca3af',
  mapPin: '#22d3ee',
};

export interface TypePalette {
  /** Swatches, chart bars and other solid fills. */
  base: string;
  /** Has at least 3:1 contrast on `tile`. */
  icon: string;
  /** `base` at 12% opacity. */
  tile: string;
}

const TILE_ALPHA_HEX = '1f';

function createTypeColors(
  colorScheme: ColorScheme,
): Record<TypeColor, TypePalette> {
  const createPalette = (
    base: string,
    icons: Record<ColorScheme, string>,
  ): TypePalette => ({
    base,
    icon: icons[colorScheme],
    tile: `${base}${TILE_ALPHA_HEX}`,
  });

  return {
    amber: createPalette('#f59e0b', { light: '#c96b06', dark: '#fbbf24' }),
    emerald: createPalette('#10b981', { light: '#059669', dark: '#34d399' }),
    blue: createPalette('#3b82f6', { light: '#2f74e8', dark: '#60a5fa' }),
    orange: createPalette('#f97316', { light: '#e0540b', dark: '#fb923c' }),
    violet: createPalette('#8b5cf6', { light: '#8b5cf6', dark: '#a78bfa' }),
    pink: createPalette('#ec4899', { light: '#db2777', dark: '#f472b6' }),
    cyan: createPalette('#06b6d4', { light: '#0891b2', dark: '#22d3ee' }),
    slate: createPalette('#64748b', { light: '#64748b', dark: '#94a3b8' }),
  };
}

/** Each pair has at least 4.5:1 contrast in both themes. */
export const TONE_COLORS = {
  neutral: { foreground: 'textSecondary', background: 'neutralTint' },
  primary: { foreground: 'primaryStrong', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
} as const;

export type Tone = keyof typeof TONE_COLORS;

const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gutter: 16,
};

const radius = { sm: 4, md: 8, lg: 12, sheet: 20, full: 999 };

const sizes = {
  hairline: 1,
  touchTarget: 44,
  control: 48,
  compactControl: 36,
  row: 52,
  rowIcon: 24,
  rowTile: 32,
  addButton: 56,
  /** Bottom padding that keeps a list's last row above the add button. */
  addButtonClearance: 88,
  maxContentWidth: 720,
};

const monospace = Platform.select({ ios: 'Menlo', default: 'monospace' });

const typography = {
  clock: {
    fontSize: 56,
    lineHeight: 64,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
  number: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
  title: {
    fontSize: 22,
    lineHeight: 28,
    fontWeight: '700',
    letterSpacing: -0.3,
  },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyMedium: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  secondaryMedium: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  secondaryStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionMedium: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  sectionLabel: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  code: { fontSize: 14, lineHeight: 22, fontFamily: monospace },
  codeCaption: { fontSize: 12, lineHeight: 16, fontFamily: monospace },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Large variants grow less than body text, as in both systems' own text styles. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  clock: 1,
  number: 1.5,
  title: 1.6,
  heading: 1.8,
};

/** For text in bars that do not scroll, which would otherwise leave no height for the content. */
export const MAX_BAR_FONT_SCALE = 1.4;

/** Values for the `boxShadow` style. */
const shadows = {
  card: '0 1px 2px rgba(0, 0, 0, 0.05)',
  floating: '0 4px 12px rgba(0, 0, 0, 0.16)',
};

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  typeColors: Record<TypeColor, TypePalette>;
  spacing: typeof spacing;
  radius: typeof radius;
  sizes: typeof sizes;
  typography: typeof typography;
  shadows: typeof shadows;
}

function createTheme(colorScheme: ColorScheme, colors: Colors): Theme {
  const typeColors = createTypeColors(colorScheme);
  return {
    colorScheme,
    colors,
    typeColors,
    spacing,
    radius,
    sizes,
    typography,
    shadows,
  };
}

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme('light', lightColors),
  dark: createTheme('dark', darkColors),
};

export function isTypeColor(color: string): color is TypeColor {
  return color in themes.light.typeColors;
}
