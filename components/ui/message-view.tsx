import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, type ButtonAction } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { spacing, type Tone } from '@/constants/theme';

type MessageViewProps = {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown instead of an icon, such as a `Pictogram`. */
  illustration?: ReactNode;
  action?: ButtonAction;
  /** Secondary actions, below the main one. */
  children?: ReactNode;
};

export function MessageView({
  title,
  message,
  icon,
  tone,
  illustration,
  action,
  children,
}: MessageViewProps) {
  return (
    <View style={styles.view}>
      <View style={styles.artwork}>
        {icon ? <IconTile icon={icon} tone={tone} isLarge /> : illustration}
      </View>
      <AppText variant="heading2" role="heading" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      )}
      <View style={styles.actions}>
        {action && <ActionButton {...action} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  artwork: { alignItems: 'center', marginBottom: spacing.lg },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
