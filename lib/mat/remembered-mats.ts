import { z } from 'zod';

import type { KeyValueStorage } from '@/lib/services';

const STORAGE_KEY = 'mats';

const rememberedMatSchema = z.object({
  id: z.string(),
  name: z.string(),
  batteryPct: z.number().nullable(),
  /** When `batteryPct` was current, as an ISO timestamp. */
  lastSeen: z.iso.datetime(),
});

const matHistorySchema = z.object({
  rememberedMats: z.array(rememberedMatSchema).readonly(),
  lastMatId: z.string().nullable(),
});

export type RememberedMat = z.infer<typeof rememberedMatSchema>;
export type MatHistory = z.infer<typeof matHistorySchema>;

const EMPTY_HISTORY: MatHistory = { rememberedMats: [], lastMatId: null };

/** Never rejects: without the history, the assessor only has to pick the mat again. */
export async function loadMatHistory(storage: KeyValueStorage): Promise<MatHistory> {
  try {
    const json = await storage.getItem(STORAGE_KEY);
    return json === null ? EMPTY_HISTORY : matHistorySchema.parse(JSON.parse(json));
  } catch (error) {
    console.warn(`Could not read storage key "${STORAGE_KEY}"`, error);
    return EMPTY_HISTORY;
  }
}

/** Never rejects, for the same reason. */
export async function saveMatHistory(
  storage: KeyValueStorage,
  { rememberedMats, lastMatId }: MatHistory,
): Promise<void> {
  try {
    await storage.setItem(STORAGE_KEY, JSON.stringify({ rememberedMats, lastMatId }));
  } catch (error) {
    console.warn(`Could not write storage key "${STORAGE_KEY}"`, error);
  }
}

/** Replaces the entry of `mat`. An unknown battery level keeps the last known one. */
export function upsertRememberedMat(
  rememberedMats: readonly RememberedMat[],
  mat: RememberedMat,
): RememberedMat[] {
  const previous = rememberedMats.find(({ id }) => id === mat.id);
  const entry = previous && mat.batteryPct === null ? { ...previous, name: mat.name } : mat;
  return [...rememberedMats.filter(({ id }) => id !== mat.id), entry];
}
