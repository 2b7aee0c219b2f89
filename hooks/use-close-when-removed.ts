import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { showToast } from '@/components/ui';

/** Leaves a screen whose record was deleted or unshared, and says so. */
export function useCloseWhenRemoved(isRemoved: boolean, message: string): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isRemoved || !isFocused) return;
    showToast({ tone: 'caution', message });
    navigation.goBack();
  }, [isRemoved, isFocused, message, navigation]);
}
