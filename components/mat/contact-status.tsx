import { StyleSheet, View } from 'react-native';

import { getContactAppearance } from '@/components/mat/contact-appearance';
import { AppText, Icon } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { useMatState } from '@/context/mat-context';
import { useTheme } from '@/context/theme-context';

export function ContactStatus() {
  const isOnMat = useMatState((state) => state.isOnMat);
  const { label, hint, tone, icon } = getContactAppearance(isOnMat);
  const { text, mark, tint } = useTheme().tones[tone];

  return (
    <View style={styles.status}>
      <View style={[styles.mat, { borderColor: mark, backgroundColor: tint }]}>
        <Icon name={icon} size={56} color={text} />
      </View>
      <View accessible aria-live="polite" style={styles.texts}>
        <AppText variant="display" color={text}>
          {label}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {hint}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  mat: {
    width: 116,
    height: 102,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.panel,
  },
  texts: { flex: 1 },
});
