import { buildTrial } from '@/dev/testing/builders';
import type { TeamTest } from '@/lib/database/schema/team-tests';
import { applyTurnChange, getTurnNumber, updateParticipant } from '@/lib/team/turns';

const ATHLETE_IDS = ['a', 'b', 'c'];

function buildTest(overrides: Partial<TeamTest> = {}): TeamTest {
  return {
    id: 'test',
    team: null,
    protocol: 'CMJ',
    status: 'in_progress',
    startedAt: '2027-01-11T09:00:00.000Z',
    stepIndex: 0,
    participants: ATHLETE_IDS.map((athleteId) => ({
      athleteId,
      massKg: 70,
      sessionId: `session-${athleteId}`,
      isAbsent: false,
    })),
    queue: ATHLETE_IDS,
    ...overrides,
  };
}

function buildCompleteStep(athleteId: string) {
  return [0, 1, 2].map((order) => buildTrial({ sessionId: `session-${athleteId}`, order }));
}

it.each([
  { type: 'next', queue: ['b', 'c'] },
  { type: 'absent', queue: ['b', 'c'] },
  { type: 'later', queue: ['b', 'c', 'a'] },
] as const)('leaves the queue $queue after $type', ({ type, queue }) => {
  expect(applyTurnChange(buildTest(), { type }, []).queue).toEqual(queue);
});

it('has no turn left after the last athlete of a single gesture', () => {
  expect(applyTurnChange(buildTest({ queue: ['c'] }), { type: 'next' }, []).queue).toEqual([]);
});

it('starts the next Smart step only after the last athlete', () => {
  const test = buildTest({ protocol: 'smart', queue: ['c'] });

  const nextTest = applyTurnChange(test, { type: 'next' }, []);

  expect(nextTest).toMatchObject({ stepIndex: 1, queue: ['a', 'b', 'c'] });
});

it('keeps an absent athlete out of later steps', () => {
  const test = buildTest({ protocol: 'smart', queue: ['c'] });

  expect(applyTurnChange(test, { type: 'absent' }, []).queue).toEqual(['a', 'b']);
});

it('puts an interrupted athlete right after the selected one', () => {
  const test = applyTurnChange(buildTest(), { type: 'selectAthlete', athleteId: 'c' }, []);

  expect(test.queue).toEqual(['c', 'a', 'b']);
});

it('does not queue a finished athlete again when another is selected', () => {
  const change = { type: 'selectAthlete', athleteId: 'c' } as const;

  expect(applyTurnChange(buildTest(), change, buildCompleteStep('a')).queue).toEqual(['c', 'b']);
});

it('marks a selected absent athlete as present', () => {
  const test = updateParticipant(buildTest({ queue: ['b'] }), 'a', { isAbsent: true });

  const nextTest = applyTurnChange(test, { type: 'selectAthlete', athleteId: 'a' }, []);

  expect(nextTest.participants[0]?.isAbsent).toBe(false);
});

it('queues only the athletes with open trials on a return to a step', () => {
  const test = buildTest({ protocol: 'smart', stepIndex: 2 });
  const change = { type: 'selectStep', stepIndex: 0 } as const;

  expect(applyTurnChange(test, change, buildCompleteStep('b')).queue).toEqual(['a', 'c']);
});

it('does not count an absent athlete in the turn number', () => {
  expect(getTurnNumber(applyTurnChange(buildTest(), { type: 'absent' }, []))).toBe(1);
});
