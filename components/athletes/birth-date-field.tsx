import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import type { ColumnProps } from '@/components/athletes/field-pair';
import { AppText, Field, FieldBox, Icon, IconButton, showToast, Touchable } from '@/components/ui';
import { size, spacing } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { useTheme } from '@/context/theme-context';
import type { AthleteFormMethods } from '@/hooks/athletes/use-athlete-form';
import { formatDate } from '@/lib/format/dates';

const LABEL = 'Birth date';

type BirthDateFieldProps = ColumnProps & { control: AthleteFormMethods['control'] };

export function BirthDateField({ control, ...columnProps }: BirthDateFieldProps) {
  const { DatePicker } = useServices();
  const theme = useTheme();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'birthDate' });
  const text = value === null ? 'Not set' : formatDate(value);

  return (
    <Field label={LABEL} error={error?.message} {...columnProps}>
      <DatePicker
        label={LABEL}
        value={value}
        theme={theme}
        onChange={onChange}
        onError={reportPickerError}
      >
        {(openPicker) => (
          <FieldBox hasError={error !== undefined}>
            <Touchable
              aria-label={`${LABEL}, ${text}`}
              onPress={() => {
                Keyboard.dismiss();
                openPicker();
              }}
              style={[styles.value, value === null && styles.emptyValue]}
            >
              <AppText color={value === null ? 'textTertiary' : 'textPrimary'} style={styles.text}>
                {text}
              </AppText>
              {value === null && <Icon name="calendar-outline" color="textSecondary" />}
            </Touchable>
            {value !== null && (
              <IconButton
                icon="close-circle"
                iconSize={20}
                color="textTertiary"
                label="Clear birth date"
                onPress={() => onChange(null)}
              />
            )}
          </FieldBox>
        )}
      </DatePicker>
    </Field>
  );
}

function reportPickerError(error: Error) {
  console.warn('DatePicker failed to open', error);
  showToast({ tone: 'critical', message: 'The calendar didn’t open. Try again.' });
}

const styles = StyleSheet.create({
  value: { flex: 1, minHeight: size.touchTarget, flexDirection: 'row', alignItems: 'center' },
  emptyValue: { paddingRight: spacing.md },
  text: { flex: 1 },
});
