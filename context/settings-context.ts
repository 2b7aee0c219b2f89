import { useStore } from 'zustand';

import { createRequiredContext } from '@/context/create-required-context';
import type { Settings, SettingsStore } from '@/lib/settings';

const [SettingsContext, useSettingsStore] = createRequiredContext<SettingsStore>('SettingsContext');

export { SettingsContext };

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useSettingsStore(), (settings) => settings[key]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useSettingsStore().setState;
}
