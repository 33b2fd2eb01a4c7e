import regularSource from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import semiBoldSource from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import {
  Skia,
  useTypeface,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import { useMemo } from 'react';

export const CANVAS_FONT_FAMILY = 'Inter';

/**
 * A bundled font makes text wrap alike on every device. A paragraph takes the
 * glyphs that it lacks from the system's fonts. Returns null while loading.
 */
export function useFontProvider(): SkTypefaceFontProvider | null {
  const regular = useTypeface(regularSource);
  const semiBold = useTypeface(semiBoldSource);

  return useMemo(() => {
    if (regular === null || semiBold === null) {
      return null;
    }
    const provider = Skia.TypefaceFontProvider.Make();
    provider.registerFont(regular, CANVAS_FONT_FAMILY);
    provider.registerFont(semiBold, CANVAS_FONT_FAMILY);
    return provider;
  }, [regular, semiBold]);
}
