import { eq } from 'drizzle-orm';

import { buildTrial } from '@/dev/testing/builders';
import { storeTeamTest } from '@/dev/testing/team-database';
import { openTestDatabase } from '@/dev/testing/test-database';
import { listUnsentWork } from '@/lib/auth/unsent-work';
import { deleteAthlete } from '@/lib/database/athletes';
import { endSession, insertTrials, listUnfinishedSessions } from '@/lib/database/recordings';
import { sessions } from '@/lib/database/schema/records';
import { deleteSession } from '@/lib/database/sessions';
import { endTeamTest, getLatestTeamTest } from '@/lib/database/team-tests';
import { isTurnStale, openTurn, resumeTeamTest, type TeamTurn } from '@/lib/database/team-turns';
import type { TeamProtocol } from '@/lib/team/protocols';
import type { TurnChange } from '@/lib/team/turns';

async function openFirstTurn(protocol: TeamProtocol = 'CMJ') {
  const database = await openTestDatabase();
  const { test } = await storeTeamTest(database, protocol);

  async function changeTurn(change?: TurnChange): Promise<TeamTurn> {
    const turn = await database.write((transaction) => openTurn(transaction, test.id, change));
    if (!turn) throw new Error(`change=${change?.type} left no turn`);
    return turn;
  }
  function storeTrial({ target: { session } }: TeamTurn, flightMs = 500) {
    const trial = buildTrial({ sessionId: session.id, athleteId: session.athleteId, flightMs });
    return database.write((transaction) => insertTrials(transaction, [trial]));
  }
  const listSessions = () =>
    database.read(({ db }) => db.select().from(sessions).where(eq(sessions.deleted, false)));
  const finishTest = () =>
    database.write((transaction) => endTeamTest(transaction, test.id, 'completed'));

  const turn = await changeTurn();
  return { database, test, turn, changeTurn, storeTrial, listSessions, finishTest };
}

function getAthleteName({ athleteNames, target }: TeamTurn) {
  return athleteNames.get(target.session.athleteId);
}

it.each([
  ['CMJ', 'manual'],
  ['smart', 'smart'],
] as const)('records a %s test into a %s session', async (protocol, sessionProtocol) => {
  const { listSessions } = await openFirstTurn(protocol);

  expect(await listSessions()).toMatchObject([{ protocol: sessionProtocol, massKgAtTest: 70 }]);
});

it('deletes the empty session of an absent athlete', async () => {
  const { changeTurn, listSessions } = await openFirstTurn();

  const { target } = await changeTurn({ type: 'absent' });

  expect(await listSessions()).toMatchObject([{ id: target.session.id }]);
});

it('keeps one session for an athlete across the Smart steps', async () => {
  const { turn, changeTurn, storeTrial } = await openFirstTurn('smart');
  await storeTrial(turn);

  const { target } = await changeTurn({ type: 'selectStep', stepIndex: 1 });

  expect(target).toMatchObject({ gesture: 'CMJ', session: { id: turn.target.session.id } });
});

it('skips a current athlete who was deleted', async () => {
  const { database, turn, changeTurn } = await openFirstTurn();

  await database.write((transaction) => deleteAthlete(transaction, turn.target.session.athleteId));

  expect(getAthleteName(await changeTurn())).toBe('Bea');
});

it('replaces a session that was deleted', async () => {
  const { database, turn, changeTurn } = await openFirstTurn();

  await database.write((transaction) => deleteSession(transaction, turn.target.session.id));

  expect((await changeTurn()).target.session.id).not.toBe(turn.target.session.id);
});

it('reports a turn as stale once its athlete is deleted', async () => {
  const { database, turn } = await openFirstTurn();

  await database.write((transaction) => deleteAthlete(transaction, turn.target.session.athleteId));

  expect(await database.read((reader) => isTurnStale(reader, turn))).toBe(true);
});

it('reports a turn as stale once its session is finished elsewhere', async () => {
  const { database, turn, storeTrial } = await openFirstTurn();
  await storeTrial(turn);

  await database.write((transaction) =>
    endSession(transaction, turn.target.session.id, 'completed'),
  );

  expect(await database.read((reader) => isTurnStale(reader, turn))).toBe(true);
});

it('completes a resumed test whose last athlete was deleted', async () => {
  const { database, test, turn, changeTurn, storeTrial, listSessions } = await openFirstTurn();
  await storeTrial(turn);
  await changeTurn({ type: 'next' });
  const { target } = await changeTurn({ type: 'absent' });
  await database.write((transaction) => deleteAthlete(transaction, target.session.athleteId));

  await database.write((transaction) => resumeTeamTest(transaction, test.id));

  expect(await listSessions()).toContainEqual(
    expect.objectContaining({ id: turn.target.session.id, status: 'completed' }),
  );
});

it('keeps only the sessions with a counted trial at the end', async () => {
  const { turn, changeTurn, storeTrial, listSessions, finishTest } = await openFirstTurn();
  await storeTrial(turn);
  await storeTrial(await changeTurn({ type: 'next' }), 50);

  await finishTest();

  expect(await listSessions()).toMatchObject([{ id: turn.target.session.id, status: 'completed' }]);
});

it('keeps no test without a jump', async () => {
  const { database, finishTest } = await openFirstTurn();

  await finishTest();

  expect(await database.read(getLatestTeamTest)).toBeNull();
});

it('offers no session of a team test for resuming on its own', async () => {
  const { database } = await openFirstTurn();

  expect(await database.read(listUnfinishedSessions)).toEqual([]);
});

it('counts an unfinished team test as unsent work', async () => {
  const { database } = await openFirstTurn();

  expect(await database.read(listUnsentWork)).toContain('1 unfinished team test');
});
