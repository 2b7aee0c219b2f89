import Papa from 'papaparse';

import { createRosterReport } from '@/dev/cli/roster-report';
import { buildAthleteProfile } from '@/dev/testing/builders';
import { createPickedFile } from '@/dev/testing/rosters';
import { openTestDatabase, storeAthlete, storeSession } from '@/dev/testing/test-database';
import { formatCsvRows } from '@/lib/csv/csv-format';
import { generateCsv, type ExportRequest } from '@/lib/csv/export-csv';
import type { Database } from '@/lib/database/database';
import { calculateHeightCm } from '@/lib/metrics/measures';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function exportText(options: Partial<ExportRequest>): Promise<string> {
  const request: ExportRequest = {
    kind: 'trials',
    scope: { kind: 'all' },
    decimalSeparator: '.',
    onProgress: jest.fn(),
    ...options,
  };
  let text = '';
  for await (const chunk of generateCsv(database, request)) text += chunk;
  return text;
}

async function exportRows(options: Partial<ExportRequest> = {}) {
  const text = await exportText(options);
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

it('writes a trial unrounded, with its ISO time', async () => {
  const trials = [{ flightMs: 500.125 }];
  const session = await storeSession(database, await storeAthlete(database), { trials });

  expect(await exportRows()).toMatchObject([
    {
      athlete: 'Nora Vidal',
      started_at: session.startedAt,
      flight_ms: '500.125',
      height_cm: String(calculateHeightCm(500.125)),
      counted: 'TRUE',
    },
  ]);
});

it('says why a trial is not counted', async () => {
  await storeSession(database, await storeAthlete(database), {
    trials: [
      { discarded: true, discardReason: 'assessor' },
      { discarded: true, discardReason: 'rebound' },
      { flightMs: 50 },
      { flightMs: 1500 },
    ],
  });

  const reasons = (await exportRows()).map((row) => row.not_counted_reason);

  expect(reasons).toEqual(['discarded', 'rebound', 'flight_too_short', 'flight_too_long']);
});

it('writes the indicators of a Smart session', async () => {
  await storeSession(database, await storeAthlete(database), {
    protocol: 'smart',
    trials: [
      { gesture: 'SJ', heightCm: 40 },
      { gesture: 'CMJ', heightCm: 50 },
    ],
  });

  expect(await exportRows({ kind: 'sessions' })).toMatchObject([
    { cmj_best_cm: '50', elasticity_pct: '25', symmetry_pct: '' },
  ]);
});

it.each([
  ['session', 1],
  ['athlete', 2],
  ['team', 3],
  ['all', 4],
] as const)('limits the scope "%s" to %i rows', async (kind, expectedRowCount) => {
  const senior = await storeAthlete(database, { team: 'Seniors' });
  const session = await storeSession(database, senior, { trials: [{}] });
  await storeSession(database, senior, { trials: [{}] });
  await storeSession(database, await storeAthlete(database, { team: 'Seniors' }), { trials: [{}] });
  await storeSession(database, await storeAthlete(database), { trials: [{}] });
  const scope = { kind, sessionId: session.id, athleteId: senior.id, team: 'Seniors' };

  expect(await exportRows({ scope })).toHaveLength(expectedRowCount);
});

it('omits deleted sessions and the sessions of deleted athletes', async () => {
  await storeSession(database, await storeAthlete(database), { deleted: true, trials: [{}] });
  await storeSession(database, await storeAthlete(database, { deleted: true }), { trials: [{}] });

  expect(await exportRows()).toEqual([]);
});

it('writes every session of several pages once', async () => {
  const athlete = await storeAthlete(database);
  for (let index = 0; index < 205; index++) await storeSession(database, athlete);

  const sessionIds = (await exportRows({ kind: 'sessions' })).map((row) => row.session_id);

  expect(sessionIds).toHaveLength(205);
  expect(new Set(sessionIds).size).toBe(205);
});

it('starts with a byte order mark', async () => {
  expect(await exportText({ kind: 'roster' })).toMatch(/^\uFEFFName,/);
});

it('escapes formula-like text but not a negative number', () => {
  const text = formatCsvRows([['=1+1', '@Jo', '-2', -3.5]], ',');

  expect(text).toBe("'=1+1;'@Jo;'-2;-3,5\r\n");
});

it.each(['.', ','] as const)(
  'writes a roster with the decimal mark "%s" that imports unchanged',
  async (decimalSeparator) => {
    const profiles = [
      buildAthleteProfile({ name: "'=Quoted", team: '-', sex: 'M', massKg: 120.25 }),
      buildAthleteProfile({ name: '=SUM(A1)', sport: '+40', heightCm: 90, sex: 'other' }),
      buildAthleteProfile({
        name: 'Núñez, Inés "Ñ"',
        birthDate: '2003-03-04',
        dominantLeg: 'left',
        email: 'ines@example.com',
        notes: '- ankle; left\n\n- knee,\tright',
      }),
    ];
    for (const profile of profiles) await storeAthlete(database, profile);

    const text = await exportText({ kind: 'roster', decimalSeparator });

    expect(await createRosterReport(createPickedFile(text))).toEqual({
      athletes: profiles,
      errors: [],
    });
  },
);
