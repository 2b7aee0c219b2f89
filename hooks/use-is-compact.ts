import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 360;

/** True on a small screen or with large text. Unlike `useIsNarrow`, it depends on `fontScale`. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
