import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton, type ButtonAction } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Panel } from '@/components/ui/panel';
import { spacing, typography, type Tone } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

export const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle',
  secondary: 'information-circle',
  neutral: 'information-circle',
  positive: 'checkmark-circle',
  caution: 'alert-circle',
  critical: 'warning',
};

/** With less room, the action moves below the message. */
const MIN_CONTENT_WIDTH = 180;

type NoticeProps = {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** A text button beside the message. */
  action?: ButtonAction;
  /** Rendered below the message, for full-width buttons. */
  children?: ReactNode;
};

export function Notice({
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  children,
}: NoticeProps) {
  const color = useTheme().tones[tone].text;
  const { fontScale } = useWindowDimensions();

  return (
    <Panel rail={tone} tint={tone} style={styles.panel}>
      <View style={styles.row}>
        <View
          accessible
          role="alert"
          aria-live="polite"
          style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}
        >
          <View style={[styles.icon, { height: typography.small.lineHeight * fontScale }]}>
            <Icon name={icon} color={color} />
          </View>
          <View style={styles.texts}>
            {title !== undefined && (
              <AppText variant="smallBold" color={color}>
                {title}
              </AppText>
            )}
            {message !== undefined && <AppText variant="small">{message}</AppText>}
          </View>
        </View>
        {action && <ActionButton variant="text" {...action} style={styles.action} />}
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  content: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: spacing.sm },
  icon: { justifyContent: 'center' },
  texts: { flex: 1 },
  action: { marginVertical: -spacing.sm },
});
