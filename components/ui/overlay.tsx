import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalToastHost } from '@/components/ui/toast';
import { spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/theme-context';

type OverlayProps = {
  label: string;
  isVisible: boolean;
  position: 'center' | 'flex-end';
  /** Called for a press on the scrim and for the system's back action. */
  onDismiss: () => void;
  children: ReactNode;
};

/** The scrim behind sheets and dialogs. It keeps its content above the keyboard. */
export function Overlay({ label, isVisible, position, onDismiss, children }: OverlayProps) {
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const animationType = useReducedMotion() ? 'none' : 'fade';

  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType={animationType}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[styles.content, { justifyContent: position, paddingTop: top + spacing.lg }]}
          onAccessibilityEscape={onDismiss}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </View>
      </KeyboardAvoidingView>
      {isVisible && <ModalToastHost />}
    </Modal>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    content: { flex: 1, alignItems: 'center' },
  });
