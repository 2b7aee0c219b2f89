import { openTestDatabase, storeAthlete, storeSession } from '@/dev/testing/test-database';
import { getReportDetail } from '@/lib/database/report-detail';
import type { Session } from '@/lib/records';

const REPORTED_AT = '2027-01-11T09:00:00.000Z';
const EARLIER_AT = '2026-12-01T09:00:00.000Z';
const RECENT_AT = '2027-01-04T09:00:00.000Z';

async function readHistory(otherSessions: Partial<Session>[]) {
  const database = await openTestDatabase();
  const athlete = await storeAthlete(database);
  const storeSmartSession = (fields: Partial<Session>) =>
    storeSession(database, athlete, { protocol: 'smart', trials: [{ gesture: 'CMJ' }], ...fields });
  for (const fields of otherSessions) await storeSmartSession(fields);
  const { id } = await storeSmartSession({ startedAt: REPORTED_AT });
  return (await database.read((reader) => getReportDetail(reader, id)))?.history;
}

it('ignores later sessions, so that an old report reads the same', async () => {
  const history = await readHistory([{ startedAt: '2027-02-01T09:00:00.000Z' }]);

  expect(history).toEqual({ earlierCmjResults: [], previousSmartSession: null });
});

it('takes the latest earlier Smart session as the previous one', async () => {
  const history = await readHistory([{ startedAt: EARLIER_AT }, { startedAt: RECENT_AT }]);

  expect(history?.previousSmartSession?.startedAt).toBe(RECENT_AT);
});

it.each<Partial<Session>>([{ protocol: 'manual' }, { status: 'abandoned' }, { deleted: true }])(
  'does not take a session with %j as the previous one',
  async (fields) => {
    const history = await readHistory([{ startedAt: RECENT_AT, ...fields }]);

    expect(history?.previousSmartSession).toBeNull();
  },
);
