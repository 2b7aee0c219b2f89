/** A missing prerequisite. The message is one line that includes the fix. */
export class SetupError extends Error {}
