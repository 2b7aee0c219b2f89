import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { radius, size, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/theme-context';

export type FieldProps = {
  label: string;
  isRequired?: boolean;
  hint?: string;
  error?: string;
  /** For a narrow field whose parent shows the `FieldError` at full width. */
  isErrorMessageHidden?: boolean;
  style?: StyleProp<ViewStyle>;
};

type FieldLayoutProps = FieldProps & {
  /** Shown at the end of the label's line. */
  labelDetail?: string;
  children: ReactNode;
};

/** Puts a label above a control, and a hint or an error below it. */
export function Field({
  label,
  labelDetail,
  isRequired = false,
  hint,
  error,
  isErrorMessageHidden = false,
  style,
  children,
}: FieldLayoutProps) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.field, style]}>
      <View style={styles.labels}>
        <AppText variant="overline" color="textTertiary">
          {isRequired ? `${label} · required` : label}
        </AppText>
        {labelDetail !== undefined && (
          <AppText variant="footnote" color="textTertiary">
            {labelDetail}
          </AppText>
        )}
      </View>
      {children}
      {error !== undefined && !isErrorMessageHidden && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="footnote" color="textTertiary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

type FieldErrorProps = { message: string };

export function FieldError({ message }: FieldErrorProps) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={18} color="critical" />
      <AppText
        role="alert"
        aria-live="polite"
        variant="smallBold"
        color="critical"
        style={styles.errorText}
      >
        {message}
      </AppText>
    </View>
  );
}

type FieldBoxProps = { isFocused?: boolean; hasError?: boolean; children: ReactNode };

export function FieldBox({ isFocused = false, hasError = false, children }: FieldBoxProps) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {children}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: { gap: 6 },
    labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
    error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    errorText: { flex: 1 },
    // The padding gives way to the wider error edge, so that the content does not move.
    box: {
      minHeight: size.field,
      flexDirection: 'row',
      alignItems: 'center',
      padding: size.edge,
      paddingLeft: spacing.md,
      borderRadius: radius.control,
      borderWidth: size.edge,
      borderColor: colors.outline,
      backgroundColor: colors.fieldFill,
    },
    focused: { borderColor: colors.primary },
    invalid: {
      padding: 0,
      paddingLeft: spacing.md - size.edge,
      borderWidth: 2 * size.edge,
      borderColor: colors.critical,
    },
  });
