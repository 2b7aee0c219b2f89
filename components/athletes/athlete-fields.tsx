import { Controller } from 'react-hook-form';

import { BirthDateField } from '@/components/athletes/birth-date-field';
import { FieldPair } from '@/components/athletes/field-pair';
import { OptionalChoiceField } from '@/components/athletes/optional-choice-field';
import { TeamSuggestions } from '@/components/athletes/team-suggestions';
import { EMAIL_INPUT, NEXT_KEY } from '@/components/auth/input-props';
import { FormTextField } from '@/components/ui';
import type { AthleteFormMethods } from '@/hooks/athletes/use-athlete-form';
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

type AthleteFieldsProps = { form: AthleteFormMethods; isNew: boolean };

export function AthleteFields({ form, isNew }: AthleteFieldsProps) {
  const { control, setFocus } = form;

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
      <FieldPair control={control} names={['massKg', 'heightCm']}>
        {(columnProps) => (
          <>
            <FormTextField
              control={control}
              name="massKg"
              label="Body mass"
              isRequired
              unit="kg"
              inputMode="decimal"
              {...columnProps}
              {...getReturnKeyProps('heightCm')}
            />
            <FormTextField
              control={control}
              name="heightCm"
              label="Height"
              unit="cm"
              inputMode="decimal"
              {...columnProps}
              {...getReturnKeyProps('sport')}
            />
          </>
        )}
      </FieldPair>
      <FieldPair control={control} names={['birthDate', 'sport']}>
        {(columnProps) => (
          <>
            <BirthDateField control={control} {...columnProps} />
            <FormTextField
              control={control}
              name="sport"
              label="Sport"
              {...columnProps}
              {...getReturnKeyProps('team')}
            />
          </>
        )}
      </FieldPair>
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
