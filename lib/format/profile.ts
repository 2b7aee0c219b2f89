import { calculateAgeYears } from '@/lib/format/dates';
import type { Formatter } from '@/lib/format/formatter';
import { capitalize, joinDetails } from '@/lib/format/text';
import type { Athlete } from '@/lib/records';

export const SEX_LABELS = { F: 'Female', M: 'Male', other: 'Other' } as const;

type Profile = Pick<Athlete, 'sex' | 'birthDate' | 'massKg' | 'heightCm' | 'dominantLeg'>;

/** "Female · 23 y · 68 kg · 178 cm · Left dominant", with the age at `now`. */
export function formatProfileLine(
  { sex, birthDate, massKg, heightCm, dominantLeg }: Profile,
  formatter: Formatter,
  now = new Date(),
): string {
  return joinDetails([
    sex && SEX_LABELS[sex],
    birthDate && `${calculateAgeYears(birthDate, now)} y`,
    `${formatter.formatBodyMeasure(massKg)} kg`,
    heightCm && `${formatter.formatBodyMeasure(heightCm)} cm`,
    dominantLeg && `${capitalize(dominantLeg)} dominant`,
  ]);
}
