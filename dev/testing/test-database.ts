import { randomUUID } from 'node:crypto';

import { buildAthlete, buildSession, buildTrial, TEST_ASSESSOR_ID } from '@/dev/testing/builders';
import { createMemoryDriver } from '@/dev/testing/memory-driver';
import { openDatabase, type Database } from '@/lib/database/database';
import { upsertRows } from '@/lib/database/upsert-rows';
import type { Athlete, Session, Trial } from '@/lib/records';

export async function openTestDatabase(assessorId = TEST_ASSESSOR_ID): Promise<Database> {
  return openDatabase({ driver: await createMemoryDriver(), assessorId, createId: randomUUID });
}

/** Stores an athlete without queueing it. Pass another `ownerId` for a shared athlete. */
export async function storeAthlete(
  database: Database,
  overrides: Partial<Athlete> = {},
): Promise<Athlete> {
  const athlete = buildAthlete({ ownerId: database.assessorId, ...overrides });
  await database.write((transaction) => upsertRows(transaction, 'athlete', [athlete]));
  return athlete;
}

/** Stores a completed session and its trials without queueing them. */
export async function storeSession(
  database: Database,
  athlete: Athlete,
  { trials = [], ...overrides }: Partial<Session> & { trials?: Partial<Trial>[] } = {},
): Promise<Session> {
  const parentFields = { athleteId: athlete.id, ownerId: athlete.ownerId };
  const session = buildSession({ ...parentFields, ...overrides });
  const trialRows = trials.map((trial, order) =>
    buildTrial({ ...parentFields, sessionId: session.id, order, ...trial }),
  );
  await database.write(async (transaction) => {
    await upsertRows(transaction, 'session', [session]);
    await upsertRows(transaction, 'trial', trialRows);
  });
  return session;
}
