const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const SURROGATE_PATTERN = /[\ud800-\udfff]/;

// Latin, Greek and Cyrillic accents, then Hebrew points and Arabic vowel marks.
// Other scripts' marks, such as Devanagari vowels, are part of the word.
const ACCENT_PATTERN = /[\u0300-\u036f\u0591-\u05bd\u064b-\u0652]/g;

// Letters that Unicode does not decompose into a base letter and an accent.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  // Phone keyboards type curly quotes where files and queries have straight ones.
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_LETTER_PATTERN = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);

const ABBREVIATION_LENGTH = 40;
const EXCERPT_LENGTH = 140;
// Any run of white space other than a single space, which needs no replacement.
const IRREGULAR_SPACE_PATTERN = /\s{2,}|[^\S ]/g;

export function isAscii(text: string): boolean {
  return !NON_ASCII_PATTERN.test(text);
}

/** iOS truncates a bound string at its first NUL. */
export function removeNulCharacters(text: string): string {
  return text.replaceAll('\0', '');
}

/** Removes case and accents, so that text compares, sorts and matches without them. */
export function foldText(text: string): string {
  const storableText = removeNulCharacters(text);
  if (isAscii(storableText)) {
    return storableText.toLowerCase();
  }
  return storableText
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, letter => LETTER_REPLACEMENTS[letter])
    .normalize('NFC');
}

/** Returns the start of `text` on one line. */
export function createExcerpt(text: string): string {
  const line = text
    .trimStart()
    .slice(0, EXCERPT_LENGTH * 4)
    .replace(IRREGULAR_SPACE_PATTERN, ' ');
  return truncateText(line, EXCERPT_LENGTH).trimEnd();
}

/** Counts code points, so that an emoji outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
  return SURROGATE_PATTERN.test(text) ? Array.from(text).length : text.length;
}

/** `maxLength` is in code points, so no surrogate pair is split. */
export function truncateText(text: string, maxLength: number): string {
  return SURROGATE_PATTERN.test(text)
    ? Array.from(text).slice(0, maxLength).join('')
    : text.slice(0, maxLength);
}

/** Shortens a title or name that a message or button repeats. An ellipsis marks the cut. */
export function abbreviateText(text: string): string {
  return countCharacters(text) > ABBREVIATION_LENGTH
    ? `${truncateText(text, ABBREVIATION_LENGTH - 1).trimEnd()}…`
    : text;
}
