import { signInSchema, signUpSchema, verificationSchema } from '@/lib/auth/form-schemas';

it.each([
  ['7 characters', 'a'.repeat(7), false],
  ['8 characters', 'a'.repeat(8), true],
  ['4 emoji', '🏐'.repeat(4), false],
  ['72 bytes', 'é'.repeat(36), true],
  ['73 bytes', `${'é'.repeat(36)}a`, false],
])('judges a new password of %s', (_, password, isValid) => {
  const values = { displayName: 'Dana', email: 'dana@example.com', password };

  expect(signUpSchema.safeParse(values).success).toBe(isValid);
});

it('normalizes the address and leaves the password as typed', () => {
  const values = signInSchema.parse({ email: ' Dana@Example.com ', password: ' Secret ' });

  expect(values).toEqual({ email: 'dana@example.com', password: ' Secret ' });
});

it('accepts a pasted code with spaces', () => {
  expect(verificationSchema.parse({ code: ' 123 456\n' })).toEqual({ code: '123456' });
});
