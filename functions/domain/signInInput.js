import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const RESEND_DELAY_SEC = 30;
export const MIN_PASSWORD_LENGTH = 8;

const MAX_INPUT_LENGTH = 320;

/** Folds full-width characters, and drops the spaces and invisible marks that pasting adds. */
function removeFormatting(text) {
  return text.normalize('NFKC').replace(/[\s\u200B-\u200F\u202A-\u202E\u2060]/g, '');
}

export function normalizeCode(text) {
  return removeFormatting(text).replaceAll('-', '');
}

export const emailSchema = z
  .string()
  .max(MAX_INPUT_LENGTH)
  .transform((text) => removeFormatting(text).toLowerCase())
  .pipe(z.string().email());

export const codeSchema = z
  .string()
  .max(MAX_INPUT_LENGTH)
  .transform(normalizeCode)
  .pipe(z.string().regex(/^\d{6}$/, `must be ${SIGN_IN_CODE_LENGTH} digits`));
