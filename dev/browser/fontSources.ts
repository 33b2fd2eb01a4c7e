import interExtendedUrl from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2?url';
import interItalicUrl from '@fontsource-variable/inter/files/inter-latin-wght-italic.woff2?url';
import interUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2?url';
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';

export interface FontSource {
  family: string;
  url: string;
  weight: string;
  style: string;
}

// React Native Web and Paper map the system font to stacks that name these families.
const SYSTEM_FONT_FAMILIES = ['Segoe UI', 'Roboto'];

/** The icon font, and Inter in place of the phone's system font. */
export const FONT_SOURCES: FontSource[] = [
  {
    family: 'MaterialDesignIcons',
    url: iconFontUrl,
    weight: 'normal',
    style: 'normal',
  },
  ...SYSTEM_FONT_FAMILIES.flatMap(family => [
    { family, url: interExtendedUrl, weight: '100 900', style: 'normal' },
    { family, url: interUrl, weight: '100 900', style: 'normal' },
    { family, url: interItalicUrl, weight: '100 900', style: 'italic' },
  ]),
];
