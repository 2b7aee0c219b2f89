import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** True on a phone where numbers that cannot wrap need a smaller font. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
