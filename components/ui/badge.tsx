import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { radius, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName; style?: StyleProp<ViewStyle> };

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps) {
  const { text, tint } = useTheme().tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: tint }, style]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText variant="footnote" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 24,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
