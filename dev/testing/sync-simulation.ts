import fc from 'fast-check';

import type { Backend } from '@/dev/backend';
import type { SyncDevice } from '@/dev/testing/sync-device';
import {
  addAthlete,
  addSession,
  addTrials,
  editAthlete,
  readConflicts,
  readRecords,
} from '@/dev/testing/sync-steps';
import { ApiError, hasErrorCode } from '@/lib/api/api-error';
import type { PushRequest } from '@/lib/api/sync';
import { deleteAthlete } from '@/lib/database/athletes';
import { dismissConflict } from '@/lib/database/conflicts';
import { correctTrial, updateSessionNotes } from '@/lib/database/session-corrections';
import { deleteSession } from '@/lib/database/sessions';
import { createShare, revokeShare } from '@/lib/database/shares';
import { TICK_MS } from '@/lib/metrics/measures';
import type { Trial } from '@/lib/records';
import { restoreConflict } from '@/lib/sync/restore-conflict';

const EDIT_WEIGHTS = {
  addAthlete: 2,
  editAthlete: 4,
  addSession: 4,
  addTrial: 4,
  editSession: 3,
  discardTrial: 2,
  deleteSession: 2,
  deleteAthlete: 1,
  share: 2,
  revoke: 1,
  restore: 2,
  dismiss: 1,
};

const indexArbitrary = fc.noBias(fc.nat(1000));

const editArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(EDIT_WEIGHTS).map(([action, weight]) => ({
      weight,
      arbitrary: fc.constant(action as keyof typeof EDIT_WEIGHTS),
    })),
  ),
  recordIndex: indexArbitrary,
});

/** What happens to one request. An edit is made while its response is in flight. */
const faultArbitrary = fc.oneof(
  fc.constantFrom('none', 'none', 'lose_request', 'lose_response'),
  fc.constant('none'),
  editArbitrary,
);

const syncArbitrary = fc.record({
  action: fc.constantFrom('sync', 'sync', 'sync', 'sync', 'syncColleague'),
  faults: fc.array(faultArbitrary, { maxLength: 4 }),
  pageSize: fc.constantFrom(1, 3, 1000),
});

export const commandArbitrary = fc.record({
  deviceIndex: indexArbitrary,
  step: fc.oneof(
    { weight: 60, arbitrary: editArbitrary },
    { weight: 40, arbitrary: syncArbitrary },
    {
      weight: 5,
      arbitrary: fc.record({ action: fc.constant('replayPush'), pushIndex: indexArbitrary }),
    },
    { weight: 1, arbitrary: fc.record({ action: fc.constant('changeEpoch') }) },
  ),
});

type Generated<Type> = Type extends fc.Arbitrary<infer Value> ? Value : never;

export type Simulation = {
  runCommand(command: Generated<typeof commandArbitrary>): Promise<void>;
  /** Each trial has its own flight time, which identifies it also after a restore under new ids. */
  protectedFlightsMs: Set<number>;
};

class InjectedFault extends ApiError {}

