import { buildJump } from '@/dev/testing/smart-trials';
import { storeAthlete, storeSession } from '@/dev/testing/test-database';
import type { Database } from '@/lib/database/database';
import { startTeamTest } from '@/lib/database/team-tests';
import type { Athlete } from '@/lib/records';
import type { TeamProtocol } from '@/lib/team/protocols';

const DEFAULT_PROFILES = [{ name: 'Alba' }, { name: 'Bea' }, { name: 'Cleo' }];

/** Stores athletes of the team "Volleyball" and starts a team test of all of them. */
export async function storeTeamTest(
  database: Database,
  protocol: TeamProtocol,
  profiles: Partial<Athlete>[] = DEFAULT_PROFILES,
) {
  const team = 'Volleyball';
  const athletes = await Promise.all(
    profiles.map((profile) => storeAthlete(database, { team, ...profile })),
  );
  const participants = athletes.map(({ id, massKg }) => ({ athleteId: id, massKg }));
  const test = await database.write((transaction) =>
    startTeamTest(transaction, { team, protocol, participants }),
  );
  return { test, athletes };
}

/** Stores one session per height, on consecutive days from 1 March 2020. */
export async function storeCmjHistory(
  database: Database,
  athlete: Athlete,
  heightsCm: number[],
): Promise<void> {
  for (const [index, heightCm] of heightsCm.entries()) {
    const startedAt = new Date(Date.UTC(2020, 2, 1 + index, 12)).toISOString();
    await storeSession(database, athlete, { startedAt, trials: [buildJump(heightCm)] });
  }
}
