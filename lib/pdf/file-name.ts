import { format, parseISO } from 'date-fns';

/** Keeps the name under the file systems' limit of 255 bytes, at up to 4 bytes a character. */
const MAX_NAME_LENGTH = 56;

/** The others are reserved by some file system, or need escaping in a file URI. */
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}'’-]+/gu;

/** "Nora Vidal 2027-01-11.pdf" */
export function formatPdfFileName(athleteName: string, startedAt: string): string {
  const characters = [...athleteName.replace(UNSAFE_CHARACTERS, ' ').trim()];
  const name = characters.slice(0, MAX_NAME_LENGTH).join('').trim() || 'Athlete';
  return `${name} ${format(parseISO(startedAt), 'yyyy-MM-dd')}.pdf`;
}
