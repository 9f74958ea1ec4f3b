/** The rules of the account forms' fields, which equal the server's. */
import { z } from 'zod';

import { i18n } from '@/lib/i18n';
import { countCharacters, createTextSchema, normalizeLine } from '@/lib/text';

export const DISPLAY_NAME_RULE = { minLength: 2, maxLength: 30 };
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const CODE_LENGTH = 6;

// Only catches typing errors. The server decides what an address is.
const EMAIL_ADDRESS_REGEX = /^[^\s@]+@[^\s@]+\.[^\s@.]+$/;

export const displayNameSchema = createTextSchema(DISPLAY_NAME_RULE);

export const emailSchema = z
  .string()
  .transform((email) => normalizeLine(email).toLowerCase())
  .refine((email) => EMAIL_ADDRESS_REGEX.test(email), {
    error: () => i18n.t('account.fields.invalidEmail'),
  });

/** Unlike other text, a password is not trimmed. */
function createPasswordSchema(minLength: number): z.ZodType<string, string> {
  return z
    .string()
    .refine((password) => countCharacters(password) >= minLength, {
      error: () => i18n.t('common.textTooShort', { count: minLength }),
    })
    .refine((password) => countCharacters(password) <= MAX_PASSWORD_LENGTH, {
      error: () => i18n.t('common.textTooLong', { count: MAX_PASSWORD_LENGTH }),
    });
}

export const enteredPasswordSchema = createPasswordSchema(1);
export const newPasswordSchema = createPasswordSchema(MIN_PASSWORD_LENGTH);

/** Keeps the digits of a typed or pasted code, such as "482 913". */
export function normalizeCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
