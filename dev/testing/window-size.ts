import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  tabletPortrait: { width: 820, height: 1180 },
  tabletLandscape: { width: 1180, height: 820 },
};

/** The size lasts for the rest of the test file, so set it in `beforeEach` too. */
export async function setWindowSize(name: keyof typeof WINDOW_SIZES): Promise<void> {
  const metrics = { ...WINDOW_SIZES[name], scale: 2, fontScale: 1 };
  await act(async () => Dimensions.set({ window: metrics, screen: metrics }));
}
