import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfToday, subYears } from 'date-fns';
import { useState } from 'react';
import { Button, Modal, Platform, StyleSheet, Text, View } from 'react-native';

import { radius, spacing, typography } from '@/constants/theme';
import { MIN_BIRTH_DATE } from '@/lib/athletes/athlete-schema';
import { formatCalendarDate, parseCalendarDate } from '@/lib/format/calendar-date';
import type { DatePickerProps } from '@/lib/services';

/** An empty picker opens near a typical athlete's birth date. */
const INITIAL_AGE_YEARS = 20;

export function DatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}

function getInitialDate(value: string | null): Date {
  return parseCalendarDate(value ?? formatCalendarDate(subYears(new Date(), INITIAL_AGE_YEARS)));
}

// Without `minimumDate`, Android clamps a picker that has a `maximumDate` to 1970.
function getDateLimits() {
  return { minimumDate: parseCalendarDate(MIN_BIRTH_DATE), maximumDate: endOfToday() };
}

function AndroidDatePicker({ value, onChange, onError, children }: DatePickerProps) {
  return children(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      display: 'spinner',
      value: getInitialDate(value),
      ...getDateLimits(),
      onValueChange: (_event, date) => onChange(formatCalendarDate(date)),
      onError,
    }),
  );
}

function IosDatePicker({ label, value, theme, onChange, children }: DatePickerProps) {
  const [draftDate, setDraftDate] = useState<Date | null>(null);
  const { colors, isDark } = theme;

  function closePicker() {
    setDraftDate(null);
  }

  function confirmDate(date: Date) {
    onChange(formatCalendarDate(date));
    closePicker();
  }

  return (
    <>
      {children(() => setDraftDate(getInitialDate(value)))}
      {draftDate && (
        <Modal
          transparent
          supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
          animationType="fade"
          onRequestClose={closePicker}
        >
          <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
            <View style={[styles.dialog, { backgroundColor: colors.panelSolid }]}>
              <Text role="heading" style={[typography.heading2, { color: colors.textPrimary }]}>
                {label}
              </Text>
              <DateTimePicker
                mode="date"
                display="spinner"
                themeVariant={isDark ? 'dark' : 'light'}
                value={draftDate}
                {...getDateLimits()}
                onValueChange={(_event, date) => setDraftDate(date)}
              />
              <View style={styles.buttons}>
                <Button title="Cancel" color={colors.textSecondary} onPress={closePicker} />
                <Button
                  title="Done"
                  color={colors.primary}
                  onPress={() => confirmDate(draftDate)}
                />
              </View>
            </View>
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    maxWidth: '100%',
    alignItems: 'center',
    padding: spacing.lg,
    borderRadius: radius.sheet,
  },
  buttons: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-between' },
});
