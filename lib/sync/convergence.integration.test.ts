import { addMinutes } from 'date-fns';
import fc from 'fast-check';

import { createVerifiedAccount } from '@/dev/backend';
import { setUpBackend, syncInOrder } from '@/dev/testing/sync-backend';
import { openSyncDevice, type SyncDevice } from '@/dev/testing/sync-device';
import { commandArbitrary, createSimulation, type Simulation } from '@/dev/testing/sync-simulation';
import { readConflicts, readRecords, readSummary } from '@/dev/testing/sync-steps';

const SEED = Number(process.env.SYNC_SEED ?? 1);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 10);
const TIMEOUT_MS = RUN_COUNT * 20_000;

const getBackend = setUpBackend();

const clockOffsetMinutes = fc.constantFrom(-1440, -60, 0, 60);

it(
  'converges and loses no trial under random edits, faults and clocks',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.tuple(clockOffsetMinutes, clockOffsetMinutes, clockOffsetMinutes),
        fc.array(commandArbitrary, { minLength: 60, maxLength: 120 }),
        async (offsetsMinutes, commands) => {
          const backend = getBackend();
          const account = await createVerifiedAccount(backend);
          const colleagueAccount = await createVerifiedAccount(backend);
          const colleague = await openSyncDevice(backend, colleagueAccount);
          const devices = await Promise.all(
            offsetsMinutes.map((offset) =>
              openSyncDevice(backend, account, {
                getCurrentTime: () => addMinutes(new Date(), offset),
              }),
            ),
          );
          const simulation = createSimulation(backend, devices, colleague, colleagueAccount.email);

          for (const command of commands) await simulation.runCommand(command);
          const newDevice = await openSyncDevice(backend, account);
          await syncInOrder(...devices, ...devices, newDevice, colleague);

          for (const device of devices) await expectSameState(device, newDevice);
          await expectOnlySharedRecords(colleague, newDevice);
          await expectNoLostTrial(simulation, devices);
        },
      ),
      { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
    ),
  TIMEOUT_MS,
);

async function expectSameState(device: SyncDevice, newDevice: SyncDevice) {
  const serverConflictIds = (await readConflicts(device))
    .filter(({ changedAt }) => changedAt !== null)
    .map(({ id }) => id);
  const expectedIds = (await readConflicts(newDevice)).map(({ id }) => id);

  expect(await readSummary(device)).toMatchObject({ waitingCount: 0, rejectedCount: 0 });
  expect(await readRecords(device)).toEqual(await readRecords(newDevice));
  expect(serverConflictIds).toEqual(expectedIds);
}

async function expectOnlySharedRecords(colleague: SyncDevice, ownerDevice: SyncDevice) {
  const records = await readRecords(ownerDevice);
  const isShared = (athleteId: string) =>
    records.share.some((share) => share.athleteId === athleteId && share.status === 'active');

  expect(await readRecords(colleague)).toEqual({
    athlete: records.athlete.filter(({ id }) => isShared(id)),
    session: records.session.filter(({ athleteId }) => isShared(athleteId)),
    trial: records.trial.filter(({ athleteId }) => isShared(athleteId)),
    report: records.report.filter(({ athleteId }) => isShared(athleteId)),
    share: [],
  });
  expect(await readConflicts(colleague)).toEqual([]);
}

/** A trial may disappear only if it was on the device that deleted its session or athlete. */
async function expectNoLostTrial({ protectedFlightsMs }: Simulation, devices: SyncDevice[]) {
  const survivingFlightsMs = new Set<number>();
  for (const device of devices) {
    const keptTrials = (await readConflicts(device))
      .flatMap((conflict) => conflict.keptSessions)
      .flatMap((keptSession) => keptSession.trials);
    const { trial: trials } = await readRecords(device);
    for (const { flightMs } of [...trials, ...keptTrials]) survivingFlightsMs.add(flightMs);
  }

  const lostFlightsMs = [...protectedFlightsMs].filter((value) => !survivingFlightsMs.has(value));
  expect(lostFlightsMs).toEqual([]);
}
