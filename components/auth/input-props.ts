import { MIN_PASSWORD_LENGTH } from '@/lib/auth/form-schemas';

// Keyboard and autofill settings, to spread into a text field.

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** Password managers pair a password with the field that is marked as the user name. */
export const USERNAME_INPUT = { ...EMAIL_INPUT, autoComplete: 'username' } as const;

export const CURRENT_PASSWORD_INPUT = {
  isPassword: true,
  autoComplete: 'current-password',
} as const;

export const NEW_PASSWORD_INPUT = {
  isPassword: true,
  autoComplete: 'new-password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters`,
} as const;

export const CODE_INPUT = {
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  hint: '6 digits, valid for 15 minutes',
} as const;

export const NEXT_KEY = { returnKeyType: 'next', submitBehavior: 'submit' } as const;

/** Keeps the last field's hint and the button below it clear of the keyboard. */
export const SUBMIT_BUTTON_MARGIN = 120;
