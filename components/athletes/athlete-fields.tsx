import { Controller } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BirthDateField } from '@/components/athletes/birth-date-field';
import { OptionalChoiceField } from '@/components/athletes/optional-choice-field';
import { TeamSuggestions } from '@/components/athletes/team-suggestions';
import { EMAIL_INPUT, NEXT_KEY } from '@/components/auth/input-props';
import { FormTextField } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { AthleteFormMethods } from '@/hooks/use-athlete-form';
import type { AthleteInput } from '@/lib/athletes/athlete-schema';
import { SEX_LABELS } from '@/lib/format/profile';

const SEX_OPTIONS = (['F', 'M', 'other'] as const).map((value) => ({
  value,
  label: SEX_LABELS[value],
}));

const LEG_OPTIONS = [
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
] as const;

/** Two fields share a row only while each gets this width at the default text size. */
const MIN_COLUMN_WIDTH = 156;

type AthleteFieldsProps = { form: AthleteFormMethods; isNew: boolean };

export function AthleteFields({ form, isNew }: AthleteFieldsProps) {
  const { control, setFocus } = form;
  const column = [styles.column, { flexBasis: MIN_COLUMN_WIDTH * useWindowDimensions().fontScale }];

  function getReturnKeyProps(nextField: keyof AthleteInput) {
    return {
      ...NEXT_KEY,
      onSubmitEditing: () => setFocus(nextField),
    };
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        isRequired
        autoFocus={isNew}
        autoCapitalize="words"
        autoCorrect={false}
        {...getReturnKeyProps('massKg')}
      />
      <View style={styles.row}>
        <FormTextField
          control={control}
          name="massKg"
          label="Body mass"
          isRequired
          unit="kg"
          inputMode="decimal"
          style={column}
          {...getReturnKeyProps('heightCm')}
        />
        <FormTextField
          control={control}
          name="heightCm"
          label="Height"
          unit="cm"
          inputMode="decimal"
          style={column}
          {...getReturnKeyProps('sport')}
        />
      </View>
      <View style={styles.row}>
        <BirthDateField control={control} style={column} />
        <FormTextField
          control={control}
          name="sport"
          label="Sport"
          style={column}
          {...getReturnKeyProps('team')}
        />
      </View>
      <Controller
        control={control}
        name="sex"
        render={({ field }) => (
          <OptionalChoiceField
            label="Sex"
            options={SEX_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="dominantLeg"
        render={({ field }) => (
          <OptionalChoiceField
            label="Dominant leg"
            options={LEG_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="team"
        label="Team"
        autoCapitalize="words"
        autoCorrect={false}
        {...getReturnKeyProps('email')}
      />
      <TeamSuggestions form={form} />
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        placeholder="For sending reports"
        {...EMAIL_INPUT}
        autoComplete="off"
        {...getReturnKeyProps('notes')}
      />
      <FormTextField control={control} name="notes" label="Notes" multiline />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
