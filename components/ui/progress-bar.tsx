import { StyleSheet, View } from 'react-native';

import { radius, type Theme, type Tone } from '@/constants/theme';
import { useStyles, useTheme } from '@/context/theme-context';

type ProgressBarProps = {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
};

export function ProgressBar({ label, fraction, tone = 'primary' }: ProgressBarProps) {
  const styles = useStyles(createStyles);
  const { mark } = useTheme().tones[tone];
  const percentage = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: mark }]} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: { height: 6, borderRadius: radius.bar, backgroundColor: colors.outline },
    fill: { height: '100%', borderRadius: radius.bar },
  });
