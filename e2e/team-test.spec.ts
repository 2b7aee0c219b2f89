import { buildLogin, type Backend, type Login } from '@/dev/backend';
import { buildAthleteProfile } from '@/dev/testing/builders';
import { openSyncDevice, type SyncDevice } from '@/dev/testing/sync-device';
import type { Device } from '@/e2e/support/device';
import { expect, test } from '@/e2e/support/fixtures';
import { getButton } from '@/e2e/support/form-steps';
import { waitForRecording } from '@/e2e/support/recording-steps';
import { startTapCounter } from '@/e2e/support/tap-counter';
import {
  completeTurn,
  performJumps,
  startTeamTest,
  waitForSummary,
} from '@/e2e/support/team-steps';
import { createAthletes } from '@/lib/database/athletes';
import { sessions, trials } from '@/lib/database/schema/records';
import { SMART_GESTURES } from '@/lib/gestures';
import type { AthleteProfile } from '@/lib/records';

const SQUAD_SIZE = 24;
const MAX_TAP_COUNT = 30;
/** The mat is open this long when one athlete replaces another at once. It reads as 60 cm. */
const QUICK_CHANGE_MS = 700;

/** Uploads a team from a second device, and opens it on the Team tab of `device`. */
async function openTeam(
  { backend, account, device }: { backend: Backend; account: Login; device: Device },
  profiles: Partial<AthleteProfile>[],
) {
  const secondDevice = await openSyncDevice(backend, account);
  const athletes = await secondDevice.database.write((transaction) =>
    createAthletes(
      transaction,
      profiles.map((profile) => buildAthleteProfile({ team: 'U19', ...profile })),
    ),
  );
  await secondDevice.sync();
  await device.signIn(account);
  await device.connectMat();
  await device.openTab('Team');
  await expect(device.page.getByRole('radio', { name: `U19 ${profiles.length}` })).toBeVisible();
  return { secondDevice, athletes };
}

/** Every session on the server, with the heights of its trials, ordered by first height. */
async function pullSessions({ database, sync }: SyncDevice) {
  await sync();
  const sessionRows = await database.read(({ db }) => db.select().from(sessions));
  const trialRows = await database.read(({ db }) => db.select().from(trials).orderBy(trials.order));
  return sessionRows
    .map(({ id, athleteId, status }) => ({
      athleteId,
      status,
      heightsCm: trialRows
        .filter((trial) => trial.sessionId === id && trial.athleteId === athleteId)
        .map(({ heightCm }) => Number(heightCm.toFixed(1))),
    }))
    .sort((first, second) => (first.heightsCm[0] ?? 0) - (second.heightsCm[0] ?? 0));
}

test('checks the CMJ of 24 athletes offline in at most 30 taps', async ({
  backend,
  account,
  device,
  page,
  mat,
}) => {
  const profiles = Array.from({ length: SQUAD_SIZE }, (_, index) => ({
    name: `Player ${index + 10}`,
  }));
  const getHeightsCm = (index: number) => [20 + index, 20.5 + index, 21 + index];
  const { secondDevice, athletes } = await openTeam({ backend, account, device }, profiles);
  await device.setOffline(true);
  const countTaps = await startTapCounter(page);

  await startTeamTest(page, 'CMJ × 3');
  await mat.stepOn();
  for (const [index, { name }] of athletes.entries()) {
    await performJumps(device, name, getHeightsCm(index));
    const nextAthlete = athletes[index + 1];
    if (!nextAthlete) break;

    // The athletes change places slowly or quickly, and before or after the assessor's tap.
    async function swapAthletes() {
      if (index % 4 < 2) return mat.jump({ flightMs: QUICK_CHANGE_MS });
      await mat.stepOff();
      await mat.stepOn();
    }
    if (index % 2 === 0) await swapAthletes();
    await getButton(page, 'Next athlete').click();
    await expect(page.getByRole('heading', { name: nextAthlete.name })).toBeVisible();
    if (index % 2 === 1) await swapAthletes();
  }
  await getButton(page, 'Finish test').click();

  await waitForSummary(page);
  await expect(getButton(page, /^Player 33, rank 1, 44\.0 cm/).last()).toBeVisible();
  expect(await countTaps()).toBeGreaterThanOrEqual(SQUAD_SIZE);
  expect(await countTaps()).toBeLessThanOrEqual(MAX_TAP_COUNT);
  await device.setOffline(false);
  await expect
    .poll(() => pullSessions(secondDevice))
    .toEqual(
      athletes.map(({ id }, index) => ({
        athleteId: id,
        status: 'completed',
        heightsCm: getHeightsCm(index),
      })),
    );
});

test('resumes a Smart team test at the same athlete, step and trial after a reload', async ({
  backend,
  account,
  device,
  page,
}) => {
  const { secondDevice } = await openTeam({ backend, account, device }, [
    { name: 'Alba' },
    { name: 'Bea' },
  ]);
  await startTeamTest(page, 'Smart');
  await completeTurn(device, 'Alba', [28, 28, 28]);
  await completeTurn(device, 'Bea', [30, 30, 30]);
  await completeTurn(device, 'Alba', [31, 31, 31]);
  await performJumps(device, 'Bea', [34]);
  // A trial that has reached the server is committed on the device.
  await expect
    .poll(() => pullSessions(secondDevice))
    .toContainEqual(expect.objectContaining({ heightsCm: [30, 30, 30, 34] }));

  await page.reload();
  await getButton(page, 'Resume').click();

  await expect(page.getByRole('heading', { name: 'Bea', exact: true })).toBeVisible();
  await expect(page.getByText('CMJ · Athlete 2 of 2')).toBeVisible();
  await expect(getButton(page, /^Trial 1: 34\.0 cm/)).toBeVisible();
  await waitForRecording(page);
  await expect(page.getByLabel('Trial 2: Jump now')).toBeVisible();
});

test('e-mails each Smart report to its own athlete', async ({ backend, account, device, page }) => {
  const recipients = ['Alba', 'Bea'].map((name) => ({ name, email: buildLogin().email }));
  const profiles = [...recipients, { name: 'Cleo' }];
  await openTeam({ backend, account, device }, profiles);
  await startTeamTest(page, 'Smart');
  for (let stepIndex = 0; stepIndex < SMART_GESTURES.length; stepIndex += 1) {
    for (const { name } of profiles) await completeTurn(device, name, [30]);
  }

  await getButton(page, 'E-mail 2 reports').click();

  await expect(page.getByText('No e-mail address for Cleo')).toBeVisible();
  await expect(page.getByText('2 reports sent')).toBeVisible({ timeout: 60_000 });
  for (const { name, email } of recipients) {
    const mail = await backend.mailbox.waitForMail(email);
    expect(mail.to).toHaveLength(1);
    expect(mail.subject).toContain(name);
    expect(mail.attachments).toMatchObject([{ contentType: 'application/pdf' }]);
  }
});
