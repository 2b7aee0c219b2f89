import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SUBMIT_BUTTON_MARGIN } from '@/components/auth/input-props';
import { AppText, Icon, IconButton, Logo, ScreenLayout } from '@/components/ui';
import { MAX_COMPACT_FONT_SCALE, size, spacing } from '@/constants/theme';

type AuthLayoutProps = {
  title: string;
  message?: string;
  onBack?: () => void;
  children: ReactNode;
};

/** The frame of the screens that precede sign-in. */
export function AuthLayout({ title, message, onBack, children }: AuthLayoutProps) {
  return (
    <ScreenLayout
      width="form"
      focusedFieldMargin={SUBMIT_BUTTON_MARGIN}
      contentStyle={styles.content}
    >
      <View style={styles.navigation}>
        {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      </View>
      <View style={styles.brand}>
        <Logo />
        <AppText
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {'Jump testing for coaches\nand physiotherapists'}
        </AppText>
      </View>
      <View style={styles.form}>
        <View style={styles.titles}>
          <AppText variant="heading1" role="heading">
            {title}
          </AppText>
          {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
        </View>
        {children}
      </View>
      <View style={styles.footer}>
        <Icon name="cloud-offline-outline" size={18} color="textTertiary" />
        <AppText variant="small" color="textTertiary" style={styles.footerText}>
          Works offline after your first sign-in
        </AppText>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: spacing.xl },
  navigation: { minHeight: size.touchTarget, flexDirection: 'row', marginLeft: -spacing.lg },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingBottom: spacing.xxl,
  },
  form: { gap: spacing.lg },
  titles: { gap: spacing.xs },
  footer: {
    flexGrow: 1.5,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xl,
  },
  footerText: { flexShrink: 1 },
});
