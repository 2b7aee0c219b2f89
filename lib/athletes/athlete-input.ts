import type { AthleteInput } from '@/lib/athletes/athlete-schema';
import { getDecimalSeparator } from '@/lib/format/decimal-separator';
import type { AthleteProfile } from '@/lib/records';
import { normalizeSearchText } from '@/lib/search-text';

const MAX_TEAM_SUGGESTIONS = 8;

/** The form's initial values. `profile` is undefined for a new athlete. */
export function createAthleteInput(
  profile: AthleteProfile | undefined,
  locale: string,
): AthleteInput {
  return {
    name: profile?.name ?? '',
    massKg: formatDecimalInput(profile?.massKg ?? null, locale),
    heightCm: formatDecimalInput(profile?.heightCm ?? null, locale),
    birthDate: profile?.birthDate ?? null,
    sport: profile?.sport ?? '',
    sex: profile?.sex ?? null,
    dominantLeg: profile?.dominantLeg ?? null,
    team: profile?.team ?? '',
    email: profile?.email ?? '',
    notes: profile?.notes ?? '',
  };
}

/** Saving only the edited fields keeps what another device changed while the form was open. */
export function pickEditedFields(
  profile: AthleteProfile,
  dirtyFields: Partial<Record<string, boolean>>,
): Partial<AthleteProfile> {
  return Object.fromEntries(Object.entries(profile).filter(([name]) => dirtyFields[name]));
}

export function suggestTeams(teamNames: readonly string[], text: string): string[] {
  const searchText = normalizeSearchText(text);
  return teamNames
    .filter((name) => name !== text && normalizeSearchText(name).includes(searchText))
    .slice(0, MAX_TEAM_SUGGESTIONS);
}

/** Unlike `Formatter`, it neither rounds nor uses digits that `athleteSchema` rejects. */
export function formatDecimalInput(value: number | null, locale: string): string {
  return value === null ? '' : String(value).replace('.', getDecimalSeparator(locale));
}
