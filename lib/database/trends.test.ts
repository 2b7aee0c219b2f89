import { openTestDatabase, storeAthlete, storeSession } from '@/dev/testing/test-database';
import type { Database } from '@/lib/database/database';
import {
  getHeightTrend,
  listHeightTrends,
  listReactiveTrends,
  type ReactiveMeasure,
} from '@/lib/database/trends';
import type { Athlete } from '@/lib/records';

let database: Database;
let athlete: Athlete;

beforeEach(async () => {
  database = await openTestDatabase();
  athlete = await storeAthlete(database);
});

afterEach(() => database.close());

function getStartTime(day: number): string {
  return `2027-01-0${day}T09:00:00.000Z`;
}

function storeCmjSession(day: number, heightCm: number, testedAthlete = athlete) {
  return storeSession(database, testedAthlete, {
    startedAt: getStartTime(day),
    trials: [{ heightCm }],
  });
}

async function readCmjValues(options?: { before: string }): Promise<number[]> {
  const points = await database.read((reader) =>
    getHeightTrend(reader, athlete.id, 'CMJ', options),
  );
  return points.map((point) => point.value);
}

async function readReactiveValues(measure: ReactiveMeasure) {
  const trends = await database.read((reader) => listReactiveTrends(reader, [athlete.id], measure));
  return trends
    .get(athlete.id)
    ?.map(({ name, points }) => [name, points.map(({ value }) => value)]);
}

describe('a height trend', () => {
  it('takes the best counted trial of the gesture', async () => {
    await storeSession(database, athlete, {
      trials: [
        { heightCm: 30 },
        { heightCm: 32 },
        { heightCm: 40, discarded: true },
        { heightCm: 207, flightMs: 1300 },
        { heightCm: 38, gesture: 'ABK' },
      ],
    });

    expect(await readCmjValues()).toEqual([32]);
  });

  it('is ordered by start time', async () => {
    await storeCmjSession(2, 31);
    await storeCmjSession(1, 33);

    expect(await readCmjValues()).toEqual([33, 31]);
  });

  it.each([{ status: 'abandoned' }, { status: 'in_progress' }, { deleted: true }] as const)(
    'leaves out a session with %o',
    async (fields) => {
      await storeSession(database, athlete, { ...fields, trials: [{ heightCm: 30 }] });

      expect(await readCmjValues()).toEqual([]);
    },
  );

  it('ends before the given time', async () => {
    await storeCmjSession(1, 30);
    await storeCmjSession(2, 31);

    expect(await readCmjValues({ before: getStartTime(2) })).toEqual([30]);
  });

  it('applies the point limit to each athlete', async () => {
    const teammate = await storeAthlete(database);
    await storeCmjSession(1, 40, teammate);
    await storeCmjSession(2, 30);
    await storeCmjSession(3, 31);

    const trends = await database.read((reader) =>
      listHeightTrends(reader, [athlete.id, teammate.id], 'CMJ', { pointLimit: 1 }),
    );

    expect(trends.get(athlete.id)).toMatchObject([{ value: 31 }]);
    expect(trends.get(teammate.id)).toMatchObject([{ value: 40 }]);
  });
});

describe('reactive trends', () => {
  const HOP = { gesture: 'custom', label: 'Élan', contactMs: 200 } as const;

  it('average over the trials of all spellings of a label', async () => {
    await storeSession(database, athlete, {
      trials: [
        { ...HOP, q: 1 },
        { ...HOP, q: 1 },
        { ...HOP, label: ' élan', q: 4 },
      ],
    });

    expect(await readReactiveValues('q')).toEqual([['Élan', [2]]]);
  });

  it('are separate per label, the most recently tested first', async () => {
    await storeSession(database, athlete, {
      startedAt: getStartTime(1),
      trials: [{ ...HOP, q: 1 }],
    });
    await storeSession(database, athlete, {
      startedAt: getStartTime(2),
      trials: [{ ...HOP, q: 2 }],
    });
    await storeSession(database, athlete, {
      startedAt: getStartTime(3),
      trials: [{ gesture: 'DJ', contactMs: 200, q: 3 }],
    });

    expect(await readReactiveValues('q')).toEqual([
      ['Drop jump', [3]],
      ['Élan', [1, 2]],
    ]);
  });

  it('have no point for standing starts', async () => {
    await storeCmjSession(1, 30);

    expect(await readReactiveValues('q')).toBeUndefined();
  });

  it('derive RSI from height in metres and contact in seconds', async () => {
    await storeSession(database, athlete, { trials: [{ ...HOP, heightCm: 30, q: 2.47 }] });

    expect(await readReactiveValues('rsi')).toEqual([['Élan', [1.5]]]);
  });
});
