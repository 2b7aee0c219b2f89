import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { FieldError } from '@/components/ui';
import { size, spacing } from '@/constants/theme';
import type { AthleteFormMethods } from '@/hooks/athletes/use-athlete-form';
import type { AthleteInput } from '@/lib/athletes/athlete-schema';

/** The narrowest form, at the default text size, in which two labels fit side by side. */
const MIN_TWO_COLUMN_WIDTH = 356;

export type ColumnProps = { style?: ViewStyle; isErrorMessageHidden?: boolean };

type FieldPairProps = {
  control: AthleteFormMethods['control'];
  names: (keyof AthleteInput)[];
  children: (columnProps: ColumnProps) => ReactNode;
};

/** Two fields side by side above their errors, or one below the other when they do not fit. */
export function FieldPair({ control, names, children }: FieldPairProps) {
  const { errors } = useFormState({ control, name: names });
  const { width, fontScale } = useWindowDimensions();
  const hasColumns = Math.min(width, size.formWidth) / fontScale >= MIN_TWO_COLUMN_WIDTH;
  const messages = names.flatMap((name) => errors[name]?.message ?? []);

  return (
    <View style={styles.pair}>
      <View style={[styles.fields, hasColumns && styles.row]}>
        {children(hasColumns ? { style: styles.column, isErrorMessageHidden: true } : {})}
      </View>
      {hasColumns && messages.map((message) => <FieldError key={message} message={message} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.sm },
  fields: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
