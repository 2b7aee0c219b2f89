import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '@/components/ui/button-row';
import { CompactText } from '@/components/ui/compact-text';
import { useBottomInset } from '@/components/ui/use-bottom-inset';
import { size, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/theme-context';

type ActionBarProps = { children: ReactNode; maxWidth?: number };

/** One to three `ActionButton`s, for the `actionBar` prop of `ScreenLayout`. */
export function ActionBar({ children, maxWidth = size.contentWidth }: ActionBarProps) {
  const styles = useStyles(createStyles);
  const paddingBottom = Math.max(useBottomInset(), spacing.md);

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <ButtonRow style={[styles.buttons, { maxWidth }]}>
        <CompactText>{children}</CompactText>
      </ButtonRow>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      paddingTop: spacing.md,
      backgroundColor: colors.panelSolid,
      borderTopWidth: size.edge,
      borderColor: colors.separator,
    },
    buttons: { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.lg },
  });
