import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '@/lib/services';

export type HeightUnit = 'cm' | 'mm';

/** Preferences of this device. They are not synced. */
export type Settings = {
  heightUnit: HeightUnit;
  bodyMassSource: 'profile' | 'ask';
  theme: 'dark' | 'light' | 'auto';
  isVoiceEnabled: boolean;
};

export type SettingsStore = StoreApi<Settings>;

const DEFAULT_SETTINGS: Settings = {
  heightUnit: 'cm',
  bodyMassSource: 'profile',
  theme: 'dark',
  isVoiceEnabled: false,
};

export async function loadSettingsStore(storage: KeyValueStorage): Promise<SettingsStore> {
  const store = createStore<Settings>()(
    persist(() => DEFAULT_SETTINGS, {
      name: 'settings',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
