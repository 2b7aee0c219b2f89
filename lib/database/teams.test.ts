import { storeCmjHistory } from '@/dev/testing/team-database';
import { openTestDatabase, storeAthlete, storeSession } from '@/dev/testing/test-database';
import { getTeamRanking, listOwnedTeamMembers, listTeamOptions } from '@/lib/database/teams';

const NO_FILTER = { team: null, measure: 'CMJ', groupKey: null } as const;

it('lists the team with the most owned athletes first and everyone last', async () => {
  const database = await openTestDatabase();
  await storeAthlete(database, { team: 'Rugby', ownerId: 'colleague' });
  await storeAthlete(database, { team: 'Sprint' });
  await storeAthlete(database, { team: null });
  await storeAthlete(database, { team: 'Judo', deleted: true });

  expect(await database.read(listTeamOptions)).toEqual([
    { team: 'Sprint', athleteCount: 1, ownedCount: 1 },
    { team: 'Rugby', athleteCount: 1, ownedCount: 0 },
    { team: null, athleteCount: 3, ownedCount: 2 },
  ]);
});

it('leaves shared athletes out of the owned members', async () => {
  const database = await openTestDatabase();
  await storeAthlete(database, { name: 'Alba', team: 'Rugby' });
  await storeAthlete(database, { name: 'Owen', team: 'Rugby', ownerId: 'colleague' });

  const members = await database.read((reader) => listOwnedTeamMembers(reader, 'Rugby'));

  expect(members.map(({ name }) => name)).toEqual(['Alba']);
});

it('compares the latest result with the eight before it', async () => {
  const database = await openTestDatabase();
  const heightsCm = [50, ...Array<number>(8).fill(30), 27];
  await storeCmjHistory(database, await storeAthlete(database), heightsCm);

  const { results } = await database.read((reader) => getTeamRanking(reader, NO_FILTER));

  expect(results[0]?.comparison).toMatchObject({ baseline: 30, changePct: -10, status: 'below' });
});

it('ranks Q within the test that most athletes have done', async () => {
  const database = await openTestDatabase();
  const dropJump = { gesture: 'DJ', contactMs: 250 } as const;
  await storeSession(database, await storeAthlete(database, { name: 'Alba' }), {
    trials: [
      { gesture: 'RJ', contactMs: 100, q: 5 },
      { ...dropJump, q: 1.5 },
    ],
  });
  await storeSession(database, await storeAthlete(database, { name: 'Bea' }), {
    trials: [{ ...dropJump, q: 2 }],
  });

  const { results } = await database.read((reader) =>
    getTeamRanking(reader, { ...NO_FILTER, measure: 'q' }),
  );

  expect(results.map(({ value }) => value)).toEqual([2, 1.5]);
});
