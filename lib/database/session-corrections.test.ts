import { buildSmartJumps } from '@/dev/testing/smart-trials';
import { openTestDatabase, storeAthlete, storeSession } from '@/dev/testing/test-database';
import type { Database } from '@/lib/database/database';
import { getReport, regenerateReport } from '@/lib/database/reports';
import { correctBodyMass, correctTrial, moveSession } from '@/lib/database/session-corrections';
import { getSessionDetail } from '@/lib/database/sessions';
import { listSessionTrials } from '@/lib/database/trials';
import type { Athlete, Session } from '@/lib/records';

let database: Database;
let athlete: Athlete;

beforeEach(async () => {
  database = await openTestDatabase();
  athlete = await storeAthlete(database, { massKg: 70 });
});

function readDetail(sessionId: string) {
  return database.read((reader) => getSessionDetail(reader, sessionId));
}

it('regenerates the report when a trial is discarded', async () => {
  const bestJump = { id: 'best-jump', gesture: 'CMJ', heightCm: 36 } as const;
  const trials = [...buildSmartJumps({ SJ: [30], CMJ: [33] }), bestJump];
  const session = await storeSession(database, athlete, { protocol: 'smart', trials });
  await database.write((transaction) => regenerateReport(transaction, session.id));

  await database.write((transaction) =>
    correctTrial(transaction, { id: bestJump.id, sessionId: session.id }, true),
  );

  const report = await database.read((reader) => getReport(reader, session.id));
  expect(report?.indicators.elasticityPct).toBeCloseTo(10);
});

it('stores the energy of a corrected body mass, for the backup', async () => {
  const session = await storeSession(database, athlete, { trials: [{ flightMs: 400 }] });

  await database.write((transaction) => correctBodyMass(transaction, session.id, 35));

  const [trial] = await database.read((reader) => listSessionTrials(reader, session.id));
  expect(trial?.energyJ).toBeCloseTo(67.4, 1);
});

it('recomputes energy when the body mass is corrected', async () => {
  const session = await storeSession(database, athlete, { trials: [{ flightMs: 400 }] });

  await database.write((transaction) => correctBodyMass(transaction, session.id, 35));

  expect(await readDetail(session.id)).toMatchObject({
    session: { massKgAtTest: 35 },
    trials: [{ energyJ: expect.closeTo(67.365) }],
  });
});

describe('moveSession', () => {
  async function moveNewSession(
    sessionFields: Partial<Session> = {},
    targetFields: Partial<Athlete> = {},
  ) {
    const trials = [{ id: 'original-trial', flightMs: 400 }];
    const original = await storeSession(database, athlete, { trials, ...sessionFields });
    const target = await storeAthlete(database, { massKg: 35, ...targetFields });
    const copyId = await database.write((transaction) =>
      moveSession(transaction, original.id, target),
    );
    return { original, target, copyId };
  }

  it('copies the session and its trials under new ids', async () => {
    const { original, target, copyId } = await moveNewSession({ notes: 'Indoor court' });

    expect(await readDetail(copyId)).toMatchObject({
      session: { athleteId: target.id, startedAt: original.startedAt, notes: 'Indoor court' },
      trials: [{ id: expect.not.stringMatching('original-trial'), athleteId: target.id }],
    });
  });

  it('deletes the original', async () => {
    const { original } = await moveNewSession();

    expect(await readDetail(original.id)).toBeNull();
  });

  it('gives the copy of a Smart session its own report', async () => {
    const { target, copyId } = await moveNewSession({ protocol: 'smart' });

    const report = await database.read((reader) => getReport(reader, copyId));
    expect(report?.athleteId).toBe(target.id);
  });

  it('replaces a body mass that came from the wrong profile', async () => {
    const { copyId } = await moveNewSession({ massKgAtTest: 70 });

    expect(await readDetail(copyId)).toMatchObject({
      session: { massKgAtTest: 35 },
      trials: [{ energyJ: expect.closeTo(67.365) }],
    });
  });

  it('keeps a body mass that was entered for the test', async () => {
    const { copyId } = await moveNewSession({ massKgAtTest: 81 });

    expect((await readDetail(copyId))?.session.massKgAtTest).toBe(81);
  });

  it('rejects a shared athlete as the target', async () => {
    await expect(moveNewSession({}, { ownerId: 'colleague' })).rejects.toThrow(
      'belongs to another assessor',
    );
  });
});
