import { openTestDatabase, storeAthlete, storeSession } from '@/dev/testing/test-database';
import {
  countAthletes,
  countTestedAthletes,
  listAthleteSummaries,
  listTeamNames,
  searchAthletes,
} from '@/lib/database/athlete-list';
import type { Database } from '@/lib/database/database';

const FIRST_PAGE = { offset: 0, limit: 10 };

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

afterEach(() => database.close());

async function searchNames(searchText: string, page = FIRST_PAGE): Promise<string[]> {
  const athletes = await database.read((reader) =>
    searchAthletes(reader, { searchText, ownership: 'all' }, page),
  );
  return athletes.map(({ name }) => name);
}

it.each(['ines', 'NÚÑ', ' nunez  ines '])('finds Inés Núñez with "%s"', async (searchText) => {
  await storeAthlete(database, { name: 'Inés Núñez' });
  await storeAthlete(database, { name: 'Nora Vidal' });

  expect(await searchNames(searchText)).toEqual(['Inés Núñez']);
});

it.each(['%', '_'])('does not treat "%s" as a wildcard', async (searchText) => {
  await storeAthlete(database);

  expect(await searchNames(searchText)).toEqual([]);
});

it('pages in name order, ignoring case and accents', async () => {
  for (const name of ['Zoe', 'Émile', 'bea', 'Ana']) await storeAthlete(database, { name });

  expect(await searchNames('', { offset: 1, limit: 2 })).toEqual(['bea', 'Émile']);
});

it('counts owned and shared athletes, but no deleted one', async () => {
  await storeAthlete(database);
  await storeAthlete(database, { ownerId: 'colleague' });
  await storeAthlete(database, { deleted: true });

  expect(await database.read(countAthletes)).toEqual({ all: 2, owned: 1, shared: 1 });
});

it('counts an athlete with two sessions in the period once', async () => {
  const athlete = await storeAthlete(database);
  await storeSession(database, athlete, { startedAt: '2027-01-11T09:00:00.000Z' });
  await storeSession(database, athlete, { startedAt: '2027-01-11T17:00:00.000Z' });
  await storeSession(database, await storeAthlete(database), {
    startedAt: '2027-01-10T09:00:00.000Z',
  });

  const testedCount = await database.read((reader) =>
    countTestedAthletes(reader, '2027-01-11T00:00:00.000Z', '2027-01-11T23:59:59.999Z'),
  );

  expect(testedCount).toBe(1);
});

it('dates the last session even when it has no CMJ', async () => {
  const athlete = await storeAthlete(database);
  await storeSession(database, athlete, {
    startedAt: '2027-01-04T09:00:00.000Z',
    trials: [{ heightCm: 31 }],
  });
  await storeSession(database, athlete, {
    startedAt: '2027-01-11T09:00:00.000Z',
    trials: [{ gesture: 'SJ' }],
  });

  const summaries = await database.read((reader) =>
    listAthleteSummaries(reader, { searchText: '', ownership: 'all' }, FIRST_PAGE),
  );

  expect(summaries).toMatchObject([
    { lastSessionAt: '2027-01-11T09:00:00.000Z', cmjHeightsCm: [31] },
  ]);
});

it('lists each team once', async () => {
  for (const team of ['U19', 'seniors', 'U19', null]) await storeAthlete(database, { team });

  expect(await database.read(listTeamNames)).toEqual(['seniors', 'U19']);
});
