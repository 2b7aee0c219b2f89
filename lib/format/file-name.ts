/** Leaves room for a date and an extension in 255 bytes, at up to 4 bytes a character. */
const MAX_LENGTH = 56;

/** The others are reserved by some file system, or need escaping in a file URI. */
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}'’-]+/gu;

/** Turns user text into a part of a file name. The result can be empty. */
export function sanitizeFileName(text: string): string {
  const characters = [...text.replace(UNSAFE_CHARACTERS, ' ').trim()];
  return characters.slice(0, MAX_LENGTH).join('').trim();
}
