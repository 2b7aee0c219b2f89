import { sub } from 'date-fns';

import { createVerifiedAccount, type Backend } from '@/dev/backend';
import { recordHistory } from '@/dev/seed/history';
import { createRandom } from '@/dev/seed/random';
import { COACH_SQUAD, COLLEAGUE_SQUAD, type SquadMember } from '@/dev/seed/squads';
import { TEST_LOGINS } from '@/dev/seed/test-logins';
import { openSyncDevice } from '@/dev/testing/sync-device';
import { createAthlete } from '@/lib/database/athletes';
import type { Transaction } from '@/lib/database/database';
import { createShare } from '@/lib/database/shares';
import { formatCalendarDate } from '@/lib/format/calendar-date';
import type { Athlete } from '@/lib/records';

const RANDOM_SEED = 2027;
const MINUTES_PER_ATHLETE = 16;

/** Creates the test logins and their squads as two phones would: locally, then through sync. */
export async function seedAccounts(backend: Backend): Promise<void> {
  const [coachLogin, colleagueLogin] = TEST_LOGINS;
  const coach = await openSyncDevice(backend, await createVerifiedAccount(backend, coachLogin));
  const colleague = await openSyncDevice(
    backend,
    await createVerifiedAccount(backend, colleagueLogin),
  );

  await coach.database.write((transaction) => recordSquad(transaction, COACH_SQUAD));
  await colleague.database.write(async (transaction) => {
    for (const athlete of await recordSquad(transaction, COLLEAGUE_SQUAD)) {
      await createShare(transaction, athlete.id, coachLogin.email);
    }
  });
  await coach.sync();
  await colleague.sync();
}

async function recordSquad(transaction: Transaction, squad: SquadMember[]): Promise<Athlete[]> {
  const random = createRandom(RANDOM_SEED);
  const now = new Date(transaction.timestamp);
  const athletes: Athlete[] = [];

  for (const [index, member] of squad.entries()) {
    const { profile, team, ageYears, daysSinceLatest, history } = member;
    const birthDate = sub(now, { years: ageYears, days: 20 + Math.floor(random() * 300) });
    const athlete = await createAthlete(transaction, {
      ...profile,
      team,
      sport: team,
      birthDate: formatCalendarDate(birthDate),
      email: `${profile.name.toLowerCase().replace(' ', '.')}@example.com`,
    });
    const latestStartedAt = sub(now, {
      days: daysSinceLatest,
      minutes: (index + 1) * MINUTES_PER_ATHLETE,
    });
    await recordHistory(transaction, athlete, { ...history, latestStartedAt }, random);
    athletes.push(athlete);
  }
  return athletes;
}
