// Reserved on Windows, to which shared files are often copied, and control characters.
const RESERVED_CHARACTER_PATTERN =
  /[<>:"/\\|?*\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
const RESERVED_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** In code points. At 4 bytes each, a name, a timestamp and an extension stay below the limit of 255 bytes. */
const MAX_BASE_NAME_LENGTH = 54;
const DEFAULT_BASE_NAME = 'Asterism';

/** Returns a name that is valid on every common file system. `extension` has no dot. */
export function createSafeFileName(title: string, extension: string): string {
  const cleanTitle = title
    .replace(RESERVED_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const baseName = Array.from(cleanTitle)
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/[. ]+$/, '')
    .replace(RESERVED_NAME_PATTERN, '$1_$2');
  return `${baseName || DEFAULT_BASE_NAME}.${extension}`;
}
