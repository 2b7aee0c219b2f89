/** Input limits. The server enforces the same values. */
export const LIMITS = {
  nameLength: 120,
  notesLength: 10_000,
  minMassKg: 20,
  maxMassKg: 250,
  minHeightCm: 50,
  maxHeightCm: 260,
} as const;
