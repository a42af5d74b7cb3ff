import { z } from 'zod';

export const MAX_SHORT_TEXT_LENGTH = 500;
export const MAX_LONG_TEXT_LENGTH = 20_000;
const MAX_TIMESTAMP = Date.UTC(9999, 11, 31, 23, 59, 59, 999);

// PostgreSQL's text type cannot store U+0000 or an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

export const idSchema = z.guid('That record could not be found').toLowerCase();

/** ISO 8601 on the wire, epoch milliseconds in memory. */
export const timestampSchema = z.iso
  .datetime({ offset: true, error: 'Enter a valid date' })
  .transform((text) => Date.parse(text))
  .refine((time) => time >= 0 && time <= MAX_TIMESTAMP, 'Enter a date from 1970 to 9999');

export function createTextSchema(label: string, maxLength: number, typeMessage?: string) {
  // Built on demand, because formatting a number loads locale data, which would delay every start.
  const getLengthMessage = () =>
    `${label} can hold up to ${maxLength.toLocaleString('en-US')} characters`;
  return z
    .string(typeMessage ?? `${label} must be text`)
    .max(maxLength, { error: getLengthMessage })
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      `${label} has a character that can’t be saved`,
    );
}

export function createRequiredTextSchema(label: string, maxLength: number, emptyMessage: string) {
  return createTextSchema(label, maxLength, emptyMessage).trim().min(1, emptyMessage);
}

/** Keeps the text as entered. Blank text becomes `null`. */
export function createOptionalTextSchema(label: string, maxLength = MAX_SHORT_TEXT_LENGTH) {
  return createTextSchema(label, maxLength)
    .transform((text) => (text.trim() === '' ? null : text))
    .nullish();
}

const INVALID_EMAIL_MESSAGE = 'Enter a valid email address';
const emailFormatSchema = z
  .email({ pattern: z.regexes.html5Email, error: INVALID_EMAIL_MESSAGE })
  .max(254, INVALID_EMAIL_MESSAGE)
  .refine((email) => email.lastIndexOf('.') > email.indexOf('@'), INVALID_EMAIL_MESSAGE);

export const loginEmailSchema = z
  .string(INVALID_EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .pipe(emailFormatSchema);

export const optionalEmailSchema = z
  .string(INVALID_EMAIL_MESSAGE)
  .transform((text) => text.trim() || null)
  .pipe(emailFormatSchema.nullable())
  .nullish();
