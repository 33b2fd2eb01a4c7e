import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { Theme } from '../../../theme';

export interface RenderContext {
  theme: Theme;
  fontProvider: SkTypefaceFontProvider;
}
