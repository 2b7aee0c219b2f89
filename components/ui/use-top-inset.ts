import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

/** The top safe-area inset, or a margin in a window that has no status bar above it. */
export function useTopInset(): number {
  return Math.max(useSafeAreaInsets().top, spacing.md);
}
