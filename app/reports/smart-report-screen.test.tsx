import { screen, within } from '@testing-library/react-native';

import { createTestDevice, renderApp, type TestDevice } from '@/dev/testing/render-app';
import { pressButton } from '@/dev/testing/screen-steps';
import {
  buildSmartJumps,
  FULL_SESSION_HEIGHTS,
  type HeightsByStep,
} from '@/dev/testing/smart-trials';
import { storeAthlete, storeSession } from '@/dev/testing/test-database';
import type { Athlete, Session } from '@/lib/records';
import { loadSettingsStore } from '@/lib/settings';

let device: TestDevice;
let athlete: Athlete;

beforeEach(async () => {
  device = await createTestDevice();
  athlete = await storeAthlete(device.database);
});

function storeSmartSession(heights: HeightsByStep, fields: Partial<Session> = {}) {
  const trials = buildSmartJumps(heights);
  return storeSession(device.database, athlete, { protocol: 'smart', trials, ...fields });
}

async function openReport(heights: HeightsByStep, fields: Partial<Session> = {}) {
  const session = await storeSmartSession(heights, fields);
  await renderApp(device, { route: ['SmartReport', { sessionId: session.id }] });
}

async function findPanel(name: string) {
  return within(await screen.findByLabelText(name));
}

it('shows elasticity 13.3 % in band good for an SJ of 30 cm and a CMJ of 34 cm', async () => {
  await openReport({ SJ: [30], CMJ: [34] });

  const panel = await findPanel('Elasticity');
  expect(panel.getByText('13.3 %')).toBeVisible();
  expect(panel.getByText('Good')).toBeVisible();
});

it('shows symmetry 80 % in band attention and names the weaker leg', async () => {
  await openReport({ CMJ_L: [15], CMJ_R: [12] });

  const panel = await findPanel('Symmetry');
  expect(panel.getByText('80 %')).toBeVisible();
  expect(panel.getByText('Attention')).toBeVisible();
  expect(panel.getByText(/The right leg was weaker/)).toBeVisible();
});

it('names the skipped step of an indicator that is not available', async () => {
  await openReport({ CMJ_L: [15] }, { skippedGestures: ['CMJ_R'] });

  const panel = await findPanel('Symmetry');
  expect(panel.getByText('Not available')).toBeVisible();
  expect(panel.getByText('Step skipped: CMJ, right leg.')).toBeVisible();
});

it('shows the arm contribution with its sign', async () => {
  await openReport(FULL_SESSION_HEIGHTS);

  expect((await findPanel('Arm contribution')).getByText('+15.7 %')).toBeVisible();
});

it('writes heights in millimetres when that unit is set', async () => {
  (await loadSettingsStore(device.services.storage)).setState({ heightUnit: 'mm' });

  await openReport(FULL_SESSION_HEIGHTS);

  expect(await screen.findByText(/Best countermovement jump 344 mm/)).toBeVisible();
});

it('shows the change since the previous Smart session', async () => {
  await storeSmartSession({ CMJ: [33] }, { startedAt: '2026-12-28T09:00:00.000Z' });

  await openReport(FULL_SESSION_HEIGHTS);

  expect(
    await screen.findByLabelText('Best CMJ, cm: Before 33.0, Now 34.4, Change +1.4'),
  ).toBeVisible();
});

it('compares the best CMJ with the normal range of earlier sessions', async () => {
  for (const day of [1, 2, 3, 4]) {
    await storeSmartSession({ CMJ: [32] }, { startedAt: `2026-12-0${day}T09:00:00.000Z` });
  }

  await openReport(FULL_SESSION_HEIGHTS);

  expect((await findPanel('Best CMJ')).getByText('Above normal')).toBeVisible();
});

it('has no report for an abandoned session', async () => {
  await openReport(FULL_SESSION_HEIGHTS, { status: 'abandoned' });

  expect(await screen.findByText('No report for this session')).toBeVisible();
});

it('closes with a notice when the session is deleted', async () => {
  await openReport(FULL_SESSION_HEIGHTS, { deleted: true });

  expect(await screen.findByText('This session is no longer available.')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Smart report' })).toBeNull();
});

it('opens the trials of the session', async () => {
  await openReport(FULL_SESSION_HEIGHTS);

  await pressButton('Trials');

  expect(await screen.findByText('Valid trials')).toBeVisible();
});

it('lets the owner share the athlete', async () => {
  await openReport(FULL_SESSION_HEIGHTS);
  await findPanel('Symmetry');

  await pressButton('Share with colleague');

  expect(await screen.findByLabelText('Colleague’s e-mail')).toBeVisible();
});

it('does not let a colleague share the athlete', async () => {
  athlete = await storeAthlete(device.database, { ownerId: 'colleague' });

  await openReport(FULL_SESSION_HEIGHTS);

  expect(await screen.findByText(/Shared · read-only/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Share with colleague' })).toBeNull();
});
