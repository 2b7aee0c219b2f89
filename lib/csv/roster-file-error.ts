/** Rejects a whole file. `message` is written for the assessor. */
export class RosterFileError extends Error {
  override name = 'RosterFileError';
}
