import { utf8toString } from '@exodus/bytes/utf8.js';
import { UserFacingError } from '../../models/errors';

function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return utf8toString(bytes);
  } catch {
    return null;
  }
}

/** Returns the text of a UTF-8 file, without a byte order mark and with "\n" line endings. */
export function decodeText(bytes: Uint8Array): string {
  const text = decodeUtf8(bytes);
  // ASCII text saved as UTF-16 is also valid UTF-8, with a NUL beside its first letter.
  if (text === null || text.slice(0, 2).includes('\0')) {
    throw new UserFacingError(
      `File is not UTF-8 text: byteCount=${bytes.length}`,
      'fileImport.reasons.notUtf8',
    );
  }
  return text.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
}
