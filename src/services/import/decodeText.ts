import { utf8toString } from '@exodus/bytes/utf8.js';
import { UserFacingError } from '../../models/errors';

function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return utf8toString(bytes);
  } catch {
    return null;
  }
}

/** Retains the byte order mark and the line endings. Throws `messageKey` unless `bytes` are UTF-8. */
export function decodeExactText(
  bytes: Uint8Array,
  messageKey: UserFacingError['messageKey'],
): string {
  const text = decodeUtf8(bytes);
  // ASCII text saved as UTF-16 is also valid UTF-8, with a NUL beside its first letter.
  if (text === null || text.slice(0, 2).includes('\0')) {
    throw new UserFacingError(
      `File is not UTF-8 text: byteCount=${bytes.length}`,
      messageKey,
    );
  }
  return text;
}

/** Returns the text of a UTF-8 file, without a byte order mark and with "\n" line endings. */
export function decodeText(bytes: Uint8Array): string {
  return decodeExactText(bytes, 'fileImport.reasons.notUtf8')
    .replace(/^\uFEFF/, '')
    .replace(/\r\n?/g, '\n');
}
