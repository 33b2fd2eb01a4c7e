import { FONT_SOURCES } from '../browser/fontSources';

export async function loadFonts(): Promise<void> {
  const fontFaces = FONT_SOURCES.map(
    ({ family, url, ...descriptors }) =>
      new FontFace(family, `url(${url})`, descriptors),
  );
  await Promise.all(fontFaces.map(fontFace => fontFace.load()));
  fontFaces.forEach(fontFace => document.fonts.add(fontFace));
}
