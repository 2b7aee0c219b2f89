import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '@/lib/services';

export const keepAwake: KeepAwake = {
  activate() {
    const tag = randomUUID();
    // Both calls reject while Android has no current activity, when there is no screen to keep on.
    const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    };
  },
};
