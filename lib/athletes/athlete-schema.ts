import { isFuture, parseISO } from 'date-fns';
import { z } from 'zod';

import { LIMITS } from '@/constants/limits';
import { emailSchema } from '@/lib/email-schema';
import type { AthleteProfile } from '@/lib/records';
import { sanitizeText } from '@/lib/sanitize-text';

export const MIN_BIRTH_DATE = '1900-01-01';

const DECIMAL_PATTERN = /^\d+([.,]\d*)?$/;

/** Accepts a point or a comma in every locale. NaN unless the whole text is one number. */
function parseDecimal(text: string): number {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

function createTextSchema(fieldName: string, maxLength: number) {
  return z
    .string()
    .overwrite(sanitizeText)
    .trim()
    .max(maxLength, `${fieldName} must be at most ${maxLength} characters`);
}

function createRangeSchema(min: number, max: number, message: string) {
  return z.number(message).min(min, message).max(max, message);
}

function convertEmptyToNull(text: string): string | null {
  return text === '' ? null : text;
}

export const massFieldSchema = z
  .string()
  .transform(parseDecimal)
  .pipe(
    createRangeSchema(
      LIMITS.minMassKg,
      LIMITS.maxMassKg,
      `Mass must be ${LIMITS.minMassKg}–${LIMITS.maxMassKg} kg`,
    ),
  );

const heightFieldSchema = z
  .string()
  .transform((text) => (text.trim() === '' ? null : parseDecimal(text)))
  .pipe(
    createRangeSchema(
      LIMITS.minHeightCm,
      LIMITS.maxHeightCm,
      `Height must be ${LIMITS.minHeightCm}–${LIMITS.maxHeightCm} cm`,
    ).nullable(),
  );

const birthDateFieldSchema = z.iso
  .date({ error: 'Birth date is not a valid date', abort: true })
  .refine((date) => date >= MIN_BIRTH_DATE, 'Birth date must be in 1900 or later')
  .refine((date) => !isFuture(parseISO(date)), 'Birth date can’t be in the future')
  .nullable();

/** Validates typed or imported text. An empty optional text becomes null. */
export const athleteSchema = z.object({
  name: createTextSchema('Name', LIMITS.nameLength).min(1, 'Enter a name'),
  massKg: massFieldSchema,
  heightCm: heightFieldSchema,
  birthDate: birthDateFieldSchema,
  sport: createTextSchema('Sport', LIMITS.nameLength).transform(convertEmptyToNull),
  sex: z.enum(['F', 'M', 'other']).nullable(),
  dominantLeg: z.enum(['left', 'right']).nullable(),
  team: createTextSchema('Team', LIMITS.nameLength).transform(convertEmptyToNull),
  email: z.string().trim().transform(convertEmptyToNull).pipe(emailSchema.nullable()),
  notes: createTextSchema('Notes', LIMITS.notesLength).transform(convertEmptyToNull),
}) satisfies z.ZodType<AthleteProfile>;

export const bodyMassSchema = athleteSchema.pick({ massKg: true });

export type AthleteInput = z.input<typeof athleteSchema>;
