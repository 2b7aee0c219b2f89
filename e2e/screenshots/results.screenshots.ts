import type { Page } from '@playwright/test';

import { createRandom } from '@/dev/seed/random';
import { recordHistory } from '@/dev/seed/history';
import { COACH_SQUAD } from '@/dev/seed/squads';
import { buildAthleteProfile, buildSession, buildTrial } from '@/dev/testing/builders';
import { buildJump, buildSmartJumps } from '@/dev/testing/smart-trials';
import { openSyncDevice } from '@/dev/testing/sync-device';
import { createAthlete } from '@/lib/database/athletes';
import type { Transaction } from '@/lib/database/database';
import { insertSessionCopy } from '@/lib/database/session-corrections';
import { calculateQ } from '@/lib/metrics/measures';
import type { Session, Trial } from '@/lib/records';

import { test as base } from './fixtures';

const LONG_NAME = 'María de los Ángeles Fernández-Villaverde y Rodríguez de la Fuente';

type ResultFixtures = {
  /** Uploads what `storeRecords` writes, signs in and opens the athlete's latest session. */
  openSession(
    athleteName: string,
    storeRecords: (transaction: Transaction) => Promise<void>,
  ): Promise<void>;
};

const test = base.extend<ResultFixtures>({
  openSession: async ({ account, backend, device, page }, use) => {
    await use(async (athleteName, storeRecords) => {
      const uploader = await openSyncDevice(backend, account);
      await uploader.database.write(storeRecords);
      await uploader.sync();
      await device.signIn(account);
      await page.getByRole('button', { name: athleteName }).first().click();
      await page
        .getByRole('button', { name: /, (Smart|Manual)/ })
        .first()
        .click();
      await page.getByText('Valid trials').waitFor();
    });
  },
});

async function storeSquad(transaction: Transaction): Promise<void> {
  const latestStartedAt = new Date(transaction.timestamp);
  for (const { profile, team, history } of COACH_SQUAD.slice(0, 4)) {
    const athlete = await createAthlete(transaction, buildAthleteProfile({ ...profile, team }));
    await recordHistory(transaction, athlete, { ...history, latestStartedAt }, createRandom(1));
  }
}

function storeOneSession(name: string, fields: Partial<Session>, jumps: Partial<Trial>[]) {
  return async (transaction: Transaction) => {
    const athlete = await createAthlete(transaction, buildAthleteProfile({ name }));
    const session = buildSession({ endedAt: '2027-01-11T09:31:00.000Z', ...fields });
    const trials = jumps.map((jump, order) => buildTrial({ ...jump, order }));
    await insertSessionCopy(transaction, { session, trials }, athlete.id);
  };
}

function buildReactiveJump(
  heightCm: number,
  contactMs: number,
  fields: Partial<Trial>,
): Partial<Trial> {
  const jump = buildJump(heightCm);
  return { ...jump, contactMs, q: calculateQ(jump.flightMs, contactMs), ...fields };
}

async function scrollDown(page: Page, distance: number): Promise<void> {
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width * 0.75, height / 2);
  await page.mouse.wheel(0, distance);
}

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

test('Smart result and report', async ({ openSession, page, captureScreen }) => {
  await openSession('Nora Vidal', storeSquad);
  await captureScreen('result-smart');
  await scrollDown(page, 600);
  await captureScreen('result-smart-trials');

  await pressButton(page, 'Open report');
  await captureScreen('report');
  await scrollDown(page, 2000);
  await captureScreen('report-progress');
});

test('corrections', async ({ openSession, page, captureScreen }) => {
  await openSession('Nora Vidal', storeSquad);

  await pressButton(page, 'Edit notes');
  await captureScreen('result-notes');
  await pressButton(page, 'Close');

  await pressButton(page, 'Correct body mass');
  await page.getByRole('textbox', { name: 'Body mass' }).fill('10');
  await pressButton(page, 'Save body mass');
  await captureScreen('result-body-mass');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');

  await pressButton(page, 'Delete');
  await captureScreen('result-delete');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Move to another athlete');
  await captureScreen('result-move');
  await pressButton(page, 'Alba Ferrer');
  await captureScreen('result-move-confirm');
  await pressButton(page, 'Move');
  await captureScreen('result-moved');
});

test('reactive tests', async ({ openSession, page, captureScreen }) => {
  const hops = [32.1, 33.4, 33.3, 35, 34.1, 33, 31.6, 30.9, 30.2].map((heightCm, index) =>
    buildReactiveJump(heightCm, 198 + index * 8, { gesture: 'RJ' }),
  );
  const longSeries = Array.from({ length: 40 }, (_, index) =>
    buildReactiveJump(31 - index * 0.2 + (index % 3), 238 + index * 4, {
      gesture: 'RJ',
      setIndex: 1,
    }),
  );
  const dropJumps = [36.2, 37.5, 35.8].map((heightCm, index) =>
    buildReactiveJump(heightCm, 204 + index * 7, {
      gesture: 'DJ',
      label: 'Drop jump 30 cm',
      setIndex: 2,
    }),
  );
  const jumps = [...hops, { gesture: 'RJ', flightMs: 62 } as const, ...longSeries, ...dropJumps];

  await openSession('Idris Bello', storeOneSession('Idris Bello', {}, jumps));
  await captureScreen('result-reactive');
  await scrollDown(page, 700);
  await captureScreen('result-reactive-sets');
  await scrollDown(page, 800);
  await captureScreen('result-reactive-trials');
});

test('skipped step and marked trials', async ({ openSession, page, captureScreen }) => {
  const jumps: Partial<Trial>[] = [
    ...buildSmartJumps({ SJ: [31, 32.4, 60] }),
    { gesture: 'SJ', ...buildJump(3), discarded: true, discardReason: 'rebound' },
    { gesture: 'SJ', ...buildJump(24), discarded: true, discardReason: 'assessor' },
    { gesture: 'SJ', flightMs: 62 },
    ...buildSmartJumps({ CMJ: [30.1, 31], CMJ_L: [15, 15.4, 14.8] }),
  ];
  const session: Partial<Session> = { protocol: 'smart', skippedGestures: ['CMJ_R', 'ABK'] };

  await openSession(LONG_NAME, storeOneSession(LONG_NAME, session, jumps));
  await captureScreen('result-marked');
  await scrollDown(page, 600);
  await captureScreen('result-marked-trials');

  await pressButton(page, 'Open report');
  await captureScreen('report-skipped');
});

test('abandoned session', async ({ openSession, captureScreen }) => {
  const jumps = buildSmartJumps({ SJ: [29.7, 30.5] });

  await openSession(
    'Zoe Lindahl',
    storeOneSession('Zoe Lindahl', { protocol: 'smart', status: 'abandoned' }, jumps),
  );
  await captureScreen('result-abandoned');
});
