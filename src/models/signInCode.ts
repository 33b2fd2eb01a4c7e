import { SIGN_IN_CODE_LENGTH } from './account';

export const RESEND_DELAY_SECONDS = 45;

/** Returns the code after its input changed to `text`. A whole pasted code replaces `previousCode`. */
export function extractCode(previousCode: string, text: string): string {
  const digits = text.replace(/\D/g, '');
  const addedDigits = digits.slice(previousCode.length);
  const code = addedDigits.length >= SIGN_IN_CODE_LENGTH ? addedDigits : digits;
  return code.slice(0, SIGN_IN_CODE_LENGTH);
}
