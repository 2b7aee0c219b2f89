import { useWindowDimensions } from 'react-native';

type Layout = 'phone' | 'centered' | 'split';

const MIN_CENTERED_WIDTH = 600;
const MIN_SPLIT_WIDTH = 900;

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  if (width >= MIN_SPLIT_WIDTH) return 'split';
  return width >= MIN_CENTERED_WIDTH ? 'centered' : 'phone';
}
