import { useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CompactText } from '@/components/ui/compact-text';
import { DiscardLayer } from '@/components/ui/confirm-dialog';
import { HeaderTitles } from '@/components/ui/header-titles';
import { IconButton } from '@/components/ui/icon-button';
import { Overlay } from '@/components/ui/overlay';
import { radius, size, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/theme-context';
import { useLayout } from '@/hooks/use-layout';

type BottomSheetProps = {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Asks before closing. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
  /** Pinned below the scrolling content, so that the keyboard never hides it. */
  footer?: ReactNode;
};

/** A sheet on phones and a centred dialog on tablets. */
export function BottomSheet({
  isVisible,
  title,
  subtitle,
  onClose,
  hasUnsavedChanges = false,
  children,
  footer,
}: BottomSheetProps) {
  const styles = useStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  const isPhone = useLayout() === 'phone';
  const [isConfirming, setIsConfirming] = useState(false);

  function requestClose() {
    Keyboard.dismiss();
    if (hasUnsavedChanges) setIsConfirming(true);
    else onClose();
  }

  function keepEditing() {
    setIsConfirming(false);
  }

  function discardChanges() {
    setIsConfirming(false);
    onClose();
  }

  return (
    <Overlay
      label={title}
      isVisible={isVisible}
      position={isPhone ? 'flex-end' : 'center'}
      onDismiss={isConfirming ? keepEditing : requestClose}
    >
      <View
        collapsable={false}
        importantForAccessibility={isConfirming ? 'no-hide-descendants' : 'auto'}
        style={[
          styles.sheet,
          isPhone ? { paddingBottom: Math.max(bottom, spacing.lg) } : styles.dialog,
        ]}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            <CompactText>
              <HeaderTitles title={title} subtitle={subtitle} />
            </CompactText>
          </View>
          <IconButton icon="close" label="Close" onPress={requestClose} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && (
          <View style={styles.content}>
            <CompactText>{footer}</CompactText>
          </View>
        )}
      </View>
      {isConfirming && <DiscardLayer onConfirm={discardChanges} onCancel={keepEditing} />}
    </Overlay>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    sheet: {
      flexShrink: 1,
      width: '100%',
      gap: spacing.md,
      paddingTop: spacing.lg,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      borderTopWidth: size.edge,
      borderColor: colors.separator,
      backgroundColor: colors.panelSolid,
    },
    dialog: {
      maxWidth: size.formWidth,
      marginBottom: spacing.xxl,
      paddingBottom: spacing.lg,
      borderRadius: radius.sheet,
      borderWidth: size.edge,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      paddingRight: spacing.sm,
    },
    titles: { flex: 1 },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  });
