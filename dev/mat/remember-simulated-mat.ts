import { SIMULATED_MAT } from '@/dev/mat/simulated-radio';
import { saveMatHistory } from '@/lib/mat/remembered-mats';
import type { KeyValueStorage } from '@/lib/services';

/** Makes an app that starts with `storage` connect to the simulated mat by itself. */
export function rememberSimulatedMat(storage: KeyValueStorage): Promise<void> {
  return saveMatHistory(storage, {
    rememberedMats: [{ ...SIMULATED_MAT, batteryPct: null, lastSeen: new Date().toISOString() }],
    lastMatId: SIMULATED_MAT.id,
  });
}
