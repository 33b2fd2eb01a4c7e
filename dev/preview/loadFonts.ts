import interExtendedUrl from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2?url';
import interItalicUrl from '@fontsource-variable/inter/files/inter-latin-wght-italic.woff2?url';
import interUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2?url';
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';

// React Native Web and Paper map the system font to stacks that name these families.
const SYSTEM_FONT_FAMILIES = ['Segoe UI', 'Roboto'];

/** Registers the icon font, and Inter in place of the phone's system font. */
export async function loadFonts(): Promise<void> {
  const weight = '100 900';
  const fontFaces = [
    new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`),
    ...SYSTEM_FONT_FAMILIES.flatMap(family => [
      new FontFace(family, `url(${interExtendedUrl})`, { weight }),
      new FontFace(family, `url(${interUrl})`, { weight }),
      new FontFace(family, `url(${interItalicUrl})`, {
        weight,
        style: 'italic',
      }),
    ]),
  ];
  await Promise.all(fontFaces.map(fontFace => fontFace.load()));
  fontFaces.forEach(fontFace => document.fonts.add(fontFace));
}
