import { z } from 'zod';

import { i18n } from './i18n';

// Control characters other than white space, soft hyphens, zero-width spaces, direction marks, blank
// fillers and lone surrogates. The server removes the same ones, so both count the same length.
const INVISIBLE_CHARACTERS =
  /[\x00-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\u2800\u3164\ufeff\ud800-\udfff]/gu;

function normalizeText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replaceAll('\r\n', '\n').normalize('NFC').trim();
}

export function normalizeLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, ' ');
}

/** Counts code points, as the server does: `'🐕'.length` is 2. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export interface TextRule {
  minLength: number;
  maxLength: number;
  isMultiline?: boolean;
}

export function normalizeForRule(text: string, rule: TextRule): string {
  return rule.isMultiline ? normalizeText(text) : normalizeLine(text);
}

/** A form field's schema. Its messages are built on validation, so they follow the language. */
export function createTextSchema(rule: TextRule): z.ZodType<string, string> {
  return z
    .string()
    .transform((text) => normalizeForRule(text, rule))
    .refine((text) => countCharacters(text) >= rule.minLength, {
      error: () => i18n.t('common.textTooShort', { count: rule.minLength }),
    })
    .refine((text) => countCharacters(text) <= rule.maxLength, {
      error: () => i18n.t('common.textTooLong', { count: rule.maxLength }),
    });
}
