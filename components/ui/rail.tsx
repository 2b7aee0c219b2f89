import { StyleSheet, View } from 'react-native';

import { size, type Tone } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

type RailProps = { tone: Tone };

/** A status stripe along the left edge of its parent. */
export function Rail({ tone }: RailProps) {
  const { tones } = useTheme();

  return <View style={[styles.rail, { backgroundColor: tones[tone].mark }]} />;
}

const styles = StyleSheet.create({
  rail: { position: 'absolute', top: 0, bottom: 0, left: 0, width: size.rail },
});