/** Runs generated commands on the devices of one assessor and on a colleague's device. */
export function createSimulation(
  backend: Backend,
  devices: SyncDevice[],
  colleague: SyncDevice,
  colleagueEmail: string,
): Simulation {
  const protectedFlightsMs = new Set<number>();
  const sentPushes: PushRequest[] = [];
  let lastFlightMs = 300;

  function createTrial(): Partial<Trial> {
    lastFlightMs += TICK_MS;
    protectedFlightsMs.add(lastFlightMs);
    return { flightMs: lastFlightMs };
  }

  async function runEdit(device: SyncDevice, edit: Generated<typeof editArbitrary>) {
    const { write } = device.database;
    const records = await readRecords(device);
    const pickItem = <Item>(items: Item[]) => items[edit.recordIndex % items.length];
    const athletes = records.athlete.filter(({ deleted }) => !deleted);
    const isVisible = ({ athleteId }: { athleteId: string }) =>
      athletes.some(({ id }) => id === athleteId);
    const athlete = pickItem(athletes);
    const session = pickItem(records.session.filter((row) => !row.deleted && isVisible(row)));
    const trial = pickItem(records.trial.filter(({ sessionId }) => sessionId === session?.id));
    const share = pickItem(
      records.share.filter((row) => row.status !== 'revoked' && isVisible(row)),
    );
    const conflict = pickItem(await readConflicts(device));
    const notes = `Edit ${edit.recordIndex}`;

    function unprotectTrials(parentId: string) {
      for (const { athleteId, sessionId, flightMs } of records.trial) {
        if ([athleteId, sessionId].includes(parentId)) protectedFlightsMs.delete(flightMs);
      }
    }

    switch (edit.action) {
      case 'addAthlete':
        return addAthlete(device);
      case 'editAthlete':
        return athlete ? editAthlete(device, athlete, { notes }) : addAthlete(device);
      case 'addSession':
        return athlete && addSession(device, athlete, [createTrial(), createTrial()]);
      case 'addTrial':
        return session && addTrials(device, session, [createTrial()]);
      case 'editSession':
        return (
          session && write((transaction) => updateSessionNotes(transaction, session.id, notes))
        );
      case 'discardTrial':
        return trial && write((transaction) => correctTrial(transaction, trial, !trial.discarded));
      case 'deleteSession':
        if (!session) return;
        unprotectTrials(session.id);
        return write((transaction) => deleteSession(transaction, session.id));
      case 'deleteAthlete':
        if (!athlete) return;
        unprotectTrials(athlete.id);
        return write((transaction) => deleteAthlete(transaction, athlete.id));
      case 'share':
        return (
          athlete && write((transaction) => createShare(transaction, athlete.id, colleagueEmail))
        );
      case 'revoke':
        return share && write((transaction) => revokeShare(transaction, share.id));
      case 'restore':
        if (!conflict?.currentVersion && conflict?.reason !== 'deleted_elsewhere') return;
        return write((transaction) => restoreConflict(transaction, conflict.id));
      case 'dismiss':
        if (!conflict || conflict.reason === 'deleted_elsewhere') return;
        return write((transaction) => dismissConflict(transaction, conflict.id));
    }
  }

  async function runSync(device: SyncDevice, sync: Generated<typeof syncArbitrary>) {
    const faults = [...sync.faults];

    async function sendWithFault<Response>(send: () => Promise<Response>) {
      const fault = faults.shift();
      if (fault === 'lose_request') throw new InjectedFault('The request was lost');
      const response = await send();
      if (fault === 'lose_response') throw new InjectedFault('The response was lost');
      if (typeof fault === 'object' && device !== colleague) await runEdit(device, fault);
      return response;
    }

    try {
      await device.sync({
        push(request) {
          sentPushes.push(request);
          return sendWithFault(() => device.api.push(request));
        },
        pull: ({ since }) => sendWithFault(() => device.api.pull({ since, limit: sync.pageSize })),
      });
    } catch (error) {
      if (!(error instanceof InjectedFault)) throw error;
    }
  }

  /** A request that the network repeated, or delivered long after it timed out. */
  async function replayPush(device: SyncDevice, pushIndex: number) {
    const request = sentPushes[pushIndex % sentPushes.length];
    if (!request) return;
    await device.api.push(request).catch((error: unknown) => {
      if (!hasErrorCode(error, 'epoch_mismatch')) throw error;
    });
  }

  return {
    protectedFlightsMs,
    async runCommand({ deviceIndex, step }) {
      const device = devices[deviceIndex % devices.length] as SyncDevice;
      if ('recordIndex' in step) await runEdit(device, step);
      else if ('faults' in step) await runSync(step.action === 'sync' ? device : colleague, step);
      else if ('pushIndex' in step) await replayPush(device, step.pushIndex);
      else await backend.query('UPDATE sync_clock SET epoch = gen_random_uuid()');
    },
  };
}
