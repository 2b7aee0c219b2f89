import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTopInset } from '@/components/ui/use-top-inset';
import { useTheme } from '@/context/theme-context';

type CanvasProps = { children: ReactNode };

/** The background of every screen, inset from the status bar and the side notches. */
export function Canvas({ children }: CanvasProps) {
  const { colors } = useTheme();
  const top = useTopInset();
  const { left, right } = useSafeAreaInsets();

  return (
    <LinearGradient
      colors={[colors.canvasTop, colors.canvasMiddle, colors.canvasBottom]}
      locations={[0, 0.3, 0.7]}
      start={[0.25, 0]}
      end={[0.75, 1]}
      style={[styles.canvas, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1 } });
