import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { showToast } from '@/components/ui';
import type { Tone } from '@/constants/theme';

/** Leaves the screen once `shouldClose` is true and the screen is focused, and says why. */
export function useCloseWithToast(shouldClose: boolean, tone: Tone, message: string): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!shouldClose || !isFocused) return;
    showToast({ tone, message });
    navigation.goBack();
  }, [shouldClose, isFocused, tone, message, navigation]);
}
