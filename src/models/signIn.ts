import { z } from 'zod';
import type { Preference } from './preferences';

export const CODE_LENGTH = 6;
export const RESEND_DELAY_SECONDS = 45;

const emailSchema = z.email({ pattern: z.regexes.rfc5322Email }).max(254);

/** True until the user has signed in or chosen to continue without an account. */
export const firstLaunchPreference: Preference<boolean> = {
  key: 'isFirstLaunch',
  schema: z.boolean(),
  defaultValue: true,
};

export function isValidEmail(email: string): boolean {
  return emailSchema.safeParse(email).success;
}

/** Returns the code after its input changed to `text`. A whole pasted code replaces `previousCode`. */
export function extractCode(previousCode: string, text: string): string {
  const digits = text.replace(/\D/g, '');
  const addedDigits = digits.slice(previousCode.length);
  const code = addedDigits.length >= CODE_LENGTH ? addedDigits : digits;
  return code.slice(0, CODE_LENGTH);
}
