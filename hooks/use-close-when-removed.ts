import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { showToast } from '@/components/ui';

/** Leaves a screen whose record was deleted or unshared, and says so. */
export function useCloseWhenRemoved(isRemoved: boolean, message: string): void {
  const navigation = useNavigation();

  useFocusEffect(
    useCallback(() => {
      if (!isRemoved) return;
      showToast({ tone: 'caution', message });
      navigation.goBack();
    }, [isRemoved, message, navigation]),
  );
}
