import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Field, type FieldProps } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { TextBox, type InputProps } from '@/components/ui/text-box';
import { spacing } from '@/constants/theme';

export type TextFieldProps = InputProps &
  FieldProps & {
    unit?: string;
    /** Masks the text and adds a button that reveals it. */
    isPassword?: boolean;
  };

export function TextField({
  label,
  isRequired,
  hint,
  error,
  isErrorMessageHidden,
  style,
  unit,
  isPassword = false,
  ...inputProps
}: TextFieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);

  const trailing = isPassword ? (
    <IconButton
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={isRevealed ? 'Hide password' : 'Show password'}
      color="textSecondary"
      onPress={() => setIsRevealed(!isRevealed)}
    />
  ) : (
    <View style={styles.trailing}>
      {unit !== undefined && (
        <AppText variant="small" color="textTertiary">
          {unit}
        </AppText>
      )}
    </View>
  );

  return (
    <Field
      label={label}
      isRequired={isRequired}
      hint={hint}
      error={error}
      isErrorMessageHidden={isErrorMessageHidden}
      style={style}
    >
      <TextBox
        aria-label={label}
        accessibilityHint={error ?? hint ?? unit}
        secureTextEntry={isPassword && !isRevealed}
        {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
        {...inputProps}
        hasError={error !== undefined}
        trailing={trailing}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ trailing: { paddingRight: spacing.md } });
