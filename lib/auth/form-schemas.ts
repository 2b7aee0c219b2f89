import { z } from 'zod';

import { LIMITS } from '@/constants/limits';
import { emailSchema } from '@/lib/email-schema';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;

const currentPassword = z.string().min(1, 'Enter your password');

const newPassword = z
  .string()
  .refine(
    // The server counts code points, whereas `length` counts an emoji twice.
    (password) => Array.from(password).length >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  )
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    `Use at most ${MAX_PASSWORD_BYTES} characters, fewer with accents or emoji`,
  );

const code = z
  .string()
  .overwrite((text) => text.replace(/\s/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6 digits from the e-mail');

const displayName = z
  .string()
  .trim()
  .min(1, 'Enter your name')
  .max(LIMITS.nameLength, `Use at most ${LIMITS.nameLength} characters`);

export const signInSchema = z.object({ email: emailSchema, password: currentPassword });
export const signUpSchema = z.object({ displayName, email: emailSchema, password: newPassword });
export const resetRequestSchema = z.object({ email: emailSchema });
export const resetConfirmSchema = z.object({ code, password: newPassword });
export const verificationSchema = z.object({ code });
export const passwordSchema = z.object({ password: currentPassword });
