import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { TONE_ICONS } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { useTopInset } from '@/components/ui/use-top-inset';
import { durationMs, size, spacing, type Theme, type Tone } from '@/constants/theme';
import { useStyles, useTheme } from '@/context/theme-context';

type ToastContent = {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
};

const VISIBILITY_MS = 4000;
const LONG_VISIBILITY_MS = 7000;

/** A toast leaves the header's buttons reachable. */
const HEADER_CLEARANCE = 64;

let visibleToast: ToastContent | null = null;

export function showToast(content: ToastContent): void {
  const needsAttention = content.action !== undefined || content.tone === 'critical';
  visibleToast = content;
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: 'app',
    props: content,
    visibilityTime: needsAttention ? LONG_VISIBILITY_MS : VISIBILITY_MS,
    onHide: () => {
      if (visibleToast === content) visibleToast = null;
    },
  });
}

/** For a screen that closes, whose state the action of a toast could no longer change. */
export function hideActionToast(): void {
  if (visibleToast?.action) Toast.hide();
}

function ToastPanel({ message, tone = 'primary', action }: ToastContent) {
  const styles = useStyles(createStyles);
  const { text, mark } = useTheme().tones[tone];

  function runAction() {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View style={styles.container}>
      <Panel rail={tone} tint={tone} style={[styles.panel, { borderColor: mark }]}>
        <Icon name={TONE_ICONS[tone]} color={text} />
        <AppText role="alert" variant="small" style={styles.message}>
          {message}
        </AppText>
        {action && <ActionButton variant="text" label={action.label} onPress={runAction} />}
      </Panel>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  app: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastPanel {...props} />,
};

/** Mount it once, as the last child of the app's root. */
export function ToastHost() {
  const top = useTopInset();
  const duration = useReducedMotion() ? 0 : durationMs.enter;

  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={top + HEADER_CLEARANCE}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

/** A native modal covers the root host. This host passes its toast on when the modal closes. */
export function ModalToastHost() {
  useEffect(() => {
    const earlierToast = visibleToast;
    return () => {
      if (visibleToast && visibleToast !== earlierToast) showToast(visibleToast);
    };
  }, []);

  return <ToastHost />;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { width: '100%', maxWidth: size.formWidth, paddingHorizontal: spacing.lg },
    panel: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.xs,
      backgroundColor: colors.panelSolid,
    },
    message: { flex: 1, paddingVertical: spacing.sm },
  });
