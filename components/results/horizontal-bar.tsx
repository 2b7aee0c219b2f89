import { StyleSheet, View } from 'react-native';

import { radius, type Tone } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

type HorizontalBarProps = {
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
  thickness: number;
};

export function HorizontalBar({ fraction, tone = 'primary', thickness }: HorizontalBarProps) {
  const backgroundColor = useTheme().tones[tone].mark;
  return (
    <View
      style={[styles.bar, { width: `${fraction * 100}%`, height: thickness, backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({
  bar: { borderTopRightRadius: radius.bar, borderBottomRightRadius: radius.bar },
});
