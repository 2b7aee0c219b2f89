import { buildSmartJumps } from '@/dev/testing/smart-trials';
import { openSyncedPair, setUpBackend, syncInOrder } from '@/dev/testing/sync-backend';
import type { SyncDevice } from '@/dev/testing/sync-device';
import { addTrials, readRecords } from '@/dev/testing/sync-steps';
import { endSession, startRecording } from '@/lib/database/recordings';
import {
  correctBodyMass,
  correctTrial,
  updateSessionNotes,
} from '@/lib/database/session-corrections';
import { getSessionDetail } from '@/lib/database/sessions';
import { startTeamTest } from '@/lib/database/team-tests';
import { openTurn } from '@/lib/database/team-turns';
import { calculateEnergyJ } from '@/lib/metrics/measures';
import type { Trial } from '@/lib/records';

const getBackend = setUpBackend();

async function openPairWithRecording() {
  const { phone, tablet, athlete } = await openSyncedPair(getBackend());
  const session = await phone.database.write((transaction) =>
    startRecording(transaction, {
      athleteId: athlete.id,
      protocol: 'smart',
      massKgAtTest: 70,
      matId: null,
    }),
  );
  return { phone, tablet, session };
}

/** Without both of its best jumps, the session has SJ 30 cm and CMJ 33 cm: elasticity 10 %. */
async function openPairWithSmartSession() {
  const { phone, tablet, session } = await openPairWithRecording();
  const jumps = buildSmartJumps({ SJ: [32, 30], CMJ: [40, 33] });
  const [bestSj, , bestCmj] = await addTrials(phone, session, jumps);
  await phone.database.write((transaction) => endSession(transaction, session.id, 'completed'));
  await syncInOrder(phone, tablet);
  return { phone, tablet, bestSj: bestSj!, bestCmj: bestCmj! };
}

function discardTrial({ database }: SyncDevice, trial: Trial): Promise<void> {
  return database.write((transaction) => correctTrial(transaction, trial, true));
}

async function readElasticityPct(device: SyncDevice) {
  return (await readRecords(device)).report[0]?.indicators.elasticityPct;
}

it('stores a report that reflects the corrections of both devices', async () => {
  const { phone, tablet, bestSj, bestCmj } = await openPairWithSmartSession();
  await discardTrial(phone, bestSj);
  await discardTrial(tablet, bestCmj);

  await syncInOrder(phone, tablet, phone);

  expect(await readElasticityPct(phone)).toBeCloseTo(10);
  expect(await readElasticityPct(tablet)).toBeCloseTo(10);
});

it('adds the trials that the finishing device lacked to the report', async () => {
  const { phone, tablet, session } = await openPairWithRecording();
  await addTrials(phone, session, buildSmartJumps({ SJ: [30] }));
  await syncInOrder(phone, tablet);
  await addTrials(phone, session, buildSmartJumps({ CMJ: [33] }));
  await tablet.database.write((transaction) => endSession(transaction, session.id, 'completed'));

  await syncInOrder(tablet, phone, tablet);

  expect(await readElasticityPct(tablet)).toBeCloseTo(10);
});

it('adds the trials that the finishing device lacked to the report of a team test', async () => {
  const { phone, tablet, athlete } = await openSyncedPair(getBackend());
  const participants = [{ athleteId: athlete.id, massKg: 70 }];
  const turn = await phone.database.write(async (transaction) => {
    const test = await startTeamTest(transaction, { team: null, protocol: 'smart', participants });
    return openTurn(transaction, test.id);
  });
  const sessionId = turn!.target.session.id;
  const { session } = (await phone.database.read((reader) => getSessionDetail(reader, sessionId)))!;
  await addTrials(phone, session, buildSmartJumps({ SJ: [30] }));
  await syncInOrder(phone, tablet);
  await addTrials(phone, session, buildSmartJumps({ CMJ: [33] }));
  await tablet.database.write((transaction) => endSession(transaction, session.id, 'completed'));

  await syncInOrder(tablet, phone, tablet);

  expect(await readElasticityPct(tablet)).toBeCloseTo(10);
});

it('uploads nothing after pulling a correction that only one device made', async () => {
  const { phone, tablet, bestSj } = await openPairWithSmartSession();
  await discardTrial(phone, bestSj);
  await phone.sync();
  const push = jest.fn(tablet.api.push);

  await tablet.sync({ push });

  expect(push).not.toHaveBeenCalled();
});

it('shows the energy of the body mass in use after a correction of it has lost', async () => {
  const { phone, tablet, session } = await openSyncedPair(getBackend());
  await phone.database.write((transaction) => correctBodyMass(transaction, session.id, 90));
  await phone.sync();
  await tablet.database.write((transaction) => updateSessionNotes(transaction, session.id, 'Rain'));

  await syncInOrder(tablet, phone);

  const detail = await phone.database.read((reader) => getSessionDetail(reader, session.id));
  expect(detail?.session.massKgAtTest).toBe(70);
  expect(detail?.trials[0]?.energyJ).toBe(calculateEnergyJ(500, 70));
});
