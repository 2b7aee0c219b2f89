import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { showToast } from '@/components/ui';
import type { Tone } from '@/constants/theme';

/** Shows `message` and closes the screen once `shouldClose` is true and the screen is focused. */
export function useCloseWithToast(shouldClose: boolean, tone: Tone, message: string): void {
  const navigation = useNavigation();

  useFocusEffect(
    useCallback(() => {
      if (!shouldClose) return;
      showToast({ tone, message });
      navigation.goBack();
    }, [shouldClose, tone, message, navigation]),
  );
}
