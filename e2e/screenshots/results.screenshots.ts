import type { Page } from '@playwright/test';

import { buildSession, buildTrial } from '@/dev/testing/builders';
import { buildJump, buildSmartJumps } from '@/dev/testing/smart-trials';
import { getButton } from '@/e2e/support/form-steps';
import { calculateQ } from '@/lib/metrics/measures';
import type { Session, Trial } from '@/lib/records';

import { test as base } from './fixtures';
import { LONG_NAME, openLatestSession, uploadAthlete } from './session-steps';

type ResultFixtures = {
  /** Uploads an athlete with one session to a new account, signs in and opens the session. */
  showSession(name: string, fields: Partial<Session>, jumps: Partial<Trial>[]): Promise<void>;
};

const test = base.extend<ResultFixtures>({
  showSession: async ({ account, backend, device, page }, provide) => {
    await provide(async (name, fields, jumps) => {
      const session = buildSession({ endedAt: '2027-01-11T09:31:00.000Z', ...fields });
      const trials = jumps.map((jump, order) => buildTrial({ ...jump, order }));
      await uploadAthlete(backend, account, { profile: { name }, sessions: [{ session, trials }] });
      await device.signIn(account);
      await openLatestSession(page, name);
    });
  },
});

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

test('Smart result and report', async ({ seededDevice: { page }, captureScreen }) => {
  await openLatestSession(page, 'Nora Vidal');
  await captureScreen('result-smart');
  await scrollDown(page, 600);
  await captureScreen('result-smart-trials');

  await getButton(page, 'Open report').click();
  await captureScreen('report');
  await scrollDown(page, 2000);
  await captureScreen('report-progress');
});

test('corrections', async ({ seededDevice: { page }, captureScreen }) => {
  await openLatestSession(page, 'Nora Vidal');

  await getButton(page, 'Edit notes').click();
  await captureScreen('result-notes');
  await getButton(page, 'Close').click();

  await getButton(page, 'Correct body mass').click();
  await page.getByRole('textbox', { name: 'Body mass' }).fill('10');
  await getButton(page, 'Save body mass').click();
  await captureScreen('result-body-mass');
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();

  await getButton(page, 'Delete').click();
  await captureScreen('result-delete');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Move to another athlete').click();
  await captureScreen('result-move');
  await page.getByRole('radio', { name: 'Alba Ferrer' }).click();
  await captureScreen('result-move-confirm');
  await getButton(page, 'Move session').click();
  await captureScreen('result-moved');
});

test('reactive tests', async ({ showSession, page, captureScreen }) => {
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

  await showSession('Idris Bello', {}, jumps);
  await captureScreen('result-reactive');
  await scrollDown(page, 700);
  await captureScreen('result-reactive-sets');
  await scrollDown(page, 800);
  await captureScreen('result-reactive-trials');
});

test('skipped step and marked trials', async ({ showSession, page, captureScreen }) => {
  const jumps: Partial<Trial>[] = [
    ...buildSmartJumps({ SJ: [31, 32.4, 60] }),
    { gesture: 'SJ', ...buildJump(3), discarded: true, discardReason: 'rebound' },
    { gesture: 'SJ', ...buildJump(24), discarded: true, discardReason: 'assessor' },
    { gesture: 'SJ', flightMs: 62 },
    ...buildSmartJumps({ CMJ: [30.1, 31], CMJ_L: [15, 15.4, 14.8] }),
  ];
  const session: Partial<Session> = { protocol: 'smart', skippedGestures: ['CMJ_R', 'ABK'] };

  await showSession(LONG_NAME, session, jumps);
  await captureScreen('result-marked');
  await scrollDown(page, 600);
  await captureScreen('result-marked-trials');

  await getButton(page, 'Open report').click();
  await captureScreen('report-skipped');
});

test('abandoned session', async ({ showSession, captureScreen }) => {
  const jumps = buildSmartJumps({ SJ: [29.7, 30.5] });

  await showSession('Zoe Lindahl', { protocol: 'smart', status: 'abandoned' }, jumps);
  await captureScreen('result-abandoned');
});

test('shared athlete', async ({ seededDevice: { page }, captureScreen }) => {
  await openLatestSession(page, 'Lucas Brandt');
  await captureScreen('result-shared');
});
