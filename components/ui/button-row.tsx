import { createContext, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

export const IsInButtonRowContext = createContext(false);

type ButtonRowProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Its `ActionButton`s share the width, and wrap when their labels do not fit. */
export function ButtonRow({ children, style }: ButtonRowProps) {
  return (
    <IsInButtonRowContext value={true}>
      <View style={[styles.row, style]}>{children}</View>
    </IsInButtonRowContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
