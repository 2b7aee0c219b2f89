import type { AthleteProfile } from '@/lib/records';

export type RosterField = keyof AthleteProfile | 'firstName' | 'lastName' | 'reversedName';

export const FIELD_LABELS: Record<RosterField, string> = {
  name: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  reversedName: 'Last, First',
  massKg: 'Body mass',
  heightCm: 'Height',
  birthDate: 'Birth date',
  sex: 'Sex',
  sport: 'Sport',
  team: 'Team',
  dominantLeg: 'Dominant leg',
  email: 'E-mail',
  notes: 'Notes',
};

export const NAME_FIELDS: readonly RosterField[] = [
  'name',
  'firstName',
  'lastName',
  'reversedName',
];

/** Several columns can hold these fields, as with two surnames. Their cells are joined. */
export const REPEATABLE_FIELDS: readonly RosterField[] = ['firstName', 'lastName', 'notes'];

export const FORMAT_LABELS = {
  kg: 'Kilograms',
  lb: 'Pounds',
  st: 'Stones',
  cm: 'Centimetres',
  m: 'Metres',
  in: 'Inches',
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
  mIsMale: 'M is male',
  mIsFemale: 'M is mujer',
};

/** How to read the cells of a column that do not say it themselves. */
export type ColumnFormat = keyof typeof FORMAT_LABELS;

export const FIELD_FORMATS: Partial<Record<RosterField, ColumnFormat[]>> = {
  massKg: ['kg', 'lb', 'st'],
  heightCm: ['cm', 'm', 'in'],
  birthDate: ['dayFirst', 'monthFirst', 'yearFirst'],
  sex: ['mIsMale', 'mIsFemale'],
};
