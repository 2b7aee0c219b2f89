import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FieldBox } from '@/components/ui/field';
import { size, spacing, typography, type Theme } from '@/constants/theme';
import { useStyles, useTheme } from '@/context/theme-context';

export type InputProps = Omit<TextInputProps, 'style'> & { ref?: Ref<TextInput> };

type TextBoxProps = InputProps & { hasError?: boolean; leading?: ReactNode; trailing?: ReactNode };

export function TextBox({
  hasError,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps) {
  const styles = useStyles(createStyles);
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldBox isFocused={isFocused} hasError={hasError}>
      {leading}
      <TextInput
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
      {trailing}
    </FieldBox>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // No line height: iOS misaligns a single-line input that has one. The box shows the focus.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: size.touchTarget,
      paddingLeft: 0,
      paddingRight: spacing.sm,
      fontFamily: typography.paragraph.fontFamily,
      fontSize: typography.paragraph.fontSize,
      color: colors.textPrimary,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: {
      minHeight: 108,
      maxHeight: 220,
      paddingTop: spacing.md,
      paddingBottom: spacing.md,
      lineHeight: typography.paragraph.lineHeight,
      textAlignVertical: 'top',
    },
  });
