import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { ButtonRow } from '@/components/ui/button-row';
import type { IconName } from '@/components/ui/icon';
import { Overlay } from '@/components/ui/overlay';
import { radius, size, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/theme-context';

type DialogControlProps = { isVisible: boolean; onConfirm: () => void; onCancel: () => void };

type ConfirmDialogProps = DialogControlProps & {
  title: string;
  message: string;
  confirmLabel: string;
  confirmIcon?: IconName;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Rendered between the message and the buttons. */
  children?: ReactNode;
};

const DISCARD_PROPS = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export function ConfirmDialog({ isVisible, ...panelProps }: ConfirmDialogProps) {
  const { title, onCancel } = panelProps;

  return (
    <Overlay label={title} isVisible={isVisible} position="center" onDismiss={onCancel}>
      <ConfirmPanel {...panelProps} />
    </Overlay>
  );
}

export function DiscardDialog(props: DialogControlProps) {
  return <ConfirmDialog {...props} {...DISCARD_PROPS} />;
}

/**
 * `DiscardDialog` for an open `Overlay`, which it covers. It is not a second modal: when two close
 * together, iOS dismisses only the upper one, and the other blocks every touch.
 */
export function DiscardLayer(props: Omit<DialogControlProps, 'isVisible'>) {
  const styles = useStyles(createStyles);

  return (
    <View role="alertdialog" aria-modal aria-label={DISCARD_PROPS.title} style={styles.layer}>
      <ConfirmPanel {...props} {...DISCARD_PROPS} />
    </View>
  );
}

function ConfirmPanel({
  title,
  message,
  confirmLabel,
  confirmIcon,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: Omit<ConfirmDialogProps, 'isVisible'>) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.dialog}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <AppText variant="heading2" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
        {children}
        <ButtonRow style={styles.buttons}>
          <ActionButton variant="outlined" label={cancelLabel} onPress={onCancel} />
          <ActionButton
            variant={isDestructive ? 'destructive' : 'filled'}
            label={confirmLabel}
            icon={confirmIcon}
            isBusy={isBusy}
            onPress={onConfirm}
          />
        </ButtonRow>
      </ScrollView>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    layer: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.scrim,
    },
    dialog: {
      flexShrink: 1,
      width: '88%',
      // Narrower than the tablet's sheet, which it may cover.
      maxWidth: 420,
      marginBottom: spacing.xxl,
      borderRadius: radius.sheet,
      borderWidth: size.edge,
      borderColor: colors.separator,
      backgroundColor: colors.panelSolid,
    },
    content: { gap: spacing.sm, padding: spacing.xl },
    buttons: { marginTop: spacing.lg },
  });
